import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** Always on one line: a phone shrinks it to fit. In a row, let the row wrap. */
export function ReferenceNumber({ style, ...rest }: ComponentProps<typeof AppText>) {
  return (
    <AppText {...rest} typed numberOfLines={1} adjustsFontSizeToFit style={[styles.whole, style]} />
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });
