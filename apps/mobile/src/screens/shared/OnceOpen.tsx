import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOpen } from '../../application/session/session';
import { Delayed } from '../../components/Delayed';
import { Spinner } from '../../components/Spinner';

/** Holds back what needs the account, while the frame around it is drawn. */
export function OnceOpen({ children }: Readonly<{ children: ReactNode }>) {
  if (useIsOpen()) return children;
  return (
    <Delayed>
      <View style={styles.waiting}>
        <Spinner />
      </View>
    </Delayed>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: 'center' } });
