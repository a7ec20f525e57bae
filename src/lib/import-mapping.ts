/** Rules for the assignment of a file's columns to import fields. */
import type { ImportField, ImportFieldOption, ImportResponse } from '@/api/generated';

export type ColumnMapping = ImportResponse['mapping'];
type ImportFormat = Pick<ImportResponse, 'kind' | 'fields'>;

/** The field that can replace each required field. */
const SUBSTITUTE_FIELDS: Partial<Record<ImportField, ImportField>> = {
  name: 'description',
  unitPrice: 'packPrice',
  fullName: 'lastName',
};

function isMapped(mapping: ColumnMapping, field: ImportField | undefined): boolean {
  return field !== undefined && mapping[field] !== undefined;
}

export function findColumnField(
  { fields }: ImportFormat,
  mapping: ColumnMapping,
  columnIndex: number,
): ImportFieldOption | undefined {
  return fields.find(({ field }) => mapping[field] === columnIndex);
}

/** Gives the column to `field` alone, which leaves its previous column. A null `field` ignores the column. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(field ? [...otherEntries, [field, columnIndex]] : otherEntries);
}

export function findMissingKeyField(
  { fields }: ImportFormat,
  mapping: ColumnMapping,
): ImportFieldOption | undefined {
  return fields.find(({ field, isKey }) => isKey && !isMapped(mapping, field));
}

/** Lists the unmapped fields without which a row can update a record but not create one. */
export function listMissingCreationFields(
  { fields }: ImportFormat,
  mapping: ColumnMapping,
): ImportFieldOption[] {
  return fields.filter(
    ({ field, isRequiredForNew }) =>
      isRequiredForNew && !isMapped(mapping, field) && !isMapped(mapping, SUBSTITUTE_FIELDS[field]),
  );
}

export function isStoreRequired({ kind, fields }: ImportFormat, mapping: ColumnMapping): boolean {
  if (kind === 'stock') return !isMapped(mapping, 'store');
  return fields.some(({ field, requiresStore }) => requiresStore && isMapped(mapping, field));
}

/** Without a name column, the server names each new item after its description. */
export function isDescriptionUsedAsName(mapping: ColumnMapping): boolean {
  return isMapped(mapping, 'description') && !isMapped(mapping, 'name');
}
