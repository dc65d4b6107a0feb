import { limits } from '@complaints/contracts';
import { startTransition, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { GlyphButton } from '../ActionButton';
import { InputBox, type InputBoxProps } from '../InputBox';
import { Row } from '../layout';
import { LengthCounter } from '../LengthCounter';
import { FieldFrame, type FieldProps } from './FieldFrame';

type Props = FieldProps & Readonly<{ box?: InputBoxProps; long?: boolean; secret?: boolean }>;

/**
 * Paints a letter without waiting for the form to redraw. It is still given its `value`: on a
 * phone, a box with only a `defaultValue` goes back to it when its colour or direction changes.
 */
function EagerBox({ value, onChangeText, ...rest }: InputBoxProps) {
  const [text, setText] = useState(value);
  function change(typed: string) {
    setText(typed);
    startTransition(() => onChangeText?.(typed));
  }
  return <InputBox {...rest} value={text} onChangeText={change} />;
}

export function TextField({ box, long, secret, ...field }: Props) {
  const { t } = useWords();
  const [hidden, setHidden] = useState(true);
  return (
    <FieldFrame<string> {...field} empty="">
      {({ value, onChange, wrong, described, input }) => (
        <>
          <Row style={styles.row}>
            <EagerBox
              ref={input}
              aria-label={field.label}
              {...described}
              {...{ value, wrong, multiline: long }}
              {...(secret && { secureTextEntry: hidden, autoCapitalize: 'none' })}
              onChangeText={onChange}
              style={[styles.box, long && styles.long]}
              {...box}
            />
            {secret && (
              <GlyphButton
                glyph={hidden ? 'eye-outline' : 'eye-off-outline'}
                label={t(hidden ? 'form.showPassword' : 'form.hidePassword')}
                onPress={() => setHidden(!hidden)}
              />
            )}
          </Row>
          {long && <LengthCounter text={value} limit={limits.longTextLength} />}
        </>
      )}
    </FieldFrame>
  );
}

export function IdNumberField(props: FieldProps) {
  return <TextField {...props} box={{ digits: true, autoCapitalize: 'characters' }} />;
}

export function NewPasswordFields(props: FieldProps) {
  const { t } = useWords();
  const box = { autoComplete: 'new-password' } as const;
  return (
    <>
      <TextField {...props} hint={t('signIn.passwordHint')} secret box={box} />
      <TextField
        form={props.form}
        name="confirmation"
        label={t('signIn.confirmation')}
        secret
        box={box}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  box: { flex: 1 },
  long: { minHeight: 160, maxHeight: 260, textAlignVertical: 'top' },
});
