/** The groups of fields in the item editor. */
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useItemFacetsQuery } from '@/api/items';
import { CatalogCurrencyField } from '@/components/catalog/catalog-currency';
import { FormIntegerField, FormPriceField } from '@/components/ui/form-number-fields';
import { FormTextField } from '@/components/ui/form-text-field';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import {
  type ItemFormControl,
  listUnitLabels,
  MAX_DESCRIPTION_LENGTH,
  MAX_ITEM_TEXT_LENGTH,
  MAX_PART_NUMBER_LENGTH,
} from '@/lib/item-form';

import { SuggestionField } from './suggestion-field';
import { SupplierField } from './supplier-field';

const PART_NUMBER_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  returnKeyType: 'done',
  maxLength: MAX_PART_NUMBER_LENGTH,
} as const;

const NAME_PROPS = { returnKeyType: 'done', maxLength: MAX_ITEM_TEXT_LENGTH } as const;

interface FieldGroupProps {
  control: ItemFormControl;
}

function OptionalSectionTitle({ title }: { title: string }) {
  const { t } = useTranslation();
  return <SectionTitle title={title} accessory={<Text variant="caption">{t('itemEditor.optional')}</Text>} />;
}

export function IdentityFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  const { data: facets } = useItemFacetsQuery();
  return (
    <>
      <FormTextField {...NAME_PROPS} control={control} name="name" label={t('itemEditor.fields.name')} />
      <FormTextField {...PART_NUMBER_PROPS} control={control} name="sku" label={t('itemEditor.fields.sku')} />
      <SuggestionField
        control={control}
        name="category"
        label={t('catalog.category')}
        suggestions={facets?.categories}
      />
      <SuggestionField
        control={control}
        name="itemType"
        label={t('catalog.itemType')}
        suggestions={facets?.itemTypes}
      />
    </>
  );
}

export function PriceFields({
  control,
  canChangeCurrency,
}: FieldGroupProps & { canChangeCurrency: boolean }) {
  const { t } = useTranslation();
  const { field: currencyField } = useController({ control, name: 'currency' });
  const { field: supplierField } = useController({ control, name: 'supplier' });
  const isPack = Number(useWatch({ control, name: 'packSize' })) > 1;

  function changeCurrency(currency: string): void {
    if (currency === currencyField.value) return;
    currencyField.onChange(currency);
    // A supplier belongs to one currency.
    supplierField.onChange(null);
  }

  return (
    <>
      <SectionTitle title={t('itemEditor.sections.price')} />
      {canChangeCurrency && <CatalogCurrencyField value={currencyField.value} onChange={changeCurrency} />}
      <FormIntegerField
        control={control}
        name="packSize"
        label={t('itemEditor.fields.packSize')}
        hint={t('itemEditor.fields.packSizeHint')}
        selectTextOnFocus
      />
      <FormPriceField
        control={control}
        name="price"
        label={t(isPack ? 'itemEditor.fields.packPrice' : 'itemEditor.fields.unitPrice')}
        currency={currencyField.value}
      />
      <SuggestionField
        control={control}
        name="unitOfMeasure"
        label={t('item.unitOfMeasure')}
        suggestions={listUnitLabels(t)}
      />
    </>
  );
}

export function SupplierFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  return (
    <>
      <OptionalSectionTitle title={t('itemEditor.sections.purchasing')} />
      <SupplierField control={control} />
      <FormTextField
        {...PART_NUMBER_PROPS}
        control={control}
        name="supplierPartNo"
        label={t('itemEditor.fields.supplierPartNo')}
      />
      <FormIntegerField
        control={control}
        name="leadTimeDays"
        label={t('item.leadTime')}
        unit={t('itemEditor.days')}
      />
    </>
  );
}

export function DetailFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  return (
    <>
      <OptionalSectionTitle title={t('itemEditor.sections.details')} />
      <FormTextField {...NAME_PROPS} control={control} name="manufacturer" label={t('item.manufacturer')} />
      <FormTextField
        {...PART_NUMBER_PROPS}
        control={control}
        name="manufacturerPartNo"
        label={t('itemEditor.fields.manufacturerPartNo')}
      />
      <FormTextField {...PART_NUMBER_PROPS} control={control} name="barcode" label={t('item.barcode')} />
      <FormTextField
        control={control}
        name="description"
        label={t('itemEditor.fields.description')}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
}
