/** The offline counterparts of GET /items and GET /items/facets. */
import type {
  ItemFacetsResponse,
  ItemSearchPage,
  SearchItemsData,
  SyncedItem,
  SyncedStock,
} from '@/api/generated';

import { expandItem, ITEM_FIELD, type SyncedCatalog } from './catalog';
import type { CatalogIndex } from './catalog-index';

const PAGE_SIZE = 30;

type SearchParameters = NonNullable<SearchItemsData['query']>;

function createFilter(
  { stores }: SyncedCatalog,
  { category, type, store, inStock }: SearchParameters,
): (item: SyncedItem) => boolean {
  const isMatchingStock = ([storeIndex, , availableQty]: SyncedStock) =>
    (!store || stores[storeIndex]?.id === store) && (!inStock || availableQty > 0);
  return (item) =>
    (!category || item[ITEM_FIELD.category] === category) &&
    (!type || item[ITEM_FIELD.itemType] === type) &&
    item[ITEM_FIELD.stock].some(isMatchingStock);
}

/** The cursor is the index of the page's first match. */
function findPage(
  catalog: SyncedCatalog,
  items: Iterable<SyncedItem>,
  parameters: SearchParameters,
): ItemSearchPage {
  const startIndex = Number(parameters.cursor ?? 0);
  const endIndex = startIndex + (parameters.limit ?? PAGE_SIZE);
  const isMatch = createFilter(catalog, parameters);

  const matches: SyncedItem[] = [];
  for (const item of items) {
    if (isMatch(item)) matches.push(item);
    if (matches.length > endIndex) break;
  }
  return {
    items: matches.slice(startIndex, endIndex).map((item) => expandItem(catalog, item)),
    nextCursor: matches.length > endIndex ? String(endIndex) : null,
    correctedQuery: null,
  };
}

export function searchCatalog(
  catalog: SyncedCatalog,
  index: CatalogIndex,
  parameters: SearchParameters,
): ItemSearchPage {
  const { q = '' } = parameters;
  const page = findPage(catalog, index.findItems(q), parameters);
  const correctedQuery = page.items.length === 0 ? index.correctSpelling(q) : null;
  if (!correctedQuery) return page;

  const correctedPage = findPage(catalog, index.findItems(correctedQuery), parameters);
  return correctedPage.items.length === 0 ? page : { ...correctedPage, correctedQuery };
}

export function listFacets({ partitions }: SyncedCatalog): ItemFacetsResponse {
  const items = partitions.flatMap((partition) => partition.items);
  return {
    categories: [...new Set(items.map((item) => item[ITEM_FIELD.category]))].filter(Boolean).sort(),
    itemTypes: [...new Set(items.map((item) => item[ITEM_FIELD.itemType]))].filter(Boolean).sort(),
  };
}
