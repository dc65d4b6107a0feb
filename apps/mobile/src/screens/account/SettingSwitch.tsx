import { useState } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { TOUCH } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { useAction } from '../shared/useAction';

type Props = Readonly<{
  label: string;
  hint: string;
  on: boolean;
  onChange(on: boolean): Promise<unknown>;
}>;

/** Moves at once, and moves back with the reason if the change fails. */
export function SettingSwitch({ label, hint, on, onChange }: Props) {
  const palette = usePalette();
  const [wanted, setWanted] = useState(on);
  const switching = useAction(() => {
    setWanted(!on);
    return onChange(!on);
  });
  // A browser's switch names the colour of its thumb apart for each side.
  const thumb = { thumbColor: palette.onAction, activeThumbColor: palette.onAction };
  return (
    <Panel style={styles.setting}>
      <Row>
        <Pressable accessible={false} tabIndex={-1} onPress={switching.run} style={styles.label}>
          <AppText>{label}</AppText>
        </Pressable>
        <Switch
          aria-label={label}
          value={switching.busy ? wanted : on}
          onValueChange={switching.run}
          trackColor={{ true: palette.action, false: palette.outline }}
          {...thumb}
        />
      </Row>
      <AppText size="detail" tone="mutedInk">
        {hint}
      </AppText>
      <FailureNotice {...switching} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  setting: { paddingTop: 6, gap: 0 },
  label: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
});
