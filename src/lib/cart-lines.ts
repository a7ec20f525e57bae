/** The rules by which items become cart lines. */
import { randomUUID } from 'expo-crypto';

import type {
  LineChange,
  LineSource,
  OrderLineRequest,
  PricedLine,
  ReorderLine,
  SourcedItem,
  SourceOption,
  StoreSummary,
} from '@/api/generated';
import { MAX_QTY } from '@/constants/limits';

export interface CartLine {
  id: string;
  /** Null for a supplier line that matches no catalog item. */
  itemId: string | null;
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
  /** The quote that a supplier line orders, or whose price an inventory or catalog line replaces. */
  punchoutLineId: string | null;
  /** Set on supplier lines only. */
  quote: { supplierName: string; quotedAt: string } | null;
  /** How a reordered line differs from the original. */
  reorder: { changes: LineChange[]; previousUnitPrice: string } | null;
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
    punchoutLineId: null,
    quote: null,
    reorder: null,
  };
}

/** Converts a line of a punchout review or a reorder, keeping the source that the server priced. */
export function convertPricedLine(line: PricedLine | ReorderLine): CartLine {
  const { stock, supplier, quotedAt } = line;
  return {
    id: randomUUID(),
    itemId: line.itemId,
    description: line.description,
    thumbnailUrl: line.thumbnailUrl,
    unitOfMeasure: line.unitOfMeasure,
    source: line.source,
    sourceStore: stock?.store ?? null,
    availableQty: stock?.availableQty ?? null,
    isSourcePinned: true,
    qty: line.qty,
    packSize: line.packSize,
    poUnitPrice: line.poUnitPrice,
    punchoutLineId: line.punchoutLineId,
    quote: supplier && quotedAt ? { supplierName: supplier.name, quotedAt } : null,
    reorder: 'changes' in line ? { changes: line.changes, previousUnitPrice: line.previousUnitPrice } : null,
  };
}

/** Returns `line` from another source. It still refers to its quote, so that the saving is recorded. */
export function changeLineSource(line: CartLine, item: SourcedItem, source: SourceOption): CartLine {
  return { ...createCartLine(item, countUnits(line), source), punchoutLineId: line.punchoutLineId };
}

function canMergeLines(first: CartLine, second: CartLine): boolean {
  return (
    first.itemId === second.itemId &&
    first.source === second.source &&
    first.sourceStore?.id === second.sourceStore?.id &&
    first.punchoutLineId === second.punchoutLineId &&
    first.packSize === second.packSize &&
    first.qty + second.qty <= MAX_QTY
  );
}

/** Appends `newLines`. One that repeats an earlier line's part and source adds to that line's qty. */
export function mergeCartLines(currentLines: readonly CartLine[], newLines: readonly CartLine[]): CartLine[] {
  const lines = [...currentLines];
  for (const newLine of newLines) {
    const match = lines.find((line) => canMergeLines(line, newLine));
    if (match) {
      lines[lines.indexOf(match)] = { ...newLine, qty: match.qty + newLine.qty };
    } else {
      lines.push(newLine);
    }
  }
  return lines;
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
  punchoutLineId,
  sourceStore,
  qty,
  poUnitPrice,
}: CartLine): OrderLineRequest {
  return { source, itemId, punchoutLineId, sourceStoreId: sourceStore?.id, qty, poUnitPrice };
}
