import { complaintSubjects } from '@complaints/contracts';
import { useWatch } from 'react-hook-form';

import { useContent } from '../../application/content';
import { ChipsField, PickerField } from '../../components/form/choiceFields';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/textFields';
import { departmentOptions } from '../../i18n/options';
import { useTranslation } from '../../i18n/translation';
import type { ServiceFormProps } from './serviceFormProps';

export function ComplaintForm({ field }: ServiceFormProps) {
  const translation = useTranslation();
  const departments = useContent((content) => content.departments);
  const subject = useWatch({ control: field('subject').form.control, name: 'subject' });
  return (
    <>
      <ChipsField {...field('subject')} choices={complaintSubjects} />
      <PickerField
        {...field('departmentId')}
        options={departmentOptions(translation, departments)}
      />
      {subject === 'employee' && <TextField {...field('employee')} />}
      <DateField {...field('incidentDate')} calendar />
      <TextField {...field('incidentPlace')} />
      <TextField {...field('description')} hint={translation.t('hint.explanation')} long />
    </>
  );
}
