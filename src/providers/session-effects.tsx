import { useCatalogSync } from '@/api/catalog-sync';
import { useLiveUpdates } from '@/api/live-updates';
import { useProfileRefresh } from '@/api/profile';
import { usePushRegistration } from '@/api/push-registration';
import { useQueryPersistence } from '@/api/query-persistence';
import { useStockOutboxDelivery } from '@/api/stock-outbox';
import { usePushToasts } from '@/hooks/use-push-toasts';

/** Runs the background work of a signed-in session. It is mounted from sign-in to sign-out. */
export function SessionEffects(): null {
  useProfileRefresh();
  useQueryPersistence();
  useCatalogSync();
  useStockOutboxDelivery();
  useLiveUpdates();
  usePushRegistration();
  usePushToasts();
  return null;
}
