import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '../theme/palette';

const SHEET = 'M50 26h44l18 18v66a6 6 0 0 1-6 6H50a6 6 0 0 1-6-6V32a6 6 0 0 1 6-6z';
const PHONE = 'M60 20h36a9 9 0 0 1 9 9v82a9 9 0 0 1-9 9H60a9 9 0 0 1-9-9V29a9 9 0 0 1 9-9z';

// Each is a body, the lines on it, and the mark in its badge.
const drawings: Record<string, readonly [string, string, string] | undefined> = {
  account: [PHONE, 'M70 30h16M78 50a8 8 0 1 0 .1 0M64 82c3-12 25-12 28 0', 'M112 92v16M104 100h16'],
  services: [
    SHEET,
    'M58 54h2M68 54h28M58 72h2M68 72h28M58 90h2M68 90h16',
    'M105 107l2-7 9-9 5 5-9 9z',
  ],
  attachments: [
    SHEET,
    'M56 90l14-20 10 13 6-7 8 10M62 50a4 4 0 1 0 .1 0',
    'M112 109V92M105 99l7-7 7 7',
  ],
  tracking: [
    PHONE,
    'M64 44v46M62 44h4M62 67h4M62 90h4M75 44h18M75 67h18M75 90h10',
    'M104 100l6 6 11-12',
  ],
};

export function Illustration({ name }: Readonly<{ name: string }>) {
  const palette = usePalette();
  const [body, lines, mark] = drawings[name] ?? drawings.services ?? [];
  const pen = { strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={192} height={168} viewBox="0 0 160 140">
        <Circle cx={80} cy={70} r={68} fill={palette.actionTint} />
        <Path d={body} fill={palette.ground} stroke={palette.action} {...pen} />
        <Path d={lines} fill="none" stroke={palette.outline} {...pen} />
        <Circle cx={112} cy={100} r={19} fill={palette.action} />
        <Path d={mark} fill="none" stroke={palette.onAction} {...pen} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center' } });
