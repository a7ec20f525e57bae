/** The rules by which items become cart lines. */
import { randomUUID } from 'expo-crypto';

import type { LineSource, OrderLineRequest, SourcedItem, SourceOption, StoreSummary } from '@/api/generated';
import { MAX_QTY } from '@/constants/limits';

export interface CartLine {
  id: string;
  itemId: string;
  description: string;
  thumbnailUrl: string | null;
  unitOfMeasure: string;
  source: LineSource;
  sourceStore: StoreSummary | null;
  /** The last known available stock at `sourceStore`. */
  availableQty: number | null;
  /** Whether the user chose the source, in which case a quantity change keeps it. */
  isSourcePinned: boolean;
  /** Counts packs of `packSize` units. */
  qty: number;
  packSize: number;
  poUnitPrice: string;
}

export function countUnits(line: CartLine): number {
  return line.qty * line.packSize;
}

export function countPacks(unitQty: number, packSize: number): number {
  return Math.min(Math.ceil(unitQty / packSize), MAX_QTY);
}

export function canSupplyQty(source: SourceOption, unitQty: number): boolean {
  return !source.stock || source.stock.availableQty >= unitQty;
}

/** The server lists sources in order of preference, with the catalog among them. */
export function findDefaultSource(item: SourcedItem, unitQty: number): SourceOption {
  const source = item.sources.find((candidate) => canSupplyQty(candidate, unitQty));
  if (!source) throw new Error(`itemId=${item.id} has no catalog source`);
  return source;
}

export function createCartLine(item: SourcedItem, unitQty: number, pinnedSource?: SourceOption): CartLine {
  const { source, stock, packSize, poUnitPrice } = pinnedSource ?? findDefaultSource(item, unitQty);
  return {
    id: randomUUID(),
    itemId: item.id,
    description: item.name,
    thumbnailUrl: item.thumbnailUrl,
    unitOfMeasure: item.unitOfMeasure,
    source,
    sourceStore: stock?.store ?? null,
    availableQty: stock?.availableQty ?? null,
    isSourcePinned: pinnedSource !== undefined,
    qty: countPacks(unitQty, packSize),
    packSize,
    poUnitPrice,
  };
}

/** Returns the line for `unitQty` units. The source is picked again unless `currentLine` pins it. */
export function resizeCartLine(
  item: SourcedItem,
  currentLine: CartLine | undefined,
  unitQty: number,
): CartLine {
  if (!currentLine?.isSourcePinned) return createCartLine(item, unitQty);
  return { ...currentLine, qty: countPacks(unitQty, currentLine.packSize) };
}

export function exceedsAvailableStock(line: CartLine): boolean {
  return line.availableQty !== null && line.qty > line.availableQty;
}

export function createLineRequest({
  source,
  itemId,
  sourceStore,
  qty,
  poUnitPrice,
}: CartLine): OrderLineRequest {
  return { source, itemId, sourceStoreId: sourceStore?.id, qty, poUnitPrice };
}
