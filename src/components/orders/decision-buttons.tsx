import { useTranslation } from 'react-i18next';

import { useApproveOrderMutation, useRejectOrderMutation } from '@/api/approvals';
import type { OrderSummary, RejectionRequest } from '@/api/generated';
import { Button, ButtonRow } from '@/components/ui/button';
import { OfflineHint } from '@/components/ui/notice';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { getFirstName } from '@/lib/text';
import { presentErrorToast, presentToast } from '@/stores/active-toast';
import { useCurrentUser } from '@/stores/session-store';

export function DecisionButtons({ order }: { order: Pick<OrderSummary, 'id' | 'refOrderNo' | 'requester'> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rejectionSheet = useDisclosure();
  const approveMutation = useApproveOrderMutation(order.id);
  const rejectMutation = useRejectOrderMutation(order.id);
  const { refOrderNo } = order;
  // A sole approver may approve or cancel their own order, but the server refuses its rejection.
  const canReject = order.requester.id !== useCurrentUser().id;
  const isDisabled = !isOnline || approveMutation.isSuccess || rejectMutation.isSuccess;

  // A live event can unmount these buttons before the response arrives, and `mutate` then drops its callbacks.
  function approveOrder(): void {
    approveMutation
      .mutateAsync()
      .then(() => presentToast({ message: t('approvals.approved', { refOrderNo }) }), presentErrorToast);
  }

  function rejectOrder(rejection: RejectionRequest): void {
    rejectMutation.mutateAsync(rejection).then(() => {
      rejectionSheet.close();
      presentToast({ message: t('approvals.rejected', { refOrderNo }) });
    }, presentErrorToast);
  }

  return (
    <>
      <OfflineHint message={t('approvals.needsConnection')} />
      <ButtonRow>
        {canReject && (
          <Button
            variant="dangerSecondary"
            label={t('approvals.reject')}
            disabled={isDisabled || approveMutation.isPending}
            onPress={rejectionSheet.open}
            className="grow"
          />
        )}
        <Button
          label={t('approvals.approve')}
          disabled={isDisabled}
          isPending={approveMutation.isPending}
          onPress={approveOrder}
          className="grow"
        />
      </ButtonRow>
      <ReasonSheet
        isOpen={rejectionSheet.isOpen}
        onClose={rejectionSheet.close}
        title={t('approvals.rejectTitle')}
        description={t('approvals.rejectDescription', { name: getFirstName(order.requester.fullName) })}
        suggestions={Object.values(t('approvals.reasons', { returnObjects: true }))}
        cancelLabel={t('orders.keepOrder')}
        confirmLabel={t('approvals.reject')}
        isPending={rejectMutation.isPending}
        onSubmit={rejectOrder}
      />
    </>
  );
}
