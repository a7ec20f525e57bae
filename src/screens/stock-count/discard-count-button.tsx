import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDiscardCountMutation } from '@/api/stock-counts';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';
import { presentToast } from '@/stores/active-toast';

export function DiscardCountButton({ countId }: { countId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const discardMutation = useDiscardCountMutation(countId);

  function leaveCount(): void {
    sheet.close();
    presentToast({ message: t('stock.count.closed.discarded') });
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon="delete" label={t('stock.count.discard')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('stock.count.discardTitle')}
        description={t('stock.count.discardHint')}
        cancelLabel={t('stock.keep')}
        confirmLabel={t('stock.discard')}
        isDestructive
        isPending={discardMutation.isPending}
        error={discardMutation.error}
        onConfirm={() => discardMutation.mutate(undefined, { onSuccess: leaveCount })}
      />
    </>
  );
}
