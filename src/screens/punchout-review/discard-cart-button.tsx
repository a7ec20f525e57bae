import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClosePunchoutMutation } from '@/api/punchout';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';
import { presentToast } from '@/stores/active-toast';

export function DiscardCartButton({ punchoutId }: { punchoutId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const { mutate, isPending, error } = useClosePunchoutMutation(punchoutId);

  function leaveReview(): void {
    presentToast({ message: t('punchout.review.discarded'), tone: 'info' });
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon="delete" label={t('punchout.review.discard')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('punchout.review.discardTitle')}
        description={t('punchout.review.discardDescription')}
        confirmLabel={t('punchout.review.discard')}
        isDestructive
        isPending={isPending}
        error={error}
        onConfirm={() => mutate(undefined, { onSuccess: leaveReview })}
      />
    </>
  );
}
