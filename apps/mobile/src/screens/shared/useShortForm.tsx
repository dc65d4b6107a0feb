import { ActionButton } from '../../components/ActionButton';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { FailureNotice } from '../../components/Notice';
import { asFailure, type FailureCode } from '../../domain/failure';
import type { FormValues } from '../../domain/formValues';
import type { Reading } from '../../validation/problems';
import { useScreenAction } from './useScreenAction';

export type ShortFormSetup<Value> = Readonly<{
  label: string;
  danger?: boolean;
  initial?: FormValues;
  read(values: FormValues): Reading<Value>;
  onChange?(): void;
  /** Leaving the screen aborts `signal`. */
  send(value: Value, signal: AbortSignal): Promise<unknown>;
  /** The field and words for a refusal that is about one field. */
  blame?: Partial<Record<FailureCode, readonly [field: string, message: string]>>;
}>;

/** A form of a few fields with one button. `footer` is that button and any failure. */
export function useShortForm<Value>(setup: ShortFormSetup<Value>) {
  const { label, danger, initial = {}, read, onChange, send, blame } = setup;
  const { form, validate, showRefusal } = useCheckedForm(initial, read, onChange);
  const sending = useScreenAction(async (signal) => {
    const reading = validate();
    if (!reading.ok) return form.setFocus(Object.keys(reading.problems)[0] ?? '');
    try {
      await send(reading.value, signal);
    } catch (error) {
      const blamed = blame?.[asFailure(error).code];
      if (!blamed) throw error;
      showRefusal(...blamed);
    }
  });
  const footer = (
    <>
      <FailureNotice {...sending} />
      <ActionButton label={label} danger={danger} busy={sending.busy} onPress={sending.run} />
    </>
  );
  return { form, footer, submit: sending.run, failure: sending.failure };
}
