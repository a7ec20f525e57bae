import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scanner/scan-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSelectedStore } from '@/stores/selected-store';

import { MovementList } from './movement-list';
import { NoStoreScreen } from './no-store-screen';
import { StockLevelList } from './stock-level-list';
import { StoreChooser } from './store-chooser';
import { StoreSummary } from './store-summary';

const VIEWS = ['low', 'all', 'history'] as const;

export function StockScreen({ route }: StaticScreenProps<{ view?: (typeof VIEWS)[number] } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useSelectedStore();
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'low';
  if (!store) return <NoStoreScreen />;

  const summary = <StoreSummary store={store} />;
  const viewSelector = (
    <SegmentedControl
      options={VIEWS.map((value) => ({ value, label: t(`stock.views.${value}`) }))}
      value={view}
      onChange={(selectedView) => navigation.dispatch(CommonActions.setParams({ view: selectedView }))}
    />
  );

  return (
    <Screen
      title={t('common.tabs.stock')}
      subtitle={<StoreChooser storeName={store.name} />}
      actions={
        <ScanButton
          variant="accent"
          storeId={store.id}
          onItem={(item) => navigation.navigate('StockItem', { itemId: item.id })}
        />
      }
    >
      {view === 'history' ? (
        <MovementList
          key={store.id}
          storeId={store.id}
          header={
            <>
              {summary}
              {viewSelector}
            </>
          }
        />
      ) : (
        <StockLevelList
          key={store.id}
          storeId={store.id}
          view={view}
          summary={summary}
          viewSelector={viewSelector}
        />
      )}
    </Screen>
  );
}
