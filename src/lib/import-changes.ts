/** The text of the field changes in an import's preview. */
import type { TFunction } from 'i18next';

import type { ImportField, ImportFieldChange, ImportRowResponse } from '@/api/generated';

import { translateUnit } from './units';

type FormatPrice = (amount: string) => string;

const HEADING_FIELDS: ImportField[] = ['sku', 'name', 'email', 'fullName'];
const MAX_INLINE_CHANGE_LENGTH = 40;

function isRedundantChange(
  row: ImportRowResponse,
  { field, oldValue, newValue }: ImportFieldChange,
): boolean {
  // The pack price of an item that is sold singly is its unit price.
  if (field === 'packPrice')
    return row.changes.some(
      (other) => other.field === 'unitPrice' && other.oldValue === oldValue && other.newValue === newValue,
    );
  if (oldValue !== null) return false;
  return HEADING_FIELDS.includes(field) || (field === 'description' && newValue === row.name);
}

/** Omits the changes that repeat the row's heading or another change. */
export function listDisplayedChanges(row: ImportRowResponse): ImportFieldChange[] {
  return row.changes.filter((change) => !isRedundantChange(row, change));
}

/** A long change does not fit beside its label. */
export function isLongChange({ oldValue, newValue }: ImportFieldChange): boolean {
  return (oldValue ?? '').length + newValue.length > MAX_INLINE_CHANGE_LENGTH;
}

function findLabel(labels: Record<string, string>, value: string): string {
  return labels[value] ?? value;
}

function formatValue(t: TFunction, formatPrice: FormatPrice, field: ImportField, value: string): string {
  switch (field) {
    case 'unitPrice':
    case 'packPrice':
    case 'unitCost':
      return formatPrice(value);
    case 'unitOfMeasure':
      return translateUnit(t, value);
    case 'role':
      return findLabel(t('common.roles', { returnObjects: true }), value);
    case 'archived':
    case 'language':
      return findLabel(t('imports.values', { returnObjects: true }), value);
    default:
      return value;
  }
}

/** Returns "$8.75 → $9.10", or the new value alone when the field was empty. */
export function describeChange(
  t: TFunction,
  formatPrice: FormatPrice,
  { field, oldValue, newValue }: ImportFieldChange,
): string {
  const values = oldValue ? [oldValue, newValue] : [newValue];
  return values.map((value) => formatValue(t, formatPrice, field, value)).join(' → ');
}
