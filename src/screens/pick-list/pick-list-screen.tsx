import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePickListQuery } from '@/api/fulfillment';
import { flattenPages } from '@/api/paged-query';
import { StoreScreen } from '@/components/stores/store-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { OfflineHint } from '@/components/ui/notice';
import { QueryList } from '@/components/ui/query-list';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useOpenTab } from '@/hooks/use-open-tab';

import { PickLineCard } from './pick-line-card';

export function PickListScreen({ route }: StaticScreenProps<{ storeId: string }>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { storeId } = route.params;
  const query = usePickListQuery(storeId);

  return (
    <StoreScreen storeId={storeId} title={t('fulfillment.pickList.title')}>
      <QueryList
        query={query}
        getKey={(line) => line.orderLineId}
        // The key resets the entered quantity when the reserved quantity changes.
        renderItem={(line) => <PickLineCard key={line.qty} line={line} />}
        header={
          flattenPages(query.data).length > 0 && (
            <>
              <Text variant="caption">{t('fulfillment.pickList.introduction')}</Text>
              <OfflineHint />
            </>
          )
        }
        skeleton={<CardListSkeleton hasImage />}
        emptyState={
          <EmptyState
            icon="checklist"
            title={t('fulfillment.pickList.empty')}
            message={t('fulfillment.pickList.emptyHint')}
            action={{
              label: t('fulfillment.seeOrders'),
              variant: 'secondary',
              onPress: () => openTab('Orders'),
            }}
          />
        }
      />
    </StoreScreen>
  );
}
