import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../theme/metrics';
import { AppText } from './AppText';
import { Drawing } from './drawing/Drawing';
import { pictures } from './drawing/pictures';
import type { Layers } from './drawing/shapes';

type Props = Readonly<{
  /** One of `pictures`. A slide that the authority added has none, and gets a book. */
  picture: string;
  title?: string;
  body?: string;
  children?: ReactNode;
}>;

const byName: Record<string, Layers | undefined> = pictures;

/** A picture and a few words: slides, empty lists and other pages with one thing to say. */
export function IllustratedMessage({ picture, title, body, children }: Props) {
  return (
    <View style={styles.message}>
      <View style={styles.picture}>
        <Drawing layers={byName[picture] ?? pictures.guide} size="hero" />
      </View>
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
  message: { flexGrow: 1, justifyContent: 'center', gap: GAP, paddingVertical: 16 },
  picture: { alignItems: 'center', marginBottom: 4 },
});
