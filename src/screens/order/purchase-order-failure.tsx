import { useTranslation } from 'react-i18next';

import type { PurchaseOrderResponse } from '@/api/generated';
import { useMarkPurchaseOrderOrderedMutation, useRetryPurchaseOrderMutation } from '@/api/purchase-orders';
import { Button, ButtonRow } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice, OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { presentErrorToast, presentToast } from '@/stores/active-toast';
import { useIsApprover } from '@/stores/session-store';

function RecoveryButtons({ purchaseOrder: { id, supplier } }: { purchaseOrder: PurchaseOrderResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const markSheet = useDisclosure();
  const retryMutation = useRetryPurchaseOrderMutation(id);
  const markMutation = useMarkPurchaseOrderOrderedMutation(id);

  // Success unmounts these buttons, which would drop the callbacks of mutate().
  function retryTransmission(): void {
    retryMutation
      .mutateAsync()
      .then(
        () => presentToast({ message: t('purchasing.retried', { name: supplier.name }) }),
        presentErrorToast,
      );
  }

  function markAsOrdered(): void {
    markSheet.close();
    markMutation
      .mutateAsync()
      .then(() => presentToast({ message: t('orders.markedOrdered') }), presentErrorToast);
  }

  return (
    <>
      <OfflineHint />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('purchasing.markOrdered')}
          disabled={!isOnline || retryMutation.isPending}
          isPending={markMutation.isPending}
          onPress={markSheet.open}
          className="grow"
        />
        <Button
          icon="refresh"
          label={t('common.retry')}
          disabled={!isOnline || markMutation.isPending}
          isPending={retryMutation.isPending}
          onPress={retryTransmission}
          className="grow"
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={markSheet.isOpen}
        onClose={markSheet.close}
        title={t('purchasing.markTitle')}
        description={t('purchasing.markDescription', { name: supplier.name })}
        confirmLabel={t('purchasing.markOrdered')}
        onConfirm={markAsOrdered}
      />
    </>
  );
}

/** Why a purchase order has not reached its supplier, and what happens next. */
export function PurchaseOrderFailure({ purchaseOrder }: { purchaseOrder: PurchaseOrderResponse }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useLocaleFormat();
  const isApprover = useIsApprover();
  const { failure, supplierMessage, nextAttemptAt } = purchaseOrder;

  return (
    <>
      {failure && <Notice tone="danger" message={t(`purchasing.failures.${failure}`)} />}
      {supplierMessage ? (
        <Text variant="caption" selectable>
          {t('purchasing.supplierMessage', { message: supplierMessage })}
        </Text>
      ) : null}
      {nextAttemptAt ? (
        <Text variant="caption">
          {t('purchasing.nextAttempt', { time: formatDayAndTime(nextAttemptAt) })}
        </Text>
      ) : null}
      {isApprover ? (
        <RecoveryButtons purchaseOrder={purchaseOrder} />
      ) : (
        <Text variant="caption">{t('purchasing.askApprover')}</Text>
      )}
    </>
  );
}
