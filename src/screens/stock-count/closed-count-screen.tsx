import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';

export function useOpenStockHistory(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Stock', params: { view: 'history' } }, { pop: true });
}

export function ClosedCountScreen({ status }: { status: 'posted' | 'discarded' }) {
  const { t } = useTranslation();
  const openHistory = useOpenStockHistory();

  return (
    <Screen title={t('stock.count.title')}>
      <ScreenScrollView>
        <EmptyState
          icon={status === 'posted' ? 'checkAll' : 'delete'}
          title={t(`stock.count.closed.${status}`)}
          message={t(`stock.count.closed.${status}Hint`)}
          action={{ label: t('stock.count.viewHistory'), onPress: openHistory }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
