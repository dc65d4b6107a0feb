import { useMemo } from 'react';

import { PickerField } from '../../components/form/choiceFields';
import { DateField } from '../../components/form/DateField';
import { IdNumberField, TextField } from '../../components/form/textFields';
import { countryOptions } from '../../i18n/options';
import { useWords } from '../../i18n/words';
import type { ServiceFormProps } from './serviceFormProps';

export function TravelBanForm({ field }: ServiceFormProps) {
  const words = useWords();
  const countries = useMemo(() => countryOptions(words), [words]);
  return (
    <>
      <TextField {...field('fullName')} hint={words.t('hint.applicant')} />
      <TextField {...field('motherName')} />
      <DateField {...field('dateOfBirth')} />
      <IdNumberField {...field('nationalId')} />
      <IdNumberField {...field('passportNumber')} hint={words.t('hint.passport')} />
      <PickerField {...field('countryOfResidence')} options={countries} />
      <TextField {...field('reason')} hint={words.t('hint.explanation')} long />
    </>
  );
}
