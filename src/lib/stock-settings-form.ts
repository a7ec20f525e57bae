/** The values of an item's settings at one store, their rules, and their conversion to a request. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AdminItemResponse, StockLevelResponse, StockSettingsRequest } from '@/api/generated';

import { allowBlank } from './form-schemas';
import { MAX_LEAD_TIME_DAYS } from './item-form';
import { createIntegerSchema, createPriceSchema } from './number-input';

const MAX_STOCK_QTY = 9_999_999;

export type StockSettingsFormValues = Record<keyof StockSettingsRequest, string>;

export function createStockSettingsFormValues(
  item: Pick<AdminItemResponse, 'leadTimeDays'>,
  level: StockLevelResponse | null,
): StockSettingsFormValues {
  return {
    bin: level?.bin ?? '',
    min: String(level?.min ?? 0),
    max: String(level?.max ?? 0),
    reorderPoint: String(level?.reorderPoint ?? 0),
    leadTimeDays: String(level?.leadTimeDays ?? item.leadTimeDays ?? 0),
    openingQty: '',
    unitCost: '',
  };
}

/** A max of 0 turns replenishment off and sets no limit. */
function isWithinMax(qty: number, max: number): boolean {
  return max === 0 || qty <= max;
}

export function createStockSettingsSchema(
  t: TFunction,
  locale: string,
): z.ZodType<StockSettingsRequest, StockSettingsFormValues> {
  const qty = createIntegerSchema(t, 0, MAX_STOCK_QTY);
  const error = t('itemEditor.stock.aboveMax');

  return z
    .object({
      bin: z.string().trim(),
      min: qty,
      max: qty,
      reorderPoint: qty,
      leadTimeDays: createIntegerSchema(t, 0, MAX_LEAD_TIME_DAYS),
      openingQty: allowBlank(qty),
      unitCost: allowBlank(createPriceSchema(t, locale)),
    })
    .refine(({ min, max }) => isWithinMax(min, max), { path: ['min'], error })
    .refine(({ reorderPoint, max }) => isWithinMax(reorderPoint, max), { path: ['reorderPoint'], error });
}
