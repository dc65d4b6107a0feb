import type { RequestFields, Service } from '@complaints/contracts';

import { countryName } from '../../i18n/options';
import { useTranslation, type TranslationKey, type Translation } from '../../i18n/translation';
import { askedFields } from '../../validation/serviceForm';
import { useDepartmentName } from './useDepartmentName';

export const fieldLabel = ({ t }: Translation, service: Service, name: string) =>
  t(`field.${service}.${name}` as TranslationKey);

/** A request's fields in words, as both the review and the detail show them. */
export function useAnswers(service: Service, fields: RequestFields) {
  const translation = useTranslation();
  const departmentName = useDepartmentName();

  function inWords(name: string, value: string | null | undefined): string {
    if (!value) return translation.t('filing.notGiven');
    if (name === 'subject' || name === 'relationship')
      return translation.t(`choice.${value}` as TranslationKey);
    if (name === 'departmentId') return departmentName(value);
    if (name === 'countryOfResidence') return countryName(translation, value);
    return /date/i.test(name) ? translation.calendarDate(value) : value;
  }

  return askedFields(service, fields).map((name) => ({
    name,
    label: fieldLabel(translation, service, name),
    value: inWords(name, fields[name]),
  }));
}
