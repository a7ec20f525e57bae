import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSelectedStore } from '@/stores/selected-store';

import { MovementList } from './movement-list';
import { StockLevelList } from './stock-level-list';
import { StoreChooser, StoreMenu } from './store-chooser';
import { StoreSummary } from './store-summary';

const VIEWS = ['low', 'all', 'history'] as const;

function NoStoreScreen() {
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

export function StockScreen({ route }: StaticScreenProps<{ view?: (typeof VIEWS)[number] } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useSelectedStore();
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'low';
  if (!store) return <NoStoreScreen />;

  const header = (
    <>
      <StoreSummary storeId={store.id} />
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`stock.views.${value}`) }))}
        value={view}
        onChange={(selectedView) => navigation.dispatch(CommonActions.setParams({ view: selectedView }))}
      />
    </>
  );

  return (
    <Screen title={t('common.tabs.stock')} subtitle={<StoreChooser storeName={store.name} />}>
      {view === 'history' ? (
        <MovementList key={store.id} storeId={store.id} header={header} />
      ) : (
        <StockLevelList key={store.id} storeId={store.id} view={view} header={header} />
      )}
    </Screen>
  );
}
