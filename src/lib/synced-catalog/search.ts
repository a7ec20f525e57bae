/** The offline counterparts of GET /items and GET /items/facets. */
import type { ItemFacetsResponse, ItemSearchPage, SearchItemsData, SyncedItem } from '@/api/generated';

import { expandItem, ITEM_FIELD, type SyncedCatalog } from './catalog';
import type { CatalogIndex } from './catalog-index';

const PAGE_SIZE = 30;

type SearchParameters = NonNullable<SearchItemsData['query']>;

function filterItems(
  { stores }: SyncedCatalog,
  items: SyncedItem[],
  { category, type, store, inStock }: SearchParameters,
): SyncedItem[] {
  const hasStock = (item: SyncedItem) =>
    item[ITEM_FIELD.stock].some(
      ([storeIndex, , availableQty]) =>
        (!store || stores[storeIndex]?.id === store) && (!inStock || availableQty > 0),
    );
  return items.filter(
    (item) =>
      (!category || item[ITEM_FIELD.category] === category) &&
      (!type || item[ITEM_FIELD.itemType] === type) &&
      ((!store && !inStock) || hasStock(item)),
  );
}

/** The cursor is the index of the page's first match. */
export function searchCatalog(
  catalog: SyncedCatalog,
  index: CatalogIndex,
  parameters: SearchParameters,
): ItemSearchPage {
  const { q = '', cursor, limit = PAGE_SIZE } = parameters;
  const textMatches = index.findItems(q);
  const correctedQuery = textMatches.length === 0 ? index.correctSpelling(q) : null;
  const matches = filterItems(
    catalog,
    correctedQuery ? index.findItems(correctedQuery) : textMatches,
    parameters,
  );

  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: matches.slice(startIndex, endIndex).map((item) => expandItem(catalog, item)),
    nextCursor: endIndex < matches.length ? String(endIndex) : null,
    correctedQuery: matches.length > 0 ? correctedQuery : null,
  };
}

export function listFacets({ partitions }: SyncedCatalog): ItemFacetsResponse {
  const items = partitions.flatMap((partition) => partition.items);
  return {
    categories: [...new Set(items.map((item) => item[ITEM_FIELD.category]))].sort(),
    itemTypes: [...new Set(items.map((item) => item[ITEM_FIELD.itemType]))].sort(),
  };
}
