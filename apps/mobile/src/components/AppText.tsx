import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { textStartAlign } from '../device/ui/direction';
import { isolateNumbers, readsRightToLeft } from '../domain/textDirection';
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
    /** Not the app's own words: it reads in its own direction. */
    typed?: boolean;
    centred?: boolean;
  }
>;

export function AppText({
  children,
  size = 'body',
  tone = 'ink',
  typed,
  centred,
  style,
  ...rest
}: Props) {
  const { rtl } = useTranslation();
  const readsRtl = typed ? (readsRightToLeft(children) ?? false) : rtl;
  return (
    <Text
      aria-level={rest.role === 'heading' ? 2 : undefined}
      {...rest}
      style={[
        styles.copy,
        sizes[size],
        usePaletteStyles().text[tone],
        styles[centred ? 'centre' : textStartAlign(rtl)],
        readsRtl ? styles.rtl : styles.ltr,
        style,
      ]}
    >
      {readsRtl ? isolateNumbers(children) : children}
    </Text>
  );
}

const sizes = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  copy: { flexShrink: 1, maxWidth: '100%' },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  centre: { textAlign: 'center' },
  rtl: { writingDirection: 'rtl' },
  ltr: { writingDirection: 'ltr' },
});
