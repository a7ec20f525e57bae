/** The text of the field changes in an import's preview. */
import type { TFunction } from 'i18next';

import type { ImportField, ImportFieldChange, ImportRowResponse } from '@/api/generated';

import { formatPriceInput } from './number-input';
import { translateUnit } from './units';

const HEADING_FIELDS: ImportField[] = ['sku', 'name', 'email', 'fullName'];

/** Omits the initial values that the row's heading already shows. */
export function listDisplayedChanges({ changes }: ImportRowResponse): ImportFieldChange[] {
  return changes.filter(({ field, oldValue }) => oldValue !== null || !HEADING_FIELDS.includes(field));
}

function findLabel(labels: Record<string, string>, value: string): string {
  return labels[value] ?? value;
}

function formatValue(t: TFunction, locale: string, field: ImportField, value: string): string {
  switch (field) {
    case 'unitPrice':
    case 'packPrice':
    case 'unitCost':
      return formatPriceInput(value, locale);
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

/** Returns "8.75 → 9.10", or the new value alone when the field was empty. */
export function describeChange(
  t: TFunction,
  locale: string,
  { field, oldValue, newValue }: ImportFieldChange,
): string {
  const values = oldValue ? [oldValue, newValue] : [newValue];
  return values.map((value) => formatValue(t, locale, field, value)).join(' → ');
}
