/** Android's AsyncStorage holds 6 MB. These limits keep the app under 5 MB in total and 1 MB per key. */
export const CATALOG_SHARD_COUNT = 16;
export const MAX_CATALOG_SHARD_BYTES = 205_000;
export const MAX_QUERY_CACHE_BYTES = 600_000;
export const MAX_CART_BYTES = 200_000;
export const MAX_DRAFTS_BYTES = 300_000;
export const MAX_OUTBOX_BYTES = 600_000;
