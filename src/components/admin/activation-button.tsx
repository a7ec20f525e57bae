import { useTranslation } from 'react-i18next';

import type { ActivationMutation } from '@/api/admin';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

interface ActivationButtonProps {
  name: string;
  isActive: boolean;
  /** What deactivation does, shown in the confirmation. */
  consequence: string;
  mutation: ActivationMutation;
}

/** Deactivates a record after a confirmation, or activates it at once. */
export function ActivationButton({ name, isActive, consequence, mutation }: ActivationButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();

  function activateRecord(): void {
    mutation.mutate(
      { active: true },
      {
        onSuccess: () => presentToast({ message: t('admin.activated', { name }) }),
        onError: presentErrorToast,
      },
    );
  }

  function openConfirmation(): void {
    mutation.reset();
    sheet.open();
  }

  function deactivateRecord(): void {
    mutation.mutate(
      { active: false },
      {
        onSuccess: () => {
          sheet.close();
          presentToast({ message: t('admin.deactivated', { name }) });
        },
      },
    );
  }

  return (
    <>
      <Button
        variant={isActive ? 'dangerSecondary' : 'secondary'}
        icon={isActive ? 'block' : 'check'}
        label={t(isActive ? 'admin.deactivate' : 'admin.activate')}
        disabled={!isOnline}
        isPending={mutation.isPending}
        onPress={isActive ? openConfirmation : activateRecord}
        className="mt-2"
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('admin.deactivateTitle', { name })}
        description={consequence}
        confirmLabel={t('admin.deactivate')}
        isDestructive
        isPending={mutation.isPending}
        error={mutation.error}
        onConfirm={deactivateRecord}
      />
    </>
  );
}
