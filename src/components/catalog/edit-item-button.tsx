import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useIsAdmin } from '@/stores/session-store';

/** It renders only for administrators. */
export function EditItemButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsAdmin()) return null;
  return (
    <IconButton
      icon="edit"
      label={t('itemEditor.editTitle')}
      onPress={() => navigation.navigate('EditItem', { itemId })}
    />
  );
}
