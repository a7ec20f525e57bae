import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChangePasswordMutation } from '@/api/passwords';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { createNextKeyProps } from '@/components/ui/next-key-props';
import { Notice } from '@/components/ui/notice';
import { useFieldError } from '@/hooks/use-field-error';
import { hasErrorCode } from '@/lib/api-error';
import { createNewPasswordSchema } from '@/lib/password-schema';

import { PASSWORD_INPUT_PROPS } from './input-props';
import { NewPasswordField } from './new-password-field';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const changeMutation = useChangePasswordMutation();
  const { control, handleSubmit, setFocus, setError, formState } = useForm({
    resolver: zodResolver(
      z.object({
        currentPassword: z.string().min(1, t('auth.passwordRequired')),
        newPassword: createNewPasswordSchema(t),
      }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const isPasswordIncorrect = hasErrorCode(changeMutation.error, 'current_password_incorrect');
  const mutation = useFieldError(changeMutation, setError, isPasswordIncorrect && 'currentPassword');
  const submitForm = handleSubmit((values) => changeMutation.mutate(values));

  return (
    <FormScreen
      title={t('auth.change.title')}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={submitForm}
      submitLabel={t('auth.change.submit')}
      savedMessage={t('auth.change.done')}
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label={t('auth.change.currentPassword')}
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
        {...createNextKeyProps(() => setFocus('newPassword'))}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={submitForm} />
      <Notice tone="muted" message={t('auth.change.otherSessions')} />
    </FormScreen>
  );
}
