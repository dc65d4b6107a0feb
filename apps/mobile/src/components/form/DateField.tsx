import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarPicker, hasCalendar } from '../../device/ui/calendar';
import { emptyDate, toDateParts, type DateParts } from '../../domain/formValues';
import { useTranslation } from '../../i18n/translation';
import { readTypedDate } from '../../validation/typedDate';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { InputBox } from '../InputBox';
import { Row } from '../layout';
import { FieldFrame, type FieldProps } from './FieldFrame';

function dateOrNull(parts: DateParts): string | null {
  const date = readTypedDate(parts, false);
  return typeof date === 'string' ? date : null;
}

export function DateField({ calendar, ...field }: FieldProps & Readonly<{ calendar?: boolean }>) {
  const { t, language } = useTranslation();
  const [open, setOpen] = useState(false);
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
          {calendar && hasCalendar && (
            <ActionButton
              look="plain"
              icon="calendar-outline"
              label={t('form.calendar')}
              onPress={() => setOpen(!open)}
            />
          )}
          {open && (
            <CalendarPicker
              value={dateOrNull(value)}
              language={language}
              onDismiss={() => setOpen(false)}
              onPick={(date) => {
                setOpen(false);
                onChange(toDateParts(date));
              }}
            />
          )}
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
