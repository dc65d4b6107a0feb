import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { FormValues } from '../../domain/formValues';
import { useTranslation, type Translation } from '../../i18n/translation';
import type { Problem, Reading } from '../../validation/problems';

export type TypedForm = UseFormReturn<FormValues>;

/** Marks an error that only the server can validate, so it stands until its own field changes. */
const REFUSED = 'refused';

export function problemText({ t }: Translation, { code, count }: Problem): string {
  return t(`problem.${code}`, count === undefined ? {} : { count });
}

/** A form that is validated on Continue, and whose errors clear as they are mended. */
export function useCheckedForm<Value>(
  defaultValues: FormValues,
  read: (values: FormValues) => Reading<Value>,
  onChange?: (values: FormValues) => void
) {
  const translation = useTranslation();
  const form = useForm<FormValues>({ defaultValues });

  const errorOf = (name: string) => form.getFieldState(name).error;

  function show(name: string, problem: Problem) {
    const message = problemText(translation, problem);
    if (errorOf(name)?.message !== message) form.setError(name, { message });
  }

  function showRefusal(name: string, reason: Problem | string) {
    const message = typeof reason === 'string' ? reason : problemText(translation, reason);
    form.setError(name, { type: REFUSED, message });
  }

  const changed = useEffectEvent((values: FormValues, edited?: string) => {
    onChange?.(JSON.parse(JSON.stringify(values)));
    const marked = Object.keys(values).filter((name) => {
      const error = errorOf(name);
      return error && (error.type !== REFUSED || name === edited);
    });
    if (marked.length === 0) return;
    const reading = read(values);
    for (const name of marked) {
      const problem = reading.ok ? undefined : reading.problems[name];
      if (problem) show(name, problem);
      else form.clearErrors(name);
    }
  });

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, type, name }) => type === 'change' && changed(values, name),
    });
  }, [form]);

  function validate(): Reading<Value> {
    const reading = read(form.getValues());
    form.clearErrors();
    if (!reading.ok) Object.entries(reading.problems).forEach((entry) => show(...entry));
    return reading;
  }

  return { form, validate, showRefusal };
}
