import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './layout';

type Props = Readonly<{
  label: string;
  onPress(): void;
  look?: 'solid' | 'outlined' | 'plain';
  glyph?: GlyphName;
  /** What it acts on, for a screen reader, where several buttons share a label. */
  about?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
}>;

export function ActionButton({
  label,
  onPress,
  look = 'solid',
  glyph,
  about,
  danger,
  busy,
  disabled,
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
    <Tap
      aria-label={about ? `${label}: ${about}` : label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[styles.button, looks[look]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        glyph && <Glyph name={glyph} tone={tone} />
      )}
      <Copy size="strong" tone={tone} centred>
        {label}
      </Copy>
    </Tap>
  );
}

type GlyphButtonProps = Readonly<{
  glyph: GlyphName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}>;

export function GlyphButton({ glyph, label, onPress, disabled }: GlyphButtonProps) {
  return (
    <Tap aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.glyph}>
      <Glyph name={glyph} />
    </Tap>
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
  glyph: { alignItems: 'center' },
});
