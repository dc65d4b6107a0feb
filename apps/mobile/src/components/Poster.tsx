import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../theme/metrics';
import { Copy } from './Copy';
import { Illustration } from './Illustration';

type Props = Readonly<{ picture: string; title?: string; body?: string; children?: ReactNode }>;

/** A picture and a few words: slides, empty lists and other pages with one thing to say. */
export function Poster({ picture, title, body, children }: Props) {
  return (
    <View style={styles.poster}>
      <Illustration name={picture} />
      {title && (
        <Copy role="heading" size="header" centred>
          {title}
        </Copy>
      )}
      {body && (
        <Copy tone="mutedInk" centred>
          {body}
        </Copy>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, justifyContent: 'center', gap: GAP, paddingVertical: 24 },
});
