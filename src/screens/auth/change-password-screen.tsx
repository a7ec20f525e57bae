import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChangePasswordMutation } from '@/api/passwords';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { ErrorNotice, InlineMessage, OfflineHint } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorCode, translateError } from '@/lib/api-error';
import { createNewPasswordSchema } from '@/lib/password-schema';
import { presentToast } from '@/stores/active-toast';

import { createNextKeyProps, PASSWORD_INPUT_PROPS } from './input-props';
import { NewPasswordField } from './new-password-field';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useChangePasswordMutation();
  const { control, handleSubmit, setFocus, setError } = useForm({
    resolver: zodResolver(
      z.object({
        currentPassword: z.string().min(1, t('auth.passwordRequired')),
        newPassword: createNewPasswordSchema(t),
      }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  function handleSuccess(): void {
    presentToast({ message: t('auth.change.done') });
    navigation.goBack();
  }

  function handleError(failure: Error): void {
    if (!hasErrorCode(failure, 'current_password_incorrect')) return;
    setError('currentPassword', { message: translateError(t, failure) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit((values) =>
    mutate(values, { onSuccess: handleSuccess, onError: handleError }),
  );

  return (
    <Screen
      title={t('auth.change.title')}
      footer={
        <>
          <OfflineHint />
          <Button
            label={t('auth.change.submit')}
            isPending={isPending}
            disabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScrollView>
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
        <ErrorNotice error={hasErrorCode(error, 'current_password_incorrect') ? null : error} />
        <InlineMessage tone="muted" message={t('auth.change.otherSessions')} />
      </ScreenScrollView>
    </Screen>
  );
}
