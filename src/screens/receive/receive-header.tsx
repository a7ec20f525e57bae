import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { LinkButton } from '@/components/ui/link-button';
import { SectionTitle } from '@/components/ui/section-title';

interface ReceiveHeaderProps {
  order: OrderResponse;
  /** Whether every line has its full outstanding quantity. */
  isComplete: boolean;
  onToggleAll: () => void;
}

/** Who and what the delivery is for, followed by the title of its lines. */
export function ReceiveHeader({ order, isComplete, onToggleAll }: ReceiveHeaderProps) {
  const { t } = useTranslation();
  const toggleLabel = t(isComplete ? 'orders.receive.clearAll' : 'orders.receive.fillAll');
  return (
    <>
      <Card className="gap-2">
        <DetailRow label={t('cart.deliverTo')} value={order.deliveryStore.name} />
        <DetailRow label={t('cart.workOrder.label')} value={order.workOrderNo} />
        <DetailRow label={t('orders.requestedBy')} value={order.requester.fullName} />
      </Card>
      <SectionTitle
        title={t('orders.receive.prompt')}
        accessory={<LinkButton label={toggleLabel} onPress={onToggleAll} />}
      />
    </>
  );
}
