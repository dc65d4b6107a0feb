import type { RequestFields, Service } from '@complaints/contracts';

import { countryName } from '../../i18n/options';
import { useWords, type WordKey, type Words } from '../../i18n/words';
import { askedFields } from '../../validation/serviceForm';
import { useDepartmentName } from './useDepartmentName';

export const fieldLabel = ({ t }: Words, service: Service, name: string) =>
  t(`field.${service}.${name}` as WordKey);

/** A request's fields in words, as both the review and the detail show them. */
export function useAnswers(service: Service, fields: RequestFields) {
  const words = useWords();
  const departmentName = useDepartmentName();

  function inWords(name: string, value: string | null | undefined): string {
    if (!value) return words.t('filing.notGiven');
    if (name === 'subject' || name === 'relationship') return words.t(`choice.${value}` as WordKey);
    if (name === 'departmentId') return departmentName(value);
    if (name === 'countryOfResidence') return countryName(words, value);
    return /date/i.test(name) ? words.calendarDate(value) : value;
  }

  return askedFields(service, fields).map((name) => ({
    name,
    label: fieldLabel(words, service, name),
    value: inWords(name, fields[name]),
  }));
}
