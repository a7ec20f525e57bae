import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';

import { AccountSection } from './account-section';
import { IdentityCard } from './identity-card';
import { ManageSection } from './manage-section';
import { NotificationsSection } from './notifications-section';
import { PreferencesSection } from './preferences-section';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.profile')}>
      <ScreenScrollView>
        <IdentityCard />
        <PreferencesSection />
        <NotificationsSection />
        <ManageSection />
        <AccountSection />
      </ScreenScrollView>
    </Screen>
  );
}
