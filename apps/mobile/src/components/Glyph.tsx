import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../i18n/words';
import { usePalette, type Tone } from '../theme/palette';

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type Props = Readonly<{ name: GlyphName; tone?: Tone; size?: number }>;

const pointsAlongText: GlyphName[] = ['arrow-left', 'chevron-right', 'send', 'logout'];

export function Glyph({ name, tone = 'ink', size = 22 }: Props) {
  const mirrored = useWords().rtl && pointsAlongText.includes(name);
  const color = usePalette()[tone];
  return (
    <MaterialCommunityIcons
      aria-hidden
      {...{ name, size, color }}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
