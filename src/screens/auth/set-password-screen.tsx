import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSetPasswordMutation } from '@/api/passwords';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { createNextKeyProps } from '@/components/ui/next-key-props';
import { ErrorNotice } from '@/components/ui/notice';
import { createEmailSchema } from '@/lib/form-schemas';
import { createNewPasswordSchema } from '@/lib/password-schema';

import { AuthFrame } from './auth-frame';
import { EMAIL_INPUT_PROPS } from './input-props';
import { LinkPrompt } from './link-prompt';
import { NewPasswordField } from './new-password-field';

const MAX_CODE_LENGTH = 40;

export type SetPasswordParams = { email?: string; code?: string } | undefined;

/** Redeems the code of a reset or invitation email. */
export function SetPasswordScreen({ route }: StaticScreenProps<SetPasswordParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email = '', code = '' } = route.params ?? {};
  const setPasswordMutation = useSetPasswordMutation();
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(
      z.object({
        email: createEmailSchema(t),
        code: z.string().trim().min(1, t('auth.code.required')),
        password: createNewPasswordSchema(t),
      }),
    ),
    defaultValues: { email, code, password: '' },
  });
  const submitForm = handleSubmit((values) => setPasswordMutation.mutate(values));

  return (
    <AuthFrame
      title={t('auth.code.title')}
      description={t(code ? 'auth.code.linkDescription' : 'auth.code.description')}
      onBack={navigation.goBack}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        {...createNextKeyProps(() => setFocus('code'))}
      />
      <FormTextField
        control={control}
        name="code"
        icon="key"
        label={t('auth.code.label')}
        placeholder="XXXX-XXXX"
        maxLength={MAX_CODE_LENGTH}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        {...createNextKeyProps(() => setFocus('password'))}
      />
      <NewPasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <ErrorNotice error={setPasswordMutation.error} />
      <Button label={t('auth.code.submit')} isPending={setPasswordMutation.isPending} onPress={submitForm} />
      <LinkPrompt
        question={t('auth.code.expiredQuestion')}
        label={t('auth.code.requestNew')}
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
    </AuthFrame>
  );
}
