import type { CatalogPartition } from '@/api/generated';
import type { SyncedCatalog } from '@/lib/synced-catalog/catalog';
import { createShard, getShardIndex, SHARD_INDEXES } from '@/lib/synced-catalog/shards';
import { runInSlices } from '@/lib/time-slicing';

import { readCache, writeCache } from './cache-storage';

const MANIFEST_NAME = 'catalog';

interface CatalogManifest extends Omit<SyncedCatalog, 'partitions'> {
  /** For each shard, the digests of the partitions that it was written from. */
  shardDigests: string[];
}

function getShardName(shardIndex: number): string {
  return `catalog:${shardIndex}`;
}

function getShardDigest(partitions: CatalogPartition[], shardIndex: number): string {
  return partitions
    .filter((partition) => getShardIndex(partition) === shardIndex)
    .map(({ digest }) => digest)
    .join(',');
}

/** Returns null unless the manifest and all shards are readable. */
export async function readStoredCatalog(userId: string): Promise<SyncedCatalog | null> {
  const manifest = await readCache<CatalogManifest>(userId, MANIFEST_NAME);
  if (!manifest) return null;

  // Shards are read one at a time, so that parsing never occupies the JavaScript thread for long.
  const partitions: CatalogPartition[] = [];
  for (const shardIndex of SHARD_INDEXES) {
    const shard = await readCache<CatalogPartition[]>(userId, getShardName(shardIndex));
    if (!shard) return null;
    partitions.push(...shard);
  }
  const { currency, stores, syncedAt } = manifest;
  return { currency, stores, syncedAt, partitions };
}

/** Writes the manifest and the shards that differ from the stored ones. */
export async function storeCatalog(
  userId: string,
  { partitions, ...metadata }: SyncedCatalog,
  { isFirstSync }: { isFirstSync: boolean },
): Promise<void> {
  const storedManifest = isFirstSync ? null : await readCache<CatalogManifest>(userId, MANIFEST_NAME);
  const shardDigests = SHARD_INDEXES.map((shardIndex) => getShardDigest(partitions, shardIndex));
  const manifest: CatalogManifest = { ...metadata, shardDigests };
  const entries: [string, string][] = [[MANIFEST_NAME, JSON.stringify(manifest)]];

  function* serializeChangedShards(): Generator<void> {
    for (const shardIndex of SHARD_INDEXES) {
      if (shardDigests[shardIndex] === storedManifest?.shardDigests[shardIndex]) continue;
      entries.push([getShardName(shardIndex), JSON.stringify(createShard(partitions, shardIndex))]);
      yield;
    }
  }

  await runInSlices(serializeChangedShards());
  await writeCache(userId, entries);
}
