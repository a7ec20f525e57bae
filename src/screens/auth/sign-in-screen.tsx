import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignInMutation } from '@/api/session';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ErrorNotice } from '@/components/ui/notice';
import { createEmailSchema } from '@/lib/form-schemas';
import { useSessionStore } from '@/stores/session-store';

import { AuthFrame } from './auth-frame';

export function SignInScreen() {
  const { t } = useTranslation();
  const signInMutation = useSignInMutation();
  const endingError = useSessionStore((session) => session.endingError);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      z.object({ email: createEmailSchema(t), password: z.string().min(1, t('auth.passwordRequired')) }),
    ),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => signInMutation.mutate(credentials));

  return (
    <AuthFrame title={t('auth.title')}>
      <FormTextField
        control={control}
        name="email"
        icon="email"
        label={t('auth.email')}
        keyboardType="email-address"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        icon="lock"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={signInMutation.isIdle ? endingError : signInMutation.error} />
      <Button
        label={t('auth.signIn')}
        isPending={signInMutation.isPending}
        onPress={submitForm}
        className="mt-1"
      />
    </AuthFrame>
  );
}
