import { relationships } from '@complaints/contracts';

import { ChipsField } from '../../components/form/choiceFields';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/textFields';
import { useTranslation } from '../../i18n/translation';
import type { ServiceFormProps } from './serviceFormProps';

export function DetaineeForm({ field }: ServiceFormProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField {...field('fullName')} />
      <TextField {...field('motherName')} />
      <DateField {...field('dateOfBirth')} hint={t('hint.approximate')} />
      <ChipsField {...field('relationship')} choices={relationships} />
      <DateField {...field('detentionDate')} hint={t('hint.approximate')} />
      <TextField {...field('detentionPlace')} />
      <TextField {...field('description')} hint={t('hint.detention')} long />
    </>
  );
}
