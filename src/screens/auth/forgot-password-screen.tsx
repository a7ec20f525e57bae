import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useForgotPasswordMutation } from '@/api/passwords';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { createEmailSchema } from '@/lib/form-schemas';

import { AuthFrame } from './auth-frame';
import { EMAIL_INPUT_PROPS } from './input-props';
import { LinkPrompt } from './link-prompt';

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forgotMutation = useForgotPasswordMutation();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submitForm = handleSubmit((values) => forgotMutation.mutate(values));

  function openCodeForm(): void {
    navigation.navigate('SetPassword', { email: getValues('email') });
  }

  if (forgotMutation.isSuccess) {
    return (
      <AuthFrame title={t('auth.forgot.sentTitle')} onBack={navigation.goBack}>
        <Notice tone="success" message={t('auth.forgot.neutralReply')} />
        <Text tone="muted">{t('auth.forgot.sentHint', { email: forgotMutation.variables.email })}</Text>
        <Button label={t('auth.code.link')} onPress={openCodeForm} />
        <LinkPrompt
          question={t('auth.forgot.noEmailQuestion')}
          label={t('auth.forgot.tryAgain')}
          onPress={forgotMutation.reset}
        />
      </AuthFrame>
    );
  }

  return (
    <AuthFrame
      title={t('auth.forgot.title')}
      description={t('auth.forgot.description')}
      onBack={navigation.goBack}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={forgotMutation.error} />
      <Button label={t('auth.forgot.submit')} isPending={forgotMutation.isPending} onPress={submitForm} />
      <LinkPrompt question={t('auth.code.question')} label={t('auth.code.link')} onPress={openCodeForm} />
    </AuthFrame>
  );
}
