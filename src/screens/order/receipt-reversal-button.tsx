import { useTranslation } from 'react-i18next';

import type { OrderResponse, ReceiptResponse } from '@/api/generated';
import { useReverseReceiptMutation } from '@/api/order-corrections';
import { Chip } from '@/components/ui/chip';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { describeReceipt } from '@/lib/receipts';
import { presentToast } from '@/stores/active-toast';

export function ReceiptReversalButton({
  order,
  receipt,
}: {
  order: OrderResponse;
  receipt: ReceiptResponse;
}) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { mutate, isPending, error } = useReverseReceiptMutation(order.id, receipt.id);

  function confirmReversal(): void {
    sheet.close();
    presentToast({ message: t('corrections.receipt.reversed') });
  }

  return (
    <>
      {receipt.isReversed && <Text variant="label">{t('corrections.receipt.reversedLabel')}</Text>}
      {receipt.canReverse && (
        <Chip
          label={t('common.undo')}
          accessibilityLabel={t('corrections.receipt.reverse')}
          onPress={sheet.open}
          className="bg-fill"
        />
      )}
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('corrections.receipt.title')}
        description={`${t('corrections.receipt.description')}\n${describeReceipt(order, receipt)}`}
        suggestions={Object.values(t('corrections.receipt.reasons', { returnObjects: true }))}
        cancelLabel={t('corrections.receipt.keep')}
        confirmLabel={t('corrections.receipt.reverse')}
        isPending={isPending}
        error={error}
        onSubmit={(body) => mutate(body, { onSuccess: confirmReversal })}
      />
    </>
  );
}
