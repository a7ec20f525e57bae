import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/ui/notice';
import { useIsServerReachable } from '@/stores/connection-store';
import { useOutboxEntries } from '@/stores/stock-outbox-store';

/** Says that an item's stock figures exclude its entries in the outbox. It renders nothing without any. */
export function UnsentEntriesHint({ storeId, itemId }: { storeId: string; itemId: string }) {
  const { t } = useTranslation();
  const isServerReachable = useIsServerReachable();
  const hasUnsentEntries = useOutboxEntries().some(
    (entry) => entry.kind !== 'countStart' && entry.item.id === itemId && entry.store.id === storeId,
  );
  if (isServerReachable || !hasUnsentEntries) return null;
  return <InlineMessage tone="muted" icon="offline" message={t('stock.outbox.notIncluded')} />;
}
