import { useCatalogSync } from '@/api/catalog-sync';
import { useProfileRefresh } from '@/api/profile';
import { useQueryPersistence } from '@/api/query-persistence';

/** Runs the background work of a signed-in session. It is mounted from sign-in to sign-out. */
export function SessionEffects(): null {
  useProfileRefresh();
  useQueryPersistence();
  useCatalogSync();
  return null;
}
