import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../theme/metrics';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

type Props = Readonly<{ picture: string; title?: string; body?: string; children?: ReactNode }>;

/** A picture and a few words: slides, empty lists and other pages with one thing to say. */
export function IllustratedMessage({ picture, title, body, children }: Props) {
  return (
    <View style={styles.message}>
      <Illustration name={picture} />
      {title && (
        <AppText role="heading" size="header" centred>
          {title}
        </AppText>
      )}
      {body && (
        <AppText tone="mutedInk" centred>
          {body}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: GAP, paddingVertical: 24 },
});
