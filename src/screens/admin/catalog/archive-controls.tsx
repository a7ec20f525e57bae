import { useTranslation } from 'react-i18next';

import { useSetArchivedMutation } from '@/api/admin-items';
import type { AdminItemResponse } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice, InlineMessage } from '@/components/ui/notice';
import { useDisclosure } from '@/hooks/use-disclosure';
import { presentToast } from '@/stores/active-toast';

/** The title bar's button for an active item, and its confirmation. */
export function ArchiveButton({ item }: { item: AdminItemResponse }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { mutate: setArchived, isPending, error } = useSetArchivedMutation(item.id);

  function handleArchived(): void {
    sheet.close();
    presentToast({ message: t('itemEditor.archive.archived') });
  }

  return (
    <>
      {!item.archived && (
        <IconButton icon="archive" label={t('itemEditor.archive.open')} onPress={sheet.open} />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('itemEditor.archive.title', { name: item.name })}
        description={t('itemEditor.archive.description')}
        confirmLabel={t('itemEditor.archive.confirm')}
        isDestructive
        isPending={isPending}
        error={error}
        onConfirm={() => setArchived(true, { onSuccess: handleArchived })}
      />
    </>
  );
}

/** Offers to restore an archived item. It renders nothing for an active one. */
export function ArchivedNotice({ item }: { item: AdminItemResponse }) {
  const { t } = useTranslation();
  const { mutate: setArchived, isPending, error } = useSetArchivedMutation(item.id);
  if (!item.archived) return null;

  function restoreItem(): void {
    setArchived(false, { onSuccess: () => presentToast({ message: t('itemEditor.archive.restored') }) });
  }

  return (
    <Card>
      <InlineMessage tone="warning" icon="archive" message={t('item.archived')} />
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        icon="undo"
        label={t('itemEditor.archive.restore')}
        isPending={isPending}
        onPress={restoreItem}
      />
    </Card>
  );
}
