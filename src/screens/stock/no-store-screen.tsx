import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';

import { StoreMenu } from './store-chooser';

/** Replaces a stock screen until a user without a home store has selected one. */
export function NoStoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.stock')}>
      <ScreenScrollView>
        <EmptyState title={t('stock.empty.store')} message={t('stock.empty.storeHint')} />
        <StoreMenu
          renderTrigger={(openMenu) => <Button label={t('stock.chooseStore')} onPress={openMenu} />}
        />
      </ScreenScrollView>
    </Screen>
  );
}
