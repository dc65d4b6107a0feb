import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Delayed } from '../../components/Delayed';
import { GAP } from '../../theme/metrics';

/** Floats over the content and leads to news that is out of view, instead of jumping there. */
export function UnreadPrompt(props: Readonly<{ label: string; onPress(): void }>) {
  return (
    <Delayed>
      <View style={styles.floating}>
        <ActionButton {...props} />
      </View>
    </Delayed>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', bottom: GAP, alignSelf: 'center', maxWidth: '92%' },
});
