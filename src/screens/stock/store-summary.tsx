import { useStoreOverviewQuery } from '@/api/stock';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';

import { QuickActions } from './quick-actions';
import { ReplenishmentCard } from './replenishment-card';
import { StoreShortcuts } from './store-shortcuts';

/** The actions and notices above a store's lists. */
export function StoreSummary({ storeId }: { storeId: string }) {
  const { data: overview, isFetching } = useStoreOverviewQuery(storeId);

  if (!overview) {
    return isFetching ? (
      <Skeleton>
        <SkeletonBlock className="h-[92px] rounded-card" />
      </Skeleton>
    ) : null;
  }
  return (
    <>
      <QuickActions overview={overview} />
      <ReplenishmentCard overview={overview} />
      <StoreShortcuts overview={overview} />
    </>
  );
}
