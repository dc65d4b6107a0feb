import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { readsRightToLeft } from '../domain/textDirection';
import { useWords } from '../i18n/words';
import { radii, TOUCH, typeScale } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { usePalette } from '../theme/palette';

export type InputBoxProps = TextInputProps &
  Readonly<{
    ref?: Ref<TextInput>;
    wrong?: boolean;
    /** Numbers and codes read left to right in both languages. */
    digits?: boolean;
  }>;

export function useBoxStyle(wrong?: boolean) {
  const { fill, edge } = usePaint();
  return [styles.box, fill.field, wrong ? edge.alarm : edge.outline];
}

export function InputBox({ wrong, digits, style, ...rest }: InputBoxProps) {
  const { rtl } = useWords();
  const palette = usePalette();
  const readsRtl = !digits && (readsRightToLeft(rest.value ?? '') ?? rtl);
  return (
    <TextInput
      aria-invalid={wrong}
      autoComplete="off"
      autoCorrect={false}
      placeholderTextColor={palette.mutedInk}
      {...rest}
      style={[
        useBoxStyle(wrong),
        styles.text,
        usePaint().text.ink,
        readsRtl ? styles.rtl : styles.ltr,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH,
    minWidth: 0,
    borderWidth: 1,
    borderRadius: radii.input,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  text: typeScale.body,
  // An input's alignment does not flip with the layout.
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
});
