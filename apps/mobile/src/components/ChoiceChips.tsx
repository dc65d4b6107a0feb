import { StyleSheet } from 'react-native';

import type { Option } from '../i18n/options';
import { usePalette } from '../theme/palette';
import { AppText } from './AppText';
import { Row, Touchable } from './layout';

type Props = Readonly<{
  label: string;
  options: readonly Option[];
  value: unknown;
  wrong?: boolean;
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

export function ChoiceChips({ label, options, value, wrong, onChange }: Props) {
  const palette = usePalette();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            {...pressedBySpace(() => onChange(option.value))}
            style={[
              styles.chip,
              chosen
                ? { borderColor: palette.action, backgroundColor: palette.action }
                : {
                    borderColor: wrong ? palette.alarm : palette.outline,
                    backgroundColor: palette.field,
                  },
            ]}
          >
            <AppText tone={chosen ? 'onAction' : 'ink'}>{option.label}</AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: 8 },
  // A chosen chip keeps its width, so that choosing moves no other from under the finger.
  chip: { alignItems: 'center', paddingHorizontal: 14, borderWidth: 1, borderRadius: 24 },
});
