import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { FormValues } from '../../domain/formValues';
import { useWords } from '../../i18n/words';
import type { Problem, Problems, Reading } from '../../validation/problems';

export type TypedForm = UseFormReturn<FormValues>;

/** A form that is judged on Continue, and whose errors clear as they are mended. */
export function useCheckedForm<Value>(
  defaultValues: FormValues,
  read: (values: FormValues) => Reading<Value>,
  onChange?: (values: FormValues) => void
) {
  const { t } = useWords();
  const form = useForm<FormValues>({ defaultValues });

  function show(name: string, { code, count }: Problem) {
    const message = t(`problem.${code}`, count === undefined ? {} : { count });
    if (form.getFieldState(name).error?.message !== message) form.setError(name, { message });
  }

  const changed = useEffectEvent((values: FormValues) => {
    onChange?.(JSON.parse(JSON.stringify(values)));
    const marked = Object.keys(values).filter((name) => form.getFieldState(name).error);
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
      callback: ({ values, type }) => type === 'change' && changed(values),
    });
  }, [form]);

  function showAll(problems: Problems) {
    form.clearErrors();
    Object.entries(problems).forEach(([name, problem]) => show(name, problem));
  }

  function judge(): Reading<Value> {
    const reading = read(form.getValues());
    showAll(reading.ok ? {} : reading.problems);
    return reading;
  }

  return { form, judge, showAll };
}
