import type { ComponentProps } from 'react';

import { useStoreOverviewQuery } from '@/api/stock';
import { Screen } from '@/components/ui/screen';

/** A Screen whose subtitle is the store's name. */
export function StoreScreen({
  storeId,
  ...screenProps
}: ComponentProps<typeof Screen> & { storeId: string }) {
  return <Screen {...screenProps} subtitle={useStoreOverviewQuery(storeId).data?.store.name} />;
}
