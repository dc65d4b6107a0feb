import {
  askedFields,
  fieldStrings,
  serviceDefinitions,
  serviceForms,
  type FieldName,
  type Service,
} from '@complaints/contracts';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useContent } from '../../application/content';
import { ChipsField, PickerField } from '../../components/form/choiceFields';
import { DateField } from '../../components/form/DateField';
import type { FieldProps } from '../../components/form/FieldFrame';
import { IdNumberField, TextField } from '../../components/form/textFields';
import type { TypedForm } from '../../components/form/useCheckedForm';
import { countryOptions, departmentOptions } from '../../i18n/options';
import { useTranslation, type Translation } from '../../i18n/translation';

export type ServiceFormProps = Readonly<{ form: TypedForm }>;

type Props<Of extends Service> = ServiceFormProps &
  Readonly<{
    service: Of;
    name: FieldName<Of>;
    /** For a recent date, which is easier to find on a calendar than to recall. */
    calendar?: boolean;
  }>;

/** A form's labels by field name, in its order. */
export function formLabels({ t, language }: Translation, service: Service): Record<string, string> {
  const labels = Object.entries(serviceForms[service].properties).map(([name, rule]) => {
    const { label } = fieldStrings(service, name, language);
    return [name, rule.nullable ? t('form.optional', { label }) : label];
  });
  return Object.fromEntries(labels);
}

function DepartmentField(field: FieldProps) {
  const translation = useTranslation();
  const departments = useContent((content) => content.departments);
  return <PickerField {...field} options={departmentOptions(translation, departments)} />;
}

function CountryField(field: FieldProps) {
  const translation = useTranslation();
  const countries = useMemo(() => countryOptions(translation), [translation]);
  return <PickerField {...field} options={countries} />;
}

/** One question of a service's form, with the control for its kind. */
export function ServiceField<Of extends Service>({ form, service, name, calendar }: Props<Of>) {
  const translation = useTranslation();
  const { kinds, askedWhen } = serviceDefinitions[service];
  const dependsOn: string | undefined = askedWhen?.[name]?.field;
  useWatch({ control: form.control, name: dependsOn ?? name, disabled: !dependsOn });
  if (!askedFields(service, form.getValues()).includes(name)) return null;

  const { hint, choices } = fieldStrings(service, name, translation.language);
  const field = { form, name, hint, label: formLabels(translation, service)[name] ?? name };
  switch (kinds[name]) {
    case 'choice':
      return <ChipsField {...field} choices={choices} />;
    case 'country':
      return <CountryField {...field} />;
    case 'date':
      return <DateField {...field} calendar={calendar} />;
    case 'department':
      return <DepartmentField {...field} />;
    case 'idNumber':
      return <IdNumberField {...field} />;
    case 'longText':
      return <TextField {...field} long />;
    case 'text':
      return <TextField {...field} />;
  }
}
