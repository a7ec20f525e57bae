import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@/api/inbox';
import { IconButton } from '@/components/ui/icon-button';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell"
      label={t('inbox.title')}
      badgeCount={useUnreadCount()}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
