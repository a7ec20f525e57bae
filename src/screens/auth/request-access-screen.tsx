import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSubmitAccessRequestMutation } from '@/api/access-request-form';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { createNextKeyProps } from '@/components/ui/next-key-props';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { UnsavedChangesPrompt } from '@/components/ui/unsaved-changes-prompt';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { createEmailSchema } from '@/lib/form-schemas';

import { AuthFrame } from './auth-frame';
import { EMAIL_INPUT_PROPS } from './input-props';
import { PublicBusinessUnitField } from './public-business-unit-field';
import { useDisplayLanguage } from './use-display-language';

export function RequestAccessScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useDisplayLanguage();
  const requestMutation = useSubmitAccessRequestMutation();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(
      z.object({
        fullName: z.string().trim().min(1, t('auth.access.fullNameRequired')),
        email: createEmailSchema(t),
        businessUnitId: z.string().min(1, t('auth.access.businessUnitRequired')),
        reason: z.string().trim().min(1, t('auth.access.reasonRequired')),
      }),
    ),
    defaultValues: { fullName: '', email: '', businessUnitId: '', reason: '' },
  });
  const submitForm = handleSubmit((values) => requestMutation.mutate({ ...values, language }));

  if (requestMutation.isSuccess) {
    return (
      <AuthFrame title={t('auth.access.sentTitle')} onBack={navigation.goBack}>
        <Notice tone="success" message={t('auth.access.sentMessage')} />
        <Text tone="muted">{t('auth.access.sentHint', { email: requestMutation.variables.email })}</Text>
        <Button label={t('auth.access.backToSignIn')} onPress={navigation.goBack} />
      </AuthFrame>
    );
  }

  return (
    <AuthFrame
      title={t('auth.access.title')}
      description={t('auth.access.description')}
      onBack={navigation.goBack}
    >
      <FormTextField
        control={control}
        name="fullName"
        icon="profile"
        label={t('auth.access.fullName')}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...createNextKeyProps(() => setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="businessUnitId"
        render={({ field, fieldState }) => (
          <PublicBusinessUnitField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason')}
        placeholder={t('auth.access.reasonPlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <ErrorNotice error={requestMutation.error} />
      <Button label={t('auth.access.submit')} isPending={requestMutation.isPending} onPress={submitForm} />
      <UnsavedChangesPrompt hasUnsavedChanges={formState.isDirty} />
    </AuthFrame>
  );
}
