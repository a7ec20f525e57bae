import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreMovementsQuery, useStoreOverviewQuery } from '@/api/stock';
import { MovementCard } from '@/components/stock/movement-card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { useIsApprover } from '@/stores/session-store';

interface MovementListProps {
  storeId: string;
  /** Limits the history to one item. */
  itemId?: string;
  header: ReactNode;
}

export function MovementList({ storeId, itemId, header }: MovementListProps) {
  const { t } = useTranslation();
  const isApprover = useIsApprover();
  const [flagged, setFlagged] = useState(false);
  const query = useStoreMovementsQuery(storeId, { itemId, flagged });
  const businessUnitId = useStoreOverviewQuery(storeId).data?.store.site.businessUnitId;

  return (
    <QueryList
      query={query}
      getKey={(movement) => movement.id}
      renderItem={(movement) => (
        <MovementCard movement={movement} businessUnitId={businessUnitId} showsItemName={!itemId} />
      )}
      extraData={businessUnitId}
      header={
        <>
          {header}
          {isApprover && !itemId && (
            <ChipRow>
              <Chip
                label={t('stock.flags.filter')}
                isSelected={flagged}
                onPress={() => setFlagged(!flagged)}
              />
            </ChipRow>
          )}
        </>
      }
      skeleton={<CardListSkeleton hasIconTile />}
      emptyState={
        flagged ? (
          <NoResultsState message={t('stock.flags.none')} onClear={() => setFlagged(false)} />
        ) : (
          <EmptyState
            isCompact
            icon="history"
            title={t('stock.empty.history')}
            message={t('stock.empty.historyHint')}
          />
        )
      }
    />
  );
}
