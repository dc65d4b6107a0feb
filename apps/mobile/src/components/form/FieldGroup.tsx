import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Divider, Grow, Row } from '../layout';

/** A few questions under a short heading. */
export function FieldGroup({ title, children }: Readonly<{ title: string; children: ReactNode }>) {
  return (
    <View style={styles.group}>
      <Row>
        <AppText role="heading" aria-level={3} size="header" tone="action">
          {title}
        </AppText>
        <Grow>
          <Divider />
        </Grow>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: GUTTER, marginTop: 8 } });
