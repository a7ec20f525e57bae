import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentRequest } from '@/api/documents';
import { getBinLabels } from '@/api/generated';
import { ExportActions } from '@/components/documents/export-sheet';
import { BinRangeFields } from '@/components/stock/bin-range-fields';
import { StoreScreen } from '@/components/stores/store-screen';
import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/notice';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { LABEL_SHEETS } from '@/constants/label-sheets';
import { joinParts } from '@/lib/text';
import { useLabelPreferencesStore } from '@/stores/label-preferences-store';

import { SheetPreview } from './sheet-preview';

/** Labels for a range of the store's bins, or with `itemId` for one item. */
export function BinLabelsScreen({ route }: StaticScreenProps<{ storeId: string; itemId?: string }>) {
  const { t } = useTranslation();
  const { storeId, itemId } = route.params;
  const { control, getValues } = useForm({ defaultValues: { binFrom: '', binTo: '' } });
  const sheetFormat = useLabelPreferencesStore((preferences) => preferences.sheetFormat);
  const [enteredSkipCount, setEnteredSkipCount] = useState(0);
  const maxSkipCount = LABEL_SHEETS[sheetFormat].labelCount - 1;
  const skipCount = Math.min(enteredSkipCount, maxSkipCount);

  const formatOptions = Object.values(LABEL_SHEETS).map(({ format, paper, labelCount, averyCode }) => ({
    value: format,
    label: t(`labels.papers.${paper}`, { labelCount }),
    description: joinParts(t(`labels.sizes.${format}`), `Avery ${averyCode}`),
  }));

  const requestLabels: DocumentRequest = (options) =>
    getBinLabels({
      ...options,
      path: { store_id: storeId },
      query: { ...getValues(), sheetFormat, skipCount, itemId: itemId ? [itemId] : undefined },
    });

  return (
    <StoreScreen
      storeId={storeId}
      title={t(itemId ? 'labels.printOne' : 'labels.title')}
      footer={<ExportActions requests={{ pdf: requestLabels }} />}
    >
      <ScreenScrollView>
        {itemId === undefined && (
          <View className="gap-1.5">
            <BinRangeFields control={control} />
            <Text variant="caption">{t('labels.rangeHint')}</Text>
          </View>
        )}
        <SelectField
          label={t('labels.sheetFormat')}
          hint={formatOptions.find(({ value }) => value === sheetFormat)?.description}
          options={formatOptions}
          value={sheetFormat}
          onChange={(format) => useLabelPreferencesStore.setState({ sheetFormat: format })}
        />
        <Card>
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="strong">{t('labels.skipCount')}</Text>
              <Text variant="caption">{t('labels.skipHint')}</Text>
            </View>
            <QuantityStepper
              name={t('labels.skipCount')}
              value={skipCount}
              min={0}
              max={maxSkipCount}
              onChange={setEnteredSkipCount}
              className="self-center"
            />
          </View>
          <SheetPreview sheet={LABEL_SHEETS[sheetFormat]} skipCount={skipCount} />
        </Card>
        <InlineMessage tone="muted" message={t('labels.scaleHint')} />
      </ScreenScrollView>
    </StoreScreen>
  );
}
