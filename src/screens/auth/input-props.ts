import type { TextFieldProps } from '@/components/ui/text-field';

export const EMAIL_INPUT_PROPS = {
  icon: 'email',
  keyboardType: 'email-address',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const PASSWORD_INPUT_PROPS = {
  icon: 'lock',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
