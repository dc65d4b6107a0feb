// datetimepicker draws nothing in a browser, where the three typed boxes serve alone.
export const hasCalendar = false;

export function CalendarPicker() {
  return null;
}
