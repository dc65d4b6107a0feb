import { StyleSheet, Text } from 'react-native';

import { useTranslation } from '../i18n/translation';
import { icons } from '../theme/icons';
import { usePaletteStyles } from '../theme/paletteStyles';
import type { Tone } from '../theme/palette';

export type IconName = keyof typeof icons;

type Props = Readonly<{ name: IconName; tone?: Tone; size?: keyof typeof sizes }>;

const pointsAlongText: IconName[] = ['arrow-left', 'chevron-right', 'send', 'logout'];

/** Plain text in the icon font: the library's component draws each icon twice as its font loads. */
export function AppIcon({ name, tone = 'ink', size = 'regular' }: Props) {
  const mirrored = useTranslation().rtl && pointsAlongText.includes(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, sizes[size], usePaletteStyles().text[tone], mirrored && styles.mirrored]}
    >
      {String.fromCodePoint(icons[name])}
    </Text>
  );
}

const sizes = StyleSheet.create({
  small: { fontSize: 16 },
  regular: { fontSize: 22 },
  large: { fontSize: 26 },
});

const styles = StyleSheet.create({
  icon: { fontFamily: 'material-community' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
