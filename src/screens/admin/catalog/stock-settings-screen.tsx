import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdminItemQuery, useSaveStockSettingsMutation, useStockSettingsQuery } from '@/api/admin-items';
import type { AdminItemResponse, StoreStockSettings } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Card, Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { FormIntegerField, FormPriceField } from '@/components/ui/form-number-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { SectionTitle } from '@/components/ui/section-title';
import { FormSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { MAX_BIN_LENGTH } from '@/constants/limits';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { formatPriceInput } from '@/lib/number-input';
import { createStockSettingsFormValues, createStockSettingsSchema } from '@/lib/stock-settings-form';

import { FieldPair } from './field-pair';

interface StockSettingsProps {
  item: AdminItemResponse;
  settings: StoreStockSettings;
}

function ItemStockCard({ item, settings: { level, canSetOpeningStock } }: StockSettingsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useLocaleFormat();
  return (
    <Card>
      <ItemHeading name={item.name} thumbnailUrl={item.thumbnailUrl} caption={item.sku} />
      {level && !canSetOpeningStock && (
        <>
          <Divider />
          <DetailRow label={t('itemEditor.stock.onHand')} value={formatNumber(level.onHand)} />
          <DetailRow
            label={t('itemEditor.stock.unitCost')}
            value={formatMoney(level.unitCost, item.currency)}
          />
          <Text variant="caption">{t('itemEditor.stock.countHint')}</Text>
        </>
      )}
    </Card>
  );
}

function StockSettingsForm({ item, settings }: StockSettingsProps) {
  const { t } = useTranslation();
  const { locale } = useLocaleFormat();
  const { store, level } = settings;
  // Fixed at mount, so that a refetch never hides a field whose typed value would still be sent.
  const [hasOpeningFields] = useState(settings.canSetOpeningStock);
  const saveMutation = useSaveStockSettingsMutation(item.id, store.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createStockSettingsSchema(t, locale)),
    defaultValues: createStockSettingsFormValues(item, level),
  });

  return (
    <FormScreen
      title={store.name}
      subtitle={store.site.name}
      isDirty={formState.isDirty}
      mutation={saveMutation}
      onSubmit={handleSubmit((body) => saveMutation.mutate(body))}
    >
      <ItemStockCard item={item} settings={settings} />
      <FormTextField
        control={control}
        name="bin"
        label={t('itemEditor.stock.bin')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_BIN_LENGTH}
      />
      {hasOpeningFields && (
        <>
          <SectionTitle title={t('itemEditor.stock.opening')} />
          <FieldPair>
            <FormIntegerField
              control={control}
              name="openingQty"
              label={t('itemEditor.stock.openingQty')}
              placeholder="0"
            />
            <FormPriceField
              control={control}
              name="unitCost"
              label={t('itemEditor.stock.unitCost')}
              placeholder={formatPriceInput(level?.unitCost ?? item.unitPrice, locale)}
              currency={item.currency}
            />
          </FieldPair>
          <Text variant="caption">{t('itemEditor.stock.openingHint')}</Text>
        </>
      )}
      <SectionTitle title={t('itemEditor.stock.replenishment')} />
      <FieldPair>
        <FormIntegerField control={control} name="min" label={t('item.min')} selectTextOnFocus />
        <FormIntegerField control={control} name="max" label={t('item.max')} selectTextOnFocus />
      </FieldPair>
      <FieldPair>
        <FormIntegerField
          control={control}
          name="reorderPoint"
          label={t('item.reorderPoint')}
          selectTextOnFocus
        />
        <FormIntegerField
          control={control}
          name="leadTimeDays"
          label={t('item.leadTime')}
          unit={t('itemEditor.days')}
          selectTextOnFocus
        />
      </FieldPair>
      <Text variant="caption">{t('itemEditor.stock.replenishmentHint')}</Text>
    </FormScreen>
  );
}

export function StockSettingsScreen({ route }: StaticScreenProps<{ itemId: string; storeId: string }>) {
  const { t } = useTranslation();
  const { itemId, storeId } = route.params;
  const itemQuery = useAdminItemQuery(itemId);
  const settingsQuery = useStockSettingsQuery(itemId, storeId);

  if (!itemQuery.data || !settingsQuery.data)
    return (
      <PlaceholderScreen
        title={t('itemEditor.stock.title')}
        query={itemQuery.data ? settingsQuery : itemQuery}
        skeleton={<FormSkeleton />}
      />
    );
  return <StockSettingsForm item={itemQuery.data} settings={settingsQuery.data} />;
}
