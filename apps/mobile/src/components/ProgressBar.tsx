import { StyleSheet, View } from 'react-native';

import { usePaletteStyles } from '../theme/paletteStyles';

type Props = Readonly<{ label: string; percent: number }>;

export function ProgressBar({ label, percent }: Props) {
  const { fill, edge } = usePaletteStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, edge.outline]}
    >
      <View style={[styles.done, fill.action, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, borderWidth: 1, overflow: 'hidden' },
  done: { height: '100%' },
});
