import { countryOfPhone, toE164 } from '@complaints/contracts';
import { useMemo } from 'react';

import { phoneCountry } from '../../device/ui/direction';
import type { PhoneParts } from '../../domain/formValues';
import { diallingOptions, type Option } from '../../i18n/options';
import { useTranslation } from '../../i18n/translation';
import { ChoiceChips } from '../ChoiceChips';
import { InputBox } from '../InputBox';
import { OptionPicker } from './OptionPicker';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function ChipsField({
  choices,
  ...field
}: FieldProps & Readonly<{ choices: Record<string, string> }>) {
  const options = Object.entries(choices).map(([value, label]) => ({ value, label }));
  return (
    <FieldFrame<string> {...field} empty="">
      {({ value, onChange, wrong }) => (
        <ChoiceChips label={field.label} {...{ options, value, onChange, wrong }} />
      )}
    </FieldFrame>
  );
}

export function PickerField({
  options,
  ...field
}: FieldProps & Readonly<{ options: readonly Option[] }>) {
  return (
    <FieldFrame<string> {...field} empty="">
      {({ value, onChange, wrong }) => (
        <OptionPicker label={field.label} {...{ options, value, onChange, wrong }} />
      )}
    </FieldFrame>
  );
}

/** A number that starts with + or 00 names its own country, whichever is picked. */
const countryDialled = (typed: string) => countryOfPhone(toE164(typed) ?? '');

export function PhoneField(field: FieldProps) {
  const translation = useTranslation();
  const options = useMemo(() => diallingOptions(translation), [translation]);
  return (
    <FieldFrame<PhoneParts> {...field} empty={{ country: phoneCountry() ?? '', number: '' }}>
      {({ value, onChange, wrong, described, input }) => (
        <>
          <OptionPicker
            label={translation.t('form.countryCode')}
            options={options}
            value={countryDialled(value.number) ?? value.country}
            onChange={(country) => onChange({ ...value, country })}
          />
          <InputBox
            ref={input}
            aria-label={field.label}
            {...described}
            digits
            inputMode="tel"
            autoComplete="tel"
            wrong={wrong}
            value={value.number}
            onChangeText={(number) => onChange({ ...value, number })}
          />
        </>
      )}
    </FieldFrame>
  );
}
