import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChangePasswordMutation } from '@/api/passwords';
import { Card } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { createNextKeyProps } from '@/components/ui/next-key-props';
import { InlineMessage } from '@/components/ui/notice';
import { hasErrorCode, translateError } from '@/lib/api-error';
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

  function handleError(failure: Error): void {
    if (!hasErrorCode(failure, 'current_password_incorrect')) return;
    setError('currentPassword', { message: translateError(t, failure) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit((values) => changeMutation.mutate(values, { onError: handleError }));
  const isFieldError = hasErrorCode(changeMutation.error, 'current_password_incorrect');

  return (
    <FormScreen
      title={t('auth.change.title')}
      isDirty={formState.isDirty}
      mutation={isFieldError ? { ...changeMutation, error: null } : changeMutation}
      onSubmit={submitForm}
      submitLabel={t('auth.change.submit')}
      savedMessage={t('auth.change.done')}
    >
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="currentPassword"
          label={t('auth.change.currentPassword')}
          {...PASSWORD_INPUT_PROPS}
          autoComplete="current-password"
          {...createNextKeyProps(() => setFocus('newPassword'))}
        />
        <NewPasswordField control={control} name="newPassword" onSubmitEditing={submitForm} />
      </Card>
      <InlineMessage tone="muted" message={t('auth.change.otherSessions')} />
    </FormScreen>
  );
}
