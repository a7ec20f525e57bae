import { useTranslation } from 'react-i18next';

import type { OrderLineResponse, OrderResponse } from '@/api/generated';
import { useCloseRemainderMutation } from '@/api/order-corrections';
import { Chip } from '@/components/ui/chip';
import { InlineMessage } from '@/components/ui/notice';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { presentToast } from '@/stores/active-toast';

/** Closes a line's outstanding quantity, and shows the quantity that is already closed. */
export function CloseRemainderButton({ order, line }: { order: OrderResponse; line: OrderLineResponse }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { mutate, isPending, error } = useCloseRemainderMutation(order.id, line.id);
  const origin = line.source === 'inventory' ? 'inventory' : 'supplier';

  function confirmClosing(): void {
    sheet.close();
    presentToast({ message: t('corrections.remainder.closed') });
  }

  return (
    <>
      {line.qtyClosed > 0 && (
        <InlineMessage
          tone="muted"
          icon="block"
          message={t('corrections.remainder.closedQty', { qty: line.qtyClosed })}
        />
      )}
      {order.permissions.canCloseRemainder && line.qtyOutstanding > 0 && (
        <Chip
          label={t('corrections.remainder.close')}
          accessibilityLabel={`${t('corrections.remainder.close')}, ${line.description}`}
          onPress={sheet.open}
          className="self-start bg-fill"
        />
      )}
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('corrections.remainder.title')}
        description={t(`corrections.remainder.descriptions.${origin}`, {
          qty: line.qtyOutstanding,
          name: line.description,
        })}
        suggestions={Object.values(t('corrections.remainder.reasons', { returnObjects: true }))}
        cancelLabel={t('corrections.remainder.keep')}
        confirmLabel={t('corrections.remainder.close')}
        isPending={isPending}
        error={error}
        onSubmit={(body) => mutate(body, { onSuccess: confirmClosing })}
      />
    </>
  );
}
