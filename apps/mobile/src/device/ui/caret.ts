import type { TextInput } from 'react-native';

export function focusAtEnd(box: TextInput): void {
  box.focus();
}
