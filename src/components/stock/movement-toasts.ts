import { sendReversal } from '@/api/stock';
import type { EntryResult } from '@/api/stock-outbox';
import { i18n } from '@/lib/i18n';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

function undoMovement(movementId: string): void {
  sendReversal(movementId, { reason: i18n.t('stock.undo.immediateReason') }).then(
    () => presentToast({ message: i18n.t('stock.undo.done') }),
    presentErrorToast,
  );
}

/** Confirms a movement with `message`, and offers to undo it. */
export function presentMovementToast(message: string, movementId: string): void {
  presentToast({
    message,
    action: { label: i18n.t('common.undo'), onPress: () => undoMovement(movementId) },
  });
}

/** Confirms an applied outbox entry with `message`, or says that it is still on the device. */
export function presentEntryToast(message: string, { isQueued, movementId }: EntryResult): void {
  if (movementId) return presentMovementToast(message, movementId);
  presentToast(isQueued ? { tone: 'info', message: i18n.t('stock.outbox.queued') } : { message });
}
