import { limits } from '@complaints/contracts';
import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { CalendarProps } from '../types';

export const hasCalendar: boolean = true;

// Without a minimum, Android stops at 1970.
const EARLIEST = new Date(limits.earliestYear, 0, 1);

/** Render it only while open. Android shows a dialog; iOS draws the month in place. */
export function CalendarPicker({ value, language, onPick, onDismiss }: CalendarProps) {
  const [today] = useState(() => new Date());

  // Android reopens its dialog, losing the user's place, whenever a handler changes.
  const latest = useRef({ onPick, onDismiss });
  useEffect(() => {
    latest.current = { onPick, onDismiss };
  });
  const pick = useCallback(
    (_event: unknown, date: Date) => latest.current.onPick(lightFormat(date, 'yyyy-MM-dd')),
    []
  );
  const dismiss = useCallback(() => latest.current.onDismiss(), []);

  // With a time it parses as local. A bare date is UTC, so the day before west of Greenwich.
  const typed = new Date(`${value}T12:00:00`);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={`${language}@calendar=gregorian;numbers=latn`}
      value={typed >= EARLIEST && typed <= today ? typed : today}
      minimumDate={EARLIEST}
      maximumDate={today}
      onValueChange={pick}
      onDismiss={dismiss}
    />
  );
}
