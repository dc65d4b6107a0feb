import { AppText } from './AppText';
import { AppIcon, type IconName } from './AppIcon';
import { Grow, Row, Touchable } from './layout';

type Props = Readonly<{ icon: IconName; label: string; onPress(): void; danger?: boolean }>;

export function MenuRow({ icon, label, onPress, danger }: Props) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <Row>
        <AppIcon name={icon} tone={danger ? 'alarm' : 'mutedInk'} />
        <Grow>
          <AppText tone={danger ? 'alarm' : 'ink'}>{label}</AppText>
        </Grow>
        <AppIcon name="chevron-right" tone="mutedInk" />
      </Row>
    </Touchable>
  );
}
