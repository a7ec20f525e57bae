import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReplenishmentReviewQuery, useSubmitReplenishmentMutation } from '@/api/replenishment';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { CardListSkeleton } from '@/components/ui/skeleton';

import { DueStoreList } from './due-store-list';
import { ReplenishmentConfirmation } from './replenishment-confirmation';
import { ReplenishmentForm } from './replenishment-form';

function StoreReplenishment({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const query = useReplenishmentReviewQuery(storeId);
  const mutation = useSubmitReplenishmentMutation(storeId);

  if (mutation.isSuccess) {
    return (
      <ReplenishmentConfirmation
        storeId={storeId}
        lines={mutation.variables.lines}
        order={mutation.data.order}
      />
    );
  }
  if (!query.data) {
    return (
      <PlaceholderScreen
        title={t('replenishment.title')}
        query={query}
        skeleton={<CardListSkeleton hasImage />}
      />
    );
  }
  return <ReplenishmentForm storeId={storeId} review={query.data} query={query} mutation={mutation} />;
}

/** The review of one store, or without `storeId` the list of stores that have items due. */
export function ReplenishmentScreen({ route }: StaticScreenProps<{ storeId?: string } | undefined>) {
  const storeId = route.params?.storeId;
  return storeId ? <StoreReplenishment key={storeId} storeId={storeId} /> : <DueStoreList />;
}
