import type { TFunction } from 'i18next';

interface Packaging {
  unitOfMeasure: string;
  packSize: number;
}

/** Translates the common units of measure. Any other is shown as the administrator entered it. */
export function translateUnit(t: TFunction, unitOfMeasure: string): string {
  const labels = new Map(Object.entries(t('common.units', { returnObjects: true })));
  return labels.get(unitOfMeasure.toLowerCase()) ?? unitOfMeasure;
}

/** Names what one price buys: "each" or "pack of 12". */
export function describePriceUnit(t: TFunction, { unitOfMeasure, packSize }: Packaging): string {
  return packSize > 1 ? t('common.packOf', { packSize }) : translateUnit(t, unitOfMeasure);
}

/** Returns "2 packs of 12", or undefined for a line that counts single units. */
export function describePacks(
  t: TFunction,
  { qty, packSize }: { qty: number; packSize: number },
): string | undefined {
  return packSize > 1 ? t('common.packCount', { count: qty, packSize }) : undefined;
}
