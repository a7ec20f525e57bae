import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useSignInMutation } from '@/api/session';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { LinkButton } from '@/components/ui/link-button';
import { createNextKeyProps } from '@/components/ui/next-key-props';
import { ErrorNotice } from '@/components/ui/notice';
import { createEmailSchema } from '@/lib/form-schemas';
import { useSessionStore } from '@/stores/session-store';

import { AuthFrame } from './auth-frame';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './input-props';
import { LinkPrompt } from './link-prompt';
import { SingleSignOnSection } from './single-sign-on-section';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signInMutation = useSignInMutation();
  const endingError = useSessionStore((session) => session.endingError);
  const { control, handleSubmit, setFocus, getValues } = useForm({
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
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        {...createNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        labelAccessory={
          <LinkButton
            label={t('auth.forgot.link')}
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          />
        }
        {...PASSWORD_INPUT_PROPS}
        autoComplete="current-password"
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
      <SingleSignOnSection />
      <View className="-my-2">
        <LinkPrompt
          question={t('auth.access.question')}
          label={t('auth.access.title')}
          onPress={() => navigation.navigate('RequestAccess')}
        />
        <LinkPrompt
          question={t('auth.code.invitedQuestion')}
          label={t('auth.code.link')}
          onPress={() => navigation.navigate('SetPassword', { email: getValues('email') })}
        />
      </View>
    </AuthFrame>
  );
}
