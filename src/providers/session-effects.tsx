import { useCatalogSync } from '@/api/catalog-sync';
import { useAutomaticDraftRecheck } from '@/api/drafts';
import { useLiveUpdates } from '@/api/live-updates';
import { useOfflinePrefetch } from '@/api/offline-prefetch';
import { useProfileRefresh } from '@/api/profile';
import { usePushRegistration } from '@/api/push-registration';
import { useQueryPersistence } from '@/api/query-persistence';
import { useStockOutboxDelivery } from '@/api/stock-outbox';
import { usePushToasts } from '@/hooks/use-push-toasts';

/** Runs the background work of a signed-in session. It is mounted from sign-in to sign-out. */
export function SessionEffects(): null {
  useProfileRefresh();
  useQueryPersistence();
  useOfflinePrefetch();
  useCatalogSync();
  useAutomaticDraftRecheck();
  useStockOutboxDelivery();
  useLiveUpdates();
  usePushRegistration();
  usePushToasts();
  return null;
}
