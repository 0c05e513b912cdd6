import { Keyboard, Platform, type TextInput } from 'react-native';

/**
 * Focuses `input` and opens the keyboard. On Android the back button and a modal hide the keyboard
 * without blurring the input, and `focus` does nothing for a focused input.
 */
export function focusInput(input: TextInput | null): void {
  if (Platform.OS === 'android' && !Keyboard.isVisible()) {
    input?.blur();
  }
  input?.focus();
}
