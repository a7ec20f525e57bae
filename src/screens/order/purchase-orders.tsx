import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PurchaseOrderResponse, PurchaseOrderStatus } from '@/api/generated';
import { createPurchaseOrderPdfRequest } from '@/api/purchase-orders';
import { ExportSheet } from '@/components/documents/export-sheet';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';

import { PurchaseOrderFailure } from './purchase-order-failure';

const STATUS_TILES: Record<PurchaseOrderStatus, ComponentProps<typeof IconTile>> = {
  queued: { icon: 'clock', tint: 'orange' },
  failed: { icon: 'warning', tint: 'rose' },
  sent: { icon: 'send', tint: 'green' },
  marked_ordered: { icon: 'check', tint: 'green' },
  cancelled: { icon: 'block', tint: 'grey' },
};

function PurchaseOrderCard({ purchaseOrder }: { purchaseOrder: PurchaseOrderResponse }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useLocaleFormat();
  const pdfSheet = useDisclosure();
  const { id, poNumber, supplier, sentAt, needsAttention } = purchaseOrder;
  // A queued purchase order whose last attempt failed is shown as failed.
  const status = needsAttention ? 'failed' : purchaseOrder.status;

  return (
    <Card role="group" aria-label={poNumber}>
      <View className="flex-row items-center gap-3">
        <IconTile {...STATUS_TILES[status]} />
        <View className="flex-1">
          <Text variant="strong">{supplier.name}</Text>
          <Text variant="caption" selectable>
            {poNumber}
          </Text>
          <Text variant="label" tone={needsAttention ? 'danger' : 'content'}>
            {joinParts(t(`purchasing.statuses.${status}`), sentAt && formatDayAndTime(sentAt))}
          </Text>
        </View>
        {status !== 'cancelled' && (
          <IconButton variant="fill" icon="document" label={t('purchasing.pdf')} onPress={pdfSheet.open} />
        )}
      </View>
      {needsAttention && <PurchaseOrderFailure purchaseOrder={purchaseOrder} />}
      <ExportSheet
        isOpen={pdfSheet.isOpen}
        onClose={pdfSheet.close}
        title={t('purchasing.pdf')}
        description={joinParts(poNumber, supplier.name)}
        requests={{ pdf: createPurchaseOrderPdfRequest(id) }}
      />
    </Card>
  );
}

/** It renders nothing for an order without purchase orders. */
export function PurchaseOrders({ purchaseOrders }: { purchaseOrders: PurchaseOrderResponse[] }) {
  const { t } = useTranslation();
  if (purchaseOrders.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('purchasing.title', { count: purchaseOrders.length })} />
      {purchaseOrders.map((purchaseOrder) => (
        <PurchaseOrderCard key={purchaseOrder.id} purchaseOrder={purchaseOrder} />
      ))}
    </>
  );
}
