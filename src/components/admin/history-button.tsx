import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

/** Opens the audit entries of one record. */
export function HistoryButton({ entityId, entityName }: { entityId: string; entityName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="history"
      label={t('admin.audit.title')}
      onPress={() => navigation.navigate('Audit', { entityId, entityName })}
    />
  );
}
