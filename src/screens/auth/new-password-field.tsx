import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import { MIN_PASSWORD_LENGTH } from '@/lib/password-schema';

import { PASSWORD_INPUT_PROPS } from './input-props';

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing: () => void;
}

export function NewPasswordField<Values extends FieldValues>(props: NewPasswordFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      {...PASSWORD_INPUT_PROPS}
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      returnKeyType="go"
    />
  );
}
