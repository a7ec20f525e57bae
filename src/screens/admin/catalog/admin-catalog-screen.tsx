import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdminItemsQuery } from '@/api/admin-items';
import type { AdminItemResponse } from '@/api/generated';
import { createItemExportRequests } from '@/api/spreadsheets';
import { CatalogCurrencyChip } from '@/components/catalog/catalog-currency';
import { ItemImage } from '@/components/catalog/item-image';
import { ExportButton } from '@/components/documents/export-sheet';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';
import { describePriceUnit } from '@/lib/units';
import { useCurrentUser } from '@/stores/session-store';

function AdminItemCard({ item }: { item: AdminItemResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useLocaleFormat();
  return (
    <Card
      className="flex-row items-center p-3"
      onPress={() => navigation.navigate('EditItem', { itemId: item.id })}
    >
      <ItemImage url={item.thumbnailUrl} size={60} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {joinParts(item.sku, item.category)}
        </Text>
        <Text variant="amount">
          {formatMoney(item.packPrice, item.currency)}{' '}
          <Text variant="caption">/&nbsp;{describePriceUnit(t, item)}</Text>
        </Text>
      </View>
      <Icon name="chevronRight" size={18} color="muted" />
    </Card>
  );
}

export function AdminCatalogScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const [currency, setCurrency] = useState(useCurrentUser().businessUnit.currency);
  const [isArchived, setIsArchived] = useState(false);
  const filters = { q, currency, archived: isArchived };
  const itemsQuery = useAdminItemsQuery(filters);

  function clearFilters(): void {
    setQ('');
    setIsArchived(false);
  }

  function renderEmptyState(): ReactNode {
    if (filters.q) return <NoResultsState message={t('catalog.noResultsHint')} onClear={clearFilters} />;
    if (!isArchived)
      return <EmptyState title={t('catalog.empty')} message={t('itemEditor.list.emptyHint')} />;
    return (
      <EmptyState
        icon="archive"
        title={t('itemEditor.list.noArchived')}
        message={t('itemEditor.list.noArchivedHint')}
      />
    );
  }

  return (
    <Screen
      title={t('itemEditor.list.title')}
      actions={
        <ExportButton
          title={t('itemEditor.catalogName', { currency })}
          description={t('dataExport.itemsDescription')}
          requests={createItemExportRequests(currency)}
        />
      }
      toolbar={
        <>
          <DebouncedSearchField placeholder={t('catalog.searchPlaceholder')} q={q} onSearch={setQ} />
          <ChipRow>
            <CatalogCurrencyChip value={currency} onChange={setCurrency} />
            <Chip
              label={t('itemEditor.list.archived')}
              isSelected={isArchived}
              onPress={() => setIsArchived(!isArchived)}
            />
          </ChipRow>
        </>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="upload"
            label={t('itemEditor.list.import')}
            onPress={() => navigation.navigate('Imports')}
            className="grow"
          />
          <Button
            icon="plus"
            label={t('itemEditor.list.add')}
            onPress={() => navigation.navigate('NewItem', { currency })}
            className="grow"
          />
        </ButtonRow>
      }
    >
      <QueryList
        query={itemsQuery}
        getKey={(item) => item.id}
        renderItem={(item) => <AdminItemCard item={item} />}
        scrollResetKey={JSON.stringify(filters)}
        skeleton={<CardListSkeleton hasImage />}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
