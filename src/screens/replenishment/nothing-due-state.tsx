import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function NothingDueState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkAll"
      title={t('replenishment.empty')}
      message={t('replenishment.emptyHint')}
      action={{ label: t('common.done'), onPress: navigation.goBack }}
    />
  );
}
