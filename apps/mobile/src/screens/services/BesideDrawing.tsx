import type { Service } from '@complaints/contracts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../theme/metrics';
import { ServiceDrawing } from './ServiceDrawing';

type Props = Readonly<{ service: Service; children: ReactNode }>;

const TALLEST_BESIDE = 170;

/** A few lines next to a service's drawing. Large text moves below it, to keep its words whole. */
export function BesideDrawing({ service, children }: Props) {
  const [below, setBelow] = useState(false);
  return (
    <View
      style={[styles.both, !below && styles.beside]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > TALLEST_BESIDE && setBelow(true)}
    >
      <ServiceDrawing service={service} size="medium" />
      <View style={!below && styles.rest}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { gap: GAP },
  beside: { flexDirection: 'row', alignItems: 'center' },
  rest: { flex: 1 },
});
