import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { AppText } from './AppText';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './layout';

type Props = Readonly<{
  label: string;
  onPress(): void;
  look?: 'solid' | 'outlined' | 'plain';
  icon?: IconName;
  /** What it acts on, for a screen reader, where several buttons share a label. */
  about?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
}>;

export function ActionButton({
  label,
  onPress,
  look = 'solid',
  icon,
  about,
  danger,
  busy,
  ...rest
}: Props) {
  const palette = usePalette();
  const accent = danger ? 'alarm' : 'action';
  const tone = look === 'solid' ? 'onAction' : accent;
  const looks = {
    solid: { backgroundColor: palette[accent] },
    outlined: { borderWidth: 1, borderColor: palette.outline },
    plain: { paddingHorizontal: 8 },
  };
  return (
    <Touchable
      aria-label={about ? `${label}: ${about}` : label}
      aria-busy={busy}
      {...rest}
      onPress={() => busy || onPress()}
      style={[styles.button, looks[look]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <AppIcon name={icon} tone={tone} />
      )}
      <AppText size="strong" tone={tone} centred>
        {label}
      </AppText>
    </Touchable>
  );
}

type IconButtonProps = Readonly<{
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
  repeatable?: boolean;
}>;

export function IconButton({ icon, label, onPress, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} {...rest} style={styles.icon}>
      <AppIcon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.full,
  },
  icon: { alignItems: 'center' },
});
