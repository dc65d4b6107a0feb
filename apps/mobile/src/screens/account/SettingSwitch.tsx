import { useState } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel, Row, Touchable } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { palettes, usePalette } from '../../theme/palette';
import { useAction } from '../shared/useAction';

type Props = Readonly<{
  label: string;
  hint: string;
  on: boolean;
  onChange(on: boolean): Promise<unknown>;
}>;

// White in both themes, as an iPhone's is. A browser names the colour for each side apart.
const thumb = { thumbColor: palettes.light.field, activeThumbColor: palettes.light.field };

/** Moves at once, and moves back with the reason if the change fails. */
export function SettingSwitch({ label, hint, on, onChange }: Props) {
  const palette = usePalette();
  const [wanted, setWanted] = useState(on);
  const switching = useAction(() => {
    setWanted(!on);
    return onChange(!on);
  });
  return (
    <Panel style={styles.setting}>
      <Row>
        <Touchable
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={switching.run}
          style={styles.label}
        >
          <AppText>{label}</AppText>
        </Touchable>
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
  label: { flex: 1 },
});
