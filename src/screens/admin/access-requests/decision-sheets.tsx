import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApproveAccessMutation, useRejectAccessMutation } from '@/api/access-request-review';
import type { AccessRequestResponse } from '@/api/generated';
import { ExternalIdField } from '@/components/admin/external-id-field';
import { RoleField } from '@/components/admin/role-field';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import type { Disclosure } from '@/hooks/use-disclosure';
import { createAccessApprovalSchema } from '@/lib/admin-schemas';
import { hasErrorCode } from '@/lib/api-error';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

interface DecisionSheetProps {
  accessRequest: AccessRequestResponse;
  sheet: Disclosure;
}

/** A decided request unmounts with its sheet, so a toast reports it. The sheet shows any other error. */
async function reportDecision(decision: Promise<unknown>, sheet: Disclosure, message: string): Promise<void> {
  try {
    await decision;
    sheet.close();
    presentToast({ message });
  } catch (error) {
    if (hasErrorCode(error, 'access_request_decided')) presentErrorToast(error);
  }
}

export function ApprovalSheet({ accessRequest: { id, fullName, email }, sheet }: DecisionSheetProps) {
  const { t } = useTranslation();
  const { mutateAsync, isPending, error } = useApproveAccessMutation(id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAccessApprovalSchema(t)),
    defaultValues: { employeeId: '', role: 'technician' as const },
  });
  const roleField = useController({ control, name: 'role' }).field;

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('admin.requests.approveTitle', { name: fullName })}
      description={t('admin.requests.approveDescription', { email })}
      confirmLabel={t('admin.users.sendInvitation')}
      isPending={isPending}
      error={error}
      onConfirm={handleSubmit((approval) =>
        reportDecision(mutateAsync(approval), sheet, t('admin.users.invitationSent')),
      )}
    >
      <ExternalIdField control={control} name="employeeId" label={t('admin.users.employeeId')} />
      <RoleField value={roleField.value} onChange={roleField.onChange} />
    </ConfirmSheet>
  );
}

export function RejectionSheet({ accessRequest: { id, fullName }, sheet }: DecisionSheetProps) {
  const { t } = useTranslation();
  const { mutateAsync, isPending, error } = useRejectAccessMutation(id);
  return (
    <ReasonSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('admin.requests.rejectTitle')}
      description={t('admin.requests.rejectDescription', { name: fullName })}
      suggestions={Object.values(t('admin.requests.reasons', { returnObjects: true }))}
      confirmLabel={t('approvals.reject')}
      isPending={isPending}
      error={error}
      onSubmit={(rejection) => reportDecision(mutateAsync(rejection), sheet, t('admin.requests.rejected'))}
    />
  );
}
