import { readsRightToLeft } from '@complaints/contracts';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTranslation } from '../i18n/translation';
import { radii, TOUCH, typeScale } from '../theme/metrics';
import { usePaletteStyles } from '../theme/paletteStyles';
import { usePalette } from '../theme/palette';

export type InputBoxProps = TextInputProps &
  Readonly<{
    ref?: Ref<TextInput>;
    wrong?: boolean;
    /** Numbers and codes read left to right in both languages. */
    digits?: boolean;
  }>;

export function useBoxStyle(wrong?: boolean) {
  const { fill, edge } = usePaletteStyles();
  return [styles.box, fill.field, wrong ? edge.alarm : edge.outline];
}

export function InputBox({ wrong, digits, style, onFocus, onBlur, ...rest }: InputBoxProps) {
  const { rtl } = useTranslation();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const ring = wrong ? palette.alarm : palette.action;
  // A box has one direction. Its first paragraph sets it, so that a later one does not flip it.
  const [opening = ''] = (rest.value ?? '').trimStart().split('\n', 1);
  const readsRtl = !digits && (readsRightToLeft(opening) ?? rtl);
  return (
    <TextInput
      aria-invalid={wrong}
      autoComplete="off"
      autoCorrect={false}
      placeholderTextColor={palette.mutedInk}
      cursorColor={palette.action}
      {...rest}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        useBoxStyle(wrong),
        styles.text,
        usePaletteStyles().text.ink,
        readsRtl ? styles.rtl : styles.ltr,
        focused && [styles.focused, { borderColor: ring, outlineColor: ring }],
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
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  text: typeScale.body,
  // An input's alignment does not flip with the layout.
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
});
