/** The synced catalog is stored in shards, because Android limits the size of one AsyncStorage value. */
import type { CatalogPartition, SyncedItem } from '@/api/generated';
import { CATALOG_SHARD_COUNT, MAX_CATALOG_SHARD_BYTES } from '@/constants/storage-limits';

import { takeWithinByteLimit } from '../byte-limit';
import { ITEM_FIELD } from './catalog';

const HOME_STORE_INDEX = 0;

export const SHARD_INDEXES = Array.from({ length: CATALOG_SHARD_COUNT }, (_, index) => index);

export function getShardIndex(partition: CatalogPartition): number {
  return partition.index % CATALOG_SHARD_COUNT;
}

function isAtHomeStore(item: SyncedItem): boolean {
  return item[ITEM_FIELD.stock].some(([storeIndex]) => storeIndex === HOME_STORE_INDEX);
}

/**
 * Returns the partitions of one shard. Past the size limit, items are left out, those of the home store last.
 * A partition that lost an item also loses its digest, so that it is requested again after a restart.
 */
export function createShard(allPartitions: CatalogPartition[], shardIndex: number): CatalogPartition[] {
  const partitions = allPartitions.filter((partition) => getShardIndex(partition) === shardIndex);
  const shardItems = partitions.flatMap(({ items }) => items);
  const itemsByPriority = [...new Set([...shardItems.filter(isAtHomeStore), ...shardItems])];
  const storedItems = new Set(takeWithinByteLimit(itemsByPriority, MAX_CATALOG_SHARD_BYTES));

  return partitions.map((partition) => {
    const items = partition.items.filter((item) => storedItems.has(item));
    return items.length === partition.items.length ? partition : { ...partition, digest: '', items };
  });
}
