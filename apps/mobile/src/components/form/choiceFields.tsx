import { useMemo } from 'react';

import { phoneCountry } from '../../device/direction';
import type { PhoneParts } from '../../domain/formValues';
import type { Strings } from '../../i18n/en';
import { diallingOptions, type Option } from '../../i18n/options';
import { useWords } from '../../i18n/words';
import { ChoiceChips } from '../ChoiceChips';
import { InputBox } from '../InputBox';
import { OptionPicker } from '../OptionPicker';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function ChipsField({
  choices,
  ...field
}: FieldProps & Readonly<{ choices: readonly (keyof Strings['choice'])[] }>) {
  const { t } = useWords();
  const options = choices.map((value) => ({ value, label: t(`choice.${value}`) }));
  return (
    <FieldFrame<string> {...field} empty="">
      {({ value, onChange }) => (
        <ChoiceChips label={field.label} {...{ options, value, onChange }} />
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

export function PhoneField(field: FieldProps) {
  const words = useWords();
  const options = useMemo(() => diallingOptions(words), [words]);
  return (
    <FieldFrame<PhoneParts> {...field} empty={{ country: phoneCountry() ?? '', number: '' }}>
      {({ value, onChange, wrong, input }) => (
        <>
          <OptionPicker
            label={words.t('form.countryCode')}
            options={options}
            value={value.country}
            onChange={(country) => onChange({ ...value, country })}
          />
          <InputBox
            ref={input}
            aria-label={field.label}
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
