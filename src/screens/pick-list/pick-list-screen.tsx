import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickListQuery } from '@/api/fulfillment';
import type { PickListLine } from '@/api/generated';
import { flattenPages } from '@/api/paged-query';
import { useViewOrdersAction } from '@/components/orders/use-view-orders-action';
import { StoreScreen } from '@/components/stores/store-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { OfflineHint } from '@/components/ui/notice';
import { QueryList } from '@/components/ui/query-list';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';

import { PickLineCard } from './pick-line-card';

/** It includes the reserved quantity, so that a change to that resets the entered quantity. */
function getQtyKey({ orderLineId, qty }: PickListLine): string {
  return `${orderLineId}:${qty}`;
}

export function PickListScreen({ route }: StaticScreenProps<{ storeId: string }>) {
  const { t } = useTranslation();
  const viewOrdersAction = useViewOrdersAction();
  const { storeId } = route.params;
  const query = usePickListQuery(storeId);
  // The list unmounts the rows that scroll out of view, so the screen holds their quantities.
  const [qtyByKey, setQtyByKey] = useState<Record<string, number>>({});

  return (
    <StoreScreen storeId={storeId} title={t('fulfillment.pickList.title')}>
      <QueryList
        query={query}
        getKey={(line) => line.orderLineId}
        renderItem={(line) => (
          <PickLineCard
            line={line}
            qty={qtyByKey[getQtyKey(line)] ?? line.qty}
            onChangeQty={(qty) => setQtyByKey((quantities) => ({ ...quantities, [getQtyKey(line)]: qty }))}
          />
        )}
        extraData={qtyByKey}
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
            action={viewOrdersAction}
          />
        }
      />
    </StoreScreen>
  );
}
