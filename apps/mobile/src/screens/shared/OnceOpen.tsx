import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOpen } from '../../application/session';
import { IfItLasts } from '../../components/IfItLasts';
import { Spinner } from '../../components/Spinner';

/** Holds back what needs the account, while the frame around it is drawn. */
export function OnceOpen({ children }: Readonly<{ children: ReactNode }>) {
  if (useIsOpen()) return children;
  return (
    <IfItLasts>
      <View style={styles.waiting}>
        <Spinner />
      </View>
    </IfItLasts>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: 'center' } });
