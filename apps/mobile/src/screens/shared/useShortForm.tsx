import { ActionButton } from '../../components/ActionButton';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { FailureNotice } from '../../components/Notice';
import { asFailure, type Failure } from '../../domain/failure';
import type { FormValues } from '../../domain/formValues';
import type { Reading } from '../../validation/problems';
import { useAction } from './useAction';

type Setup<Value> = Readonly<{
  label: string;
  initial?: FormValues;
  read(values: FormValues): Reading<Value>;
  send(value: Value): Promise<unknown>;
  /** The field and words for a refusal that is about one field. */
  blame?(failure: Failure): readonly [string, string] | false;
}>;

/** A form of a few fields with one button. `footer` is that button and any failure. */
export function useShortForm<Value>({ label, initial = {}, read, send, blame }: Setup<Value>) {
  const { form, validate, showRefusal } = useCheckedForm(initial, read);
  const sending = useAction(async () => {
    const reading = validate();
    if (!reading.ok) return form.setFocus(Object.keys(reading.problems)[0] ?? '');
    try {
      await send(reading.value);
    } catch (error) {
      const blamed = blame?.(asFailure(error));
      if (!blamed) throw error;
      showRefusal(...blamed);
    }
  });
  const footer = (
    <>
      <FailureNotice {...sending} />
      <ActionButton label={label} busy={sending.busy} onPress={sending.run} />
    </>
  );
  return { form, footer, submit: sending.run };
}
