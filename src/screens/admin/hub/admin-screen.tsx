import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';

import { PartsSection } from './parts-section';

export function AdminScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('admin.title')}>
      <ScreenScrollView>
        <PartsSection />
      </ScreenScrollView>
    </Screen>
  );
}
