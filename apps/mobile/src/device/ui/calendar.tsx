import { limits, type Locale } from '@complaints/contracts';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** Its dates are YYYY-MM-DD. */
type Props = Readonly<{
  value: string;
  today: string;
  language: Locale;
  dark: boolean;
  accent: string;
  onPick(date: string): void;
  onClose(): void;
}>;

export const hasCalendar: boolean = true;

// Without a minimum, Android stops at 1970.
const EARLIEST = new Date(limits.earliestYear, 0, 1);

// With a time it parses as local. A bare date is UTC, so the day before west of Greenwich.
const noonOf = (date: string) => new Date(`${date}T12:00:00`);

/**
 * Render it only while open. Android shows a dialog, which closes itself. iOS draws the month in
 * place and reports a date at each turn of a wheel, so it stays until its owner removes it.
 */
export function CalendarPicker({ value, today, language, dark, accent, onPick, onClose }: Props) {
  const inline = Platform.OS === 'ios';

  // Android reopens its dialog, losing the user's place, whenever a handler changes.
  const latest = useRef({ onPick, onClose });
  useEffect(() => {
    latest.current = { onPick, onClose };
  });
  const closeDialog = useCallback(() => void (inline || latest.current.onClose()), [inline]);
  const pick = useCallback(
    (_event: unknown, date: Date) => {
      closeDialog();
      latest.current.onPick(format(date, 'yyyy-MM-dd'));
    },
    [closeDialog]
  );

  return (
    <DateTimePicker
      mode="date"
      display={inline ? 'inline' : 'default'}
      locale={`${language}@calendar=gregorian;numbers=latn`}
      themeVariant={dark ? 'dark' : 'light'}
      accentColor={accent}
      value={noonOf(value)}
      minimumDate={EARLIEST}
      maximumDate={noonOf(today)}
      onValueChange={pick}
      onDismiss={closeDialog}
    />
  );
}
