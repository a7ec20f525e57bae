import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReplenishmentStoresQuery } from '@/api/replenishment';
import { Card } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { joinParts } from '@/lib/text';

import { NothingDueState } from './nothing-due-state';

export function DueStoreList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReplenishmentStoresQuery();

  return (
    <Screen title={t('replenishment.title')} subtitle={t('stock.chooseStore')}>
      <QueryList
        query={query}
        getKey={({ store }) => store.id}
        renderItem={({ store, itemCount }) => (
          <Card className="py-1.5">
            <MenuRow
              icon={store.kind === 'van' ? 'truck' : 'store'}
              tint="blue"
              label={store.name}
              description={joinParts(t('replenishment.dueCount', { count: itemCount }), store.site.name)}
              onPress={() => navigation.dispatch(StackActions.push('Replenishment', { storeId: store.id }))}
            />
          </Card>
        )}
        skeleton={<CardListSkeleton cardCount={3} hasIconTile />}
        emptyState={<NothingDueState />}
      />
    </Screen>
  );
}
