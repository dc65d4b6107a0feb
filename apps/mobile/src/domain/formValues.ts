// What forms hold while being typed, before `validation` turns it into a body.

export type DateParts = Readonly<{ day: string; month: string; year: string }>;

export type PhoneParts = Readonly<{ country: string; number: string }>;

export type FormValues = Record<string, string | DateParts | PhoneParts | undefined>;

export const emptyDate: DateParts = { day: '', month: '', year: '' };

export function toDateParts(date: string): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { day, month, year };
}
