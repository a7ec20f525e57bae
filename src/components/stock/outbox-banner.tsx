import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { joinParts } from '@/lib/text';
import { useOutboxEntries } from '@/stores/stock-outbox-store';

/** Leads to the unsent uses and counts. It renders nothing when there are none. */
export function OutboxBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useOutboxEntries();
  if (entries.length === 0) return null;

  const refusedCount = entries.filter((entry) => entry.refusal).length;
  const queuedCount = entries.length - refusedCount;
  return (
    <RowGroup>
      <MenuRow
        icon={refusedCount > 0 ? 'warning' : 'offline'}
        tint={refusedCount > 0 ? 'rose' : 'orange'}
        label={joinParts(
          refusedCount > 0 && t('stock.outbox.refusedCount', { count: refusedCount }),
          queuedCount > 0 && t('stock.outbox.queuedCount', { count: queuedCount }),
        )}
        onPress={() => navigation.navigate('StockOutbox')}
      />
    </RowGroup>
  );
}
