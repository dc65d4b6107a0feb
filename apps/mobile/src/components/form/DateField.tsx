import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CalendarPicker, hasCalendar } from '../../device/ui/calendar';
import { emptyDate, toDateParts, type DateParts } from '../../domain/formValues';
import { serverToday } from '../../domain/serverClock';
import { useTranslation } from '../../i18n/translation';
import { palettes, usePalette } from '../../theme/palette';
import { readTypedDate } from '../../validation/typedDate';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { InputBox } from '../InputBox';
import { Row } from '../layout';
import { FieldFrame, type FieldProps } from './FieldFrame';

type CalendarProps = Readonly<{ value: DateParts; onChange(value: DateParts): void }>;

function CalendarButton({ value, onChange }: CalendarProps) {
  const { t, language } = useTranslation();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const today = serverToday();
  const typed = readTypedDate(value, false);
  const shown = typeof typed === 'string' && typed <= today ? typed : today;

  function toggle() {
    // iOS reports nothing for a tap on the day that it opened on.
    if (open) onChange(toDateParts(shown));
    else Keyboard.dismiss();
    setOpen(!open);
  }

  return (
    <>
      {open && (
        <CalendarPicker
          value={shown}
          today={today}
          language={language}
          dark={palette === palettes.dark}
          accent={palette.action}
          onPick={(date) => onChange(toDateParts(date))}
          onClose={() => setOpen(false)}
        />
      )}
      <ActionButton
        look="plain"
        icon={open ? 'check' : 'calendar-outline'}
        label={t(open ? 'form.useDate' : 'form.calendar')}
        onPress={toggle}
      />
    </>
  );
}

export function DateField({ calendar, ...field }: FieldProps & Readonly<{ calendar?: boolean }>) {
  const { t } = useTranslation();
  return (
    <FieldFrame<DateParts> {...field} empty={emptyDate}>
      {({ value, onChange, wrong, described, input }) => (
        <>
          <Row style={styles.parts}>
            {(['day', 'month', 'year'] as const).map((part) => (
              <View key={part} style={part === 'year' ? styles.year : styles.short}>
                <AppText size="detail" tone="mutedInk">
                  {t(`form.${part}`)}
                </AppText>
                <InputBox
                  ref={part === 'day' ? input : undefined}
                  aria-label={`${field.label}: ${t(`form.${part}`)}`}
                  {...described}
                  digits
                  inputMode="numeric"
                  wrong={wrong}
                  value={value[part]}
                  onChangeText={(text) => onChange({ ...value, [part]: text })}
                  style={styles.box}
                />
              </View>
            ))}
          </Row>
          {calendar && hasCalendar && <CalendarButton value={value} onChange={onChange} />}
        </>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-end', columnGap: 8 },
  short: { flex: 2 },
  year: { flex: 3 },
  box: { textAlign: 'center', paddingHorizontal: 4 },
});
