import { useMemo } from 'react';

import { PickerField } from '../../components/form/choiceFields';
import { DateField } from '../../components/form/DateField';
import { IdNumberField, TextField } from '../../components/form/textFields';
import { countryOptions } from '../../i18n/options';
import { useTranslation } from '../../i18n/translation';
import type { ServiceFormProps } from './serviceFormProps';

export function TravelBanForm({ field }: ServiceFormProps) {
  const translation = useTranslation();
  const countries = useMemo(() => countryOptions(translation), [translation]);
  return (
    <>
      <TextField {...field('fullName')} hint={translation.t('hint.applicant')} />
      <TextField {...field('motherName')} />
      <DateField {...field('dateOfBirth')} />
      <IdNumberField {...field('nationalId')} />
      <IdNumberField {...field('passportNumber')} hint={translation.t('hint.passport')} />
      <PickerField {...field('countryOfResidence')} options={countries} />
      <TextField {...field('reason')} hint={translation.t('hint.explanation')} long />
    </>
  );
}
