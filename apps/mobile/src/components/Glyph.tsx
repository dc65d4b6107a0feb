import { StyleSheet, Text } from 'react-native';

import { useWords } from '../i18n/words';
import { glyphs } from '../theme/glyphs';
import { usePaint } from '../theme/paint';
import type { Tone } from '../theme/palette';

export type GlyphName = keyof typeof glyphs;

type Props = Readonly<{ name: GlyphName; tone?: Tone; size?: keyof typeof sizes }>;

const pointsAlongText: GlyphName[] = ['arrow-left', 'chevron-right', 'send', 'logout'];

/** Plain text in the icon font: the library's component draws each icon twice as its font loads. */
export function Glyph({ name, tone = 'ink', size = 'regular' }: Props) {
  const mirrored = useWords().rtl && pointsAlongText.includes(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, sizes[size], usePaint().text[tone], mirrored && styles.mirrored]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const sizes = StyleSheet.create({
  small: { fontSize: 16 },
  regular: { fontSize: 22 },
  large: { fontSize: 26 },
});

const styles = StyleSheet.create({
  glyph: { fontFamily: 'material-community' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
