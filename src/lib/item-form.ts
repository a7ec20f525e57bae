/** The item editor's values, their rules, and their conversion to a request. */
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { AdminItemResponse, ItemCreateRequest, SupplierSummary } from '@/api/generated';

import { allowBlank, createRequiredTextSchema } from './form-schemas';
import { createIntegerSchema, createPriceSchema, formatPriceInput } from './number-input';
import type { PickedFile } from './picked-file';
import { translateUnit } from './units';

export const MAX_PART_NUMBER_LENGTH = 100;
export const MAX_ITEM_TEXT_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_LEAD_TIME_DAYS = 999;
const MAX_PACK_SIZE = 100_000;
const DEFAULT_UNIT = 'each';

export type PhotoChange = PickedFile | 'removed' | 'unchanged';

export interface ItemChanges {
  fields: Omit<ItemCreateRequest, 'currency' | 'imageUrl'>;
  /** Applies only to a new item. */
  currency: string;
  photo: PhotoChange;
}

export interface ItemFormValues {
  photo: PhotoChange;
  name: string;
  sku: string;
  category: string;
  itemType: string;
  description: string;
  currency: string;
  unitOfMeasure: string;
  packSize: string;
  /** The price of one pack, which is the unit price when packSize is 1. */
  price: string;
  supplier: SupplierSummary | null;
  supplierPartNo: string;
  leadTimeDays: string;
  manufacturer: string;
  manufacturerPartNo: string;
  barcode: string;
}

export type ItemFormControl = Control<ItemFormValues, unknown, ItemChanges>;

function listTranslatedUnits(t: TFunction): string[] {
  return Object.keys(t('common.units', { returnObjects: true }));
}

export function listUnitLabels(t: TFunction): string[] {
  return [...new Set(listTranslatedUnits(t).map((unit) => translateUnit(t, unit)))];
}

/** Reverses translateUnit. `storedUnit` takes precedence among units that share a label. */
function parseUnitLabel(t: TFunction, label: string, storedUnit = DEFAULT_UNIT): string {
  return [storedUnit, ...listTranslatedUnits(t)].find((unit) => translateUnit(t, unit) === label) ?? label;
}

export function createItemFormValues(
  t: TFunction,
  locale: string,
  item: Partial<AdminItemResponse> & { currency: string },
): ItemFormValues {
  return {
    photo: 'unchanged',
    name: item.name ?? '',
    sku: item.sku ?? '',
    category: item.category ?? '',
    itemType: item.itemType ?? '',
    description: item.description ?? '',
    currency: item.currency,
    unitOfMeasure: translateUnit(t, item.unitOfMeasure ?? DEFAULT_UNIT),
    packSize: String(item.packSize ?? 1),
    price: formatPriceInput(item.packPrice, locale),
    supplier: item.supplier ?? null,
    supplierPartNo: item.supplierPartNo ?? '',
    leadTimeDays: String(item.leadTimeDays ?? ''),
    manufacturer: item.manufacturer ?? '',
    manufacturerPartNo: item.manufacturerPartNo ?? '',
    barcode: item.barcode ?? '',
  };
}

export function createItemSchema(
  t: TFunction,
  locale: string,
  storedUnit?: string,
): z.ZodType<ItemChanges, ItemFormValues> {
  const requiredText = createRequiredTextSchema(t);
  const optionalText = allowBlank(z.string());

  return z
    .object({
      photo: z.custom<PhotoChange>(),
      name: requiredText,
      sku: requiredText,
      category: requiredText,
      itemType: requiredText,
      description: z.string().trim(),
      currency: z.string(),
      unitOfMeasure: requiredText.transform((label) => parseUnitLabel(t, label, storedUnit)),
      packSize: createIntegerSchema(t, 1, MAX_PACK_SIZE),
      price: createPriceSchema(t, locale),
      supplier: z.object({ id: z.string(), name: z.string() }).nullable(),
      supplierPartNo: optionalText,
      leadTimeDays: allowBlank(createIntegerSchema(t, 0, MAX_LEAD_TIME_DAYS)),
      manufacturer: optionalText,
      manufacturerPartNo: optionalText,
      barcode: optionalText,
    })
    .transform(({ photo, currency, price, supplier, ...fields }) => ({
      photo,
      currency,
      fields: {
        ...fields,
        ...(fields.packSize > 1 ? { packPrice: price } : { unitPrice: price }),
        supplierId: supplier?.id ?? null,
      },
    }));
}
