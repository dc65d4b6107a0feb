import { limits } from '@complaints/contracts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n/translation';
import { IconButton } from '../ActionButton';
import { InputBox, type InputBoxProps } from '../InputBox';
import { Row } from '../layout';
import { LengthCounter } from '../LengthCounter';
import { FieldFrame, type FieldProps } from './FieldFrame';

type Props = FieldProps & Readonly<{ box?: InputBoxProps; long?: boolean; secret?: boolean }>;

/**
 * Holds its own text, so that a key redraws only this. The box is still given its `value`: on a
 * phone, one with only a `defaultValue` goes back to it when its colour or direction changes.
 */
function TextBox({ value = '', onChangeText, ...rest }: InputBoxProps) {
  const [text, setText] = useState(value);
  function change(typed: string) {
    setText(typed);
    onChangeText?.(typed);
  }
  return (
    <>
      <InputBox {...rest} value={text} onChangeText={change} />
      {rest.multiline && <LengthCounter text={text} limit={limits.longTextLength} />}
    </>
  );
}

function SecretBox(props: InputBoxProps) {
  const { t } = useTranslation();
  const [hidden, setHidden] = useState(true);
  return (
    <Row style={styles.row}>
      <TextBox {...props} secureTextEntry={hidden} autoCapitalize="none" style={styles.box} />
      <IconButton
        icon={hidden ? 'eye-outline' : 'eye-off-outline'}
        label={t(hidden ? 'form.showPassword' : 'form.hidePassword')}
        onPress={() => setHidden(!hidden)}
      />
    </Row>
  );
}

export function TextField({ box, long, secret, ...field }: Props) {
  const Box = secret ? SecretBox : TextBox;
  return (
    <FieldFrame<string> {...field} empty="" selfKept>
      {({ value, onChange, wrong, described, input }) => (
        <Box
          ref={input}
          aria-label={field.label}
          {...{ ...described, value, wrong, multiline: long }}
          onChangeText={onChange}
          style={long && styles.long}
          {...box}
        />
      )}
    </FieldFrame>
  );
}

export function IdNumberField(props: FieldProps) {
  return <TextField {...props} box={{ digits: true, autoCapitalize: 'characters' }} />;
}

export function NewPasswordFields(props: FieldProps) {
  const { t } = useTranslation();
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
