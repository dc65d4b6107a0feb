import type { Ref } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';

import { directedText, textStartAlign } from '../device/ui/direction';
import { directionBlocks, withOrderedNumbers, type TextBlock } from '../domain/textDirection';
import { useTranslation } from '../i18n/translation';
import { typeScale } from '../theme/metrics';
import { usePaletteStyles } from '../theme/paletteStyles';
import type { Tone } from '../theme/palette';

type Props = Readonly<
  Omit<TextProps, 'children'> & {
    ref?: Ref<Text>;
    children: string;
    size?: keyof typeof typeScale;
    tone?: Tone;
    /** Not the app's own words: each paragraph takes its own direction, and is aligned to it. */
    typed?: boolean;
    /** Keeps a typed name in line with the rest of its row. */
    pageAligned?: boolean;
    centred?: boolean;
  }
>;

export function AppText({
  children,
  size = 'body',
  tone = 'ink',
  typed,
  pageAligned,
  centred,
  style,
  ...rest
}: Props) {
  const page = useTranslation();
  const colour = usePaletteStyles().text[tone];

  function draw({ text, rtl }: TextBlock, index: number) {
    const side = textStartAlign(pageAligned ? page.rtl : (rtl ?? page.rtl));
    return (
      <Text
        key={index}
        aria-level={rest.role === 'heading' ? 2 : undefined}
        {...rest}
        style={[
          styles.text,
          sizes[size],
          colour,
          styles[centred ? 'centre' : side],
          rtl ? styles.rtl : styles.ltr,
          style,
        ]}
      >
        {directedText(withOrderedNumbers(text, !!rtl), !!rtl)}
      </Text>
    );
  }

  // A Text has one direction and one alignment, however many paragraphs it holds.
  const blocks = (typed ? directionBlocks(children) : [{ text: children, rtl: page.rtl }]).map(
    draw
  );
  return blocks.length > 1 ? <View style={styles.text}>{blocks}</View> : blocks[0];
}

const sizes = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  centre: { textAlign: 'center' },
  rtl: { writingDirection: 'rtl' },
  ltr: { writingDirection: 'ltr' },
});
