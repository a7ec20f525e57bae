import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSignInOptionsQuery, useSingleSignOnMutation } from '@/api/single-sign-on';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

/** Renders nothing unless the server has an identity provider. */
export function SingleSignOnSection() {
  const { t } = useTranslation();
  const startUrl = useSignInOptionsQuery().data?.ssoStartUrl;
  const { mutate, isPending, error } = useSingleSignOnMutation();
  if (!startUrl) return null;

  return (
    <View className="-mt-1 gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption">{t('auth.or')}</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <ErrorNotice error={error} />
      <Button
        variant="outline"
        icon="key"
        label={t('auth.singleSignOn')}
        isPending={isPending}
        onPress={() => mutate(startUrl)}
      />
    </View>
  );
}
