import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StockCountDetails, StoreResponse } from '@/api/generated';
import { flattenPages, loadNextPage, type PagedQuery } from '@/api/paged-query';
import { useOpenCountsQuery } from '@/api/stock-counts';
import { useSubmitEntryMutation } from '@/api/stock-outbox';
import { BinRangeFields } from '@/components/stock/bin-range-fields';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { LinkButton } from '@/components/ui/link-button';
import { MenuRow } from '@/components/ui/menu-row';
import { ErrorNotice } from '@/components/ui/notice';
import { QueryPlaceholder, StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { GroupTitle } from '@/components/ui/section-title';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { type BinRange, describeBinRange } from '@/lib/stock-level-text';
import { joinParts } from '@/lib/text';
import { NoStoreScreen } from '@/screens/stock/no-store-screen';
import { useSelectedStore } from '@/stores/selected-store';
import { getServerTimestamp } from '@/stores/server-clock';
import { useOutboxEntries } from '@/stores/stock-outbox-store';

import { CountSheets, useCountSheets } from './count-sheets';

/** The store's open counts, including those whose start is still in the outbox. */
function OpenCounts({ storeId, query }: { storeId: string; query: PagedQuery<StockCountDetails> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useLocaleFormat();
  const sentCounts = flattenPages(query.data).map((count) => ({
    ...count,
    description: joinParts(count.user.fullName, formatDayAndTime(count.createdAt)),
  }));
  const unsentCounts = useOutboxEntries()
    .filter((entry) => entry.kind === 'countStart')
    .filter((entry) => entry.store.id === storeId && !sentCounts.some(({ id }) => id === entry.id))
    .map((entry) => ({ ...entry, description: t('stock.outbox.notSent') }));
  const counts = [...unsentCounts, ...sentCounts];

  if (counts.length === 0) {
    const skeleton = <CardListSkeleton cardCount={1} hasIconTile />;
    return query.data ? null : <QueryPlaceholder query={query} skeleton={skeleton} isCompact />;
  }
  return (
    <>
      <GroupTitle title={t('stock.count.inProgress')} />
      <RowGroup>
        {counts.map((count) => (
          <MenuRow
            key={count.id}
            icon="count"
            tint="orange"
            label={describeBinRange(t, count)}
            description={count.description}
            onPress={() => navigation.navigate('StockCount', { countId: count.id })}
          />
        ))}
      </RowGroup>
      {query.hasNextPage && <LinkButton label={t('common.seeAll')} onPress={() => loadNextPage(query)} />}
    </>
  );
}

function StoreCountsScreen({ store }: { store: StoreResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheets = useCountSheets();
  const openCountsQuery = useOpenCountsQuery(store.id);
  const startMutation = useSubmitEntryMutation();
  const { control, handleSubmit, reset } = useForm<BinRange>({ defaultValues: { binFrom: '', binTo: '' } });

  function startCount({ binFrom, binTo }: BinRange): void {
    const id = randomUUID();
    startMutation.mutate(
      {
        kind: 'countStart',
        id,
        occurredAt: getServerTimestamp(),
        store,
        binFrom: binFrom.trim(),
        binTo: binTo.trim(),
      },
      {
        onSuccess: () => {
          reset();
          navigation.navigate('StockCount', { countId: id });
        },
      },
    );
  }

  const footer = (
    <>
      <ErrorNotice error={startMutation.error} />
      <Button
        label={t('stock.count.start')}
        isPending={startMutation.isPending}
        onPress={handleSubmit(startCount)}
      />
    </>
  );

  return (
    <Screen title={t('stock.count.title')} subtitle={store.name} footer={footer}>
      <ScreenScrollView onRefresh={openCountsQuery.refetch}>
        <StaleDataBanner query={openCountsQuery} />
        <RowGroup>
          <MenuRow
            icon="scan"
            tint="blue"
            label={t('stock.count.spot')}
            description={t('stock.count.spotHint')}
            onPress={sheets.scanner.open}
          />
        </RowGroup>
        <GroupTitle title={t('stock.count.new')} />
        <Card>
          <BinRangeFields control={control} />
          <Text variant="caption">{t('stock.count.newHint')}</Text>
        </Card>
        <OpenCounts storeId={store.id} query={openCountsQuery} />
      </ScreenScrollView>
      <CountSheets sheets={sheets} store={store} countId={null} />
    </Screen>
  );
}

export function CountsScreen() {
  const store = useSelectedStore();
  return store ? <StoreCountsScreen store={store} /> : <NoStoreScreen />;
}
