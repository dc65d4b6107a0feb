import { Text, type TextProps } from 'react-native';

import { textStartAlign } from '../device/direction';
import { isolateNumbers, readsRightToLeft } from '../domain/textDirection';
import { useWords } from '../i18n/words';
import { typeScale } from '../theme/metrics';
import { usePalette, type Tone } from '../theme/palette';

type Props = Readonly<
  Omit<TextProps, 'children'> & {
    children: string;
    size?: keyof typeof typeScale;
    tone?: Tone;
    /** Not the app's own words: it reads in its own direction. */
    typed?: boolean;
    centred?: boolean;
  }
>;

export function Copy({
  children,
  size = 'body',
  tone = 'ink',
  typed,
  centred,
  style,
  ...rest
}: Props) {
  const { rtl } = useWords();
  const color = usePalette()[tone];
  const readsRtl = typed ? (readsRightToLeft(children) ?? false) : rtl;
  const textAlign = centred ? 'center' : textStartAlign(rtl);
  return (
    <Text
      {...rest}
      style={[
        typeScale[size],
        {
          color,
          textAlign,
          writingDirection: readsRtl ? 'rtl' : 'ltr',
          flexShrink: 1,
          maxWidth: '100%',
        },
        style,
      ]}
    >
      {readsRtl ? isolateNumbers(children) : children}
    </Text>
  );
}
