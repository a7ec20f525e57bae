import type { TextFieldProps } from './text-field';

/** Makes the return key call `focusNextField` and leave the keyboard open. */
export function createNextKeyProps(focusNextField: () => void): Partial<TextFieldProps> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
