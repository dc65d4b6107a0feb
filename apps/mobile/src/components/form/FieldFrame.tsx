import { useEffect, useId, useRef, type ReactNode, type RefObject } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View, type Text, type TextInput } from 'react-native';

import { focusAtEnd } from '../../device/ui/caret';
import { announce, moveFocusTo } from '../../device/ui/screenReader';
import type { FormValues } from '../../domain/formValues';
import { AppText } from '../AppText';
import { useScrollIntoView } from '../PageScroller';
import type { TypedForm } from './useCheckedForm';

export type FieldProps = Readonly<{ form: TypedForm; name: string; label: string; hint?: string }>;

type Control<Value> = Readonly<{
  value: Value;
  onChange(value: Value): void;
  wrong: boolean;
  /** Spread on a box, so that its hint and error are spoken with it. */
  described: Readonly<{ accessibilityHint: string; 'aria-describedby': string }>;
  /** The box that takes focus when the form leads to this field. */
  input: RefObject<TextInput | null>;
}>;

type Props<Value> = FieldProps &
  Readonly<{
    empty: Value;
    /** The control keeps its own value after the first, so a change redraws nothing else. */
    selfKept?: boolean;
    children(control: Control<Value>): ReactNode;
  }>;

/** A field's label, hint and error, around its control. */
export function FieldFrame<Value extends FormValues[string]>(props: Props<Value>) {
  const { form, name, label, hint, empty, selfKept, children } = props;
  const { control, register, clearErrors } = form;
  const value = useWatch({ control, name, disabled: selfKept });
  const { errors } = useFormState({ control, name });
  const onChange = (changed: Value) =>
    void register(name).onChange({ type: 'change', target: { name, value: changed } });
  const frame = useRef<View>(null);
  const title = useRef<Text>(null);
  const scrollIntoView = useScrollIntoView();
  const input = useRef<TextInput>(null);
  const error = errors[name]?.message;
  const id = useId();
  const described = {
    accessibilityHint: [error, hint].filter(Boolean).join(' '),
    'aria-describedby': id,
  };

  useEffect(() => {
    function focus() {
      scrollIntoView(frame.current);
      if (input.current) focusAtEnd(input.current);
      else moveFocusTo(title.current);
    }
    register(name).ref({ focus });
    // A field that is hidden can no longer be mended.
    return () => clearErrors(name);
  }, [register, clearErrors, scrollIntoView, name]);

  useEffect(() => {
    if (error) announce(`${label}: ${error}`);
  }, [error, label]);

  return (
    <View ref={frame} style={styles.field}>
      <View>
        <AppText ref={title} size="strong">
          {label}
        </AppText>
        <View id={id}>
          {hint && (
            <AppText size="detail" tone="mutedInk">
              {hint}
            </AppText>
          )}
          {error && (
            <AppText size="tag" tone="alarm">
              {error}
            </AppText>
          )}
        </View>
      </View>
      {children({ value: (value ?? empty) as Value, onChange, wrong: !!error, described, input })}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
