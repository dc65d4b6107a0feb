import type { TextInput } from 'react-native';

export function focusAtEnd(box: TextInput): void {
  // A browser starts a many-line box's caret before its text.
  if (box instanceof HTMLTextAreaElement) box.selectionStart = box.value.length;
  box.focus();
}
