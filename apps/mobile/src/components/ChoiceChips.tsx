import { StyleSheet } from 'react-native';

import type { Option } from '../i18n/options';
import { usePalette } from '../theme/palette';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Row, Tap } from './layout';

type Props = Readonly<{
  label: string;
  options: readonly Option[];
  value: unknown;
  onChange(value: string): void;
}>;

/** In a browser only a button is pressed by the space bar, but a radio should be too. */
const pressedBySpace = (press: () => void) => ({
  onKeyDown(event: { key?: string; preventDefault(): void }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});

export function ChoiceChips({ label, options, value, onChange }: Props) {
  const palette = usePalette();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            {...pressedBySpace(() => onChange(option.value))}
            style={[
              styles.chip,
              chosen
                ? { borderColor: palette.action, backgroundColor: palette.actionTint }
                : { borderColor: palette.outline },
            ]}
          >
            {chosen && <Glyph name="check" tone="action" size="small" />}
            <Copy>{option.label}</Copy>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 24,
  },
});
