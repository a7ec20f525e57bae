import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdminItemQuery } from '@/api/admin-items';
import type { AdminItemResponse } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Card, Divider, RowGroup } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { MenuRow } from '@/components/ui/menu-row';
import { Notice } from '@/components/ui/notice';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { FormSkeleton } from '@/components/ui/skeleton';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';
import { describePriceUnit } from '@/lib/units';
import { useCurrentUser } from '@/stores/session-store';

import { ArchiveButton, ArchivedNotice } from './archive-controls';
import { ItemForm } from './item-form';

function StoresLink({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <MenuRow
        icon="stock"
        tint="green"
        label={t('itemEditor.stock.title')}
        description={t('itemEditor.stock.description')}
        onPress={() => navigation.navigate('ItemStores', { itemId })}
      />
    </RowGroup>
  );
}

/** An item owned by a business unit outside the administrator's scope. */
function ReadOnlyItem({ item }: { item: AdminItemResponse }) {
  const { t } = useTranslation();
  const price = useLocaleFormat().formatMoney(item.packPrice, item.currency);
  return (
    <Screen title={t('item.title')}>
      <ScreenScrollView>
        <Notice tone="muted" icon="lock" message={t('itemEditor.readOnly')} />
        {item.archived && <Notice tone="warning" icon="archive" message={t('item.archived')} />}
        <Card>
          <ItemHeading name={item.name} thumbnailUrl={item.thumbnailUrl} caption={item.sku} />
          <Divider />
          <DetailRow label={t('catalog.category')} value={item.category} />
          <DetailRow label={t('catalog.itemType')} value={item.itemType} />
          <DetailRow label={t('item.catalogPrice')} value={`${price} / ${describePriceUnit(t, item)}`} />
          <DetailRow label={t('item.supplier')} value={joinParts(item.supplier?.name, item.supplierPartNo)} />
          <DetailRow
            label={t('item.manufacturer')}
            value={joinParts(item.manufacturer, item.manufacturerPartNo)}
          />
          <DetailRow label={t('item.barcode')} value={item.barcode} />
        </Card>
        <StoresLink itemId={item.id} />
      </ScreenScrollView>
    </Screen>
  );
}

export function NewItemScreen({ route }: StaticScreenProps<{ currency?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { businessUnit } = useCurrentUser();
  return (
    <ItemForm
      title={t('itemEditor.newTitle')}
      item={{ currency: route.params?.currency ?? businessUnit.currency }}
      savedMessage={t('itemEditor.created')}
      onSaved={(item) => navigation.dispatch(StackActions.replace('ItemStores', { itemId: item.id }))}
    />
  );
}

export function EditItemScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const { t } = useTranslation();
  const itemQuery = useAdminItemQuery(route.params.itemId);

  const item = itemQuery.data;
  if (!item)
    return (
      <PlaceholderScreen title={t('itemEditor.editTitle')} query={itemQuery} skeleton={<FormSkeleton />} />
    );
  if (!item.canEdit) return <ReadOnlyItem item={item} />;
  return (
    <ItemForm title={t('itemEditor.editTitle')} item={item} actions={<ArchiveButton item={item} />}>
      <ArchivedNotice item={item} />
      <StoresLink itemId={item.id} />
    </ItemForm>
  );
}
