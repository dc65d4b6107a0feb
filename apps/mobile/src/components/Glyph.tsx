import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';
import { StyleSheet } from 'react-native';

import { useWords } from '../i18n/words';
import { glyphs } from '../theme/glyphs';
import { usePalette, type Tone } from '../theme/palette';

export type GlyphName = keyof typeof glyphs;

const FontGlyph = createIconSet(glyphs, 'material-community', iconFont);

type Props = Readonly<{ name: GlyphName; tone?: Tone; size?: number }>;

const pointsAlongText: GlyphName[] = ['arrow-left', 'chevron-right', 'send', 'logout'];

export function Glyph({ name, tone = 'ink', size = 22 }: Props) {
  const mirrored = useWords().rtl && pointsAlongText.includes(name);
  const color = usePalette()[tone];
  return <FontGlyph aria-hidden {...{ name, size, color }} style={mirrored && styles.mirrored} />;
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
