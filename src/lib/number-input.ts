/** Conversion between numbers as users type them and as the API takes them. */
import Big from 'big.js';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema } from './form-schemas';

const PRICE_PATTERN = /^(\d{1,10}|\d{0,10}[.,]\d+)$/;
const THOUSANDS_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_PRICE_DECIMALS = 4;
const EXAMPLE_PRICE = '1250.75';

function getDecimalSeparator(locale: string): string {
  return (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** Returns the API's decimal string as the text of a price field: "27.83" is "27,83" in fr-CA. */
export function formatPriceInput(amount: string | null | undefined, locale: string): string {
  return amount?.replace('.', getDecimalSeparator(locale)) ?? '';
}

/**
 * Returns `text` as the API's decimal string, or null if it is invalid or ambiguous. The keypad follows the
 * phone's region and may lack the separator of `locale`, so the other one is accepted too, unless it could
 * be a thousands separator.
 */
export function parsePriceInput(
  text: string,
  locale: string,
  maxDecimals = MAX_PRICE_DECIMALS,
): string | null {
  if (!PRICE_PATTERN.test(text)) return null;
  if (THOUSANDS_GROUP_PATTERN.test(text) && !text.includes(getDecimalSeparator(locale))) return null;
  const amount = Big(text.replace(',', '.'));
  return amount.round(maxDecimals).eq(amount) ? amount.toFixed() : null;
}

export function createPriceSchema(
  t: TFunction,
  locale: string,
  maxDecimals = MAX_PRICE_DECIMALS,
): z.ZodType<string, string> {
  const message = t('forms.priceInvalid', { example: formatPriceInput(EXAMPLE_PRICE, locale), maxDecimals });
  return createRequiredTextSchema(t)
    .transform((text) => parsePriceInput(text, locale, maxDecimals))
    .pipe(z.string(message));
}

export function createIntegerSchema(t: TFunction, min: number, max: number): z.ZodType<number, string> {
  const message = t('forms.integerInvalid', { min, max });
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message));
}
