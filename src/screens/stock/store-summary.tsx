import type { StoreResponse } from '@/api/generated';
import { useStoreOverviewQuery } from '@/api/stock';
import { OutboxBanner } from '@/components/stock/outbox-banner';

import { ReplenishmentCard } from './replenishment-card';
import { StoreActions } from './store-actions';
import { StoreShortcuts } from './store-shortcuts';

/** The actions and notices above a store's lists. The quick actions need no response, so they work offline. */
export function StoreSummary({ store }: { store: StoreResponse }) {
  const { data: overview } = useStoreOverviewQuery(store.id);
  return (
    <>
      <StoreActions store={store} deliveryCount={overview?.pendingDeliveryCount} />
      <OutboxBanner />
      {overview && <ReplenishmentCard overview={overview} />}
      {overview && <StoreShortcuts overview={overview} />}
    </>
  );
}
