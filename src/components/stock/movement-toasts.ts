import { sendReversal } from '@/api/stock';
import { type EntryResult, withdrawEntry } from '@/api/stock-outbox';
import { i18n } from '@/lib/i18n';
import { createsMovement, type OutboxEntry } from '@/lib/outbox-entries';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

function undoMovement(movementId: string): void {
  sendReversal(movementId, { reason: i18n.t('stock.undo.immediateReason') }).then(
    () => presentToast({ message: i18n.t('stock.undo.done') }),
    presentErrorToast,
  );
}

/** The outbox keeps sending while the toast is shown, so the entry may have been applied by now. */
function undoQueuedEntry(entryId: string): void {
  const { wasSent, movementId } = withdrawEntry(entryId);
  if (movementId) {
    undoMovement(movementId);
  } else if (wasSent) {
    presentToast({ tone: 'info', message: i18n.t('stock.outbox.discardQueuedHint') });
  } else {
    presentToast({ message: i18n.t('stock.undo.done') });
  }
}

/** Confirms a movement with `message`, and offers to undo it. */
export function presentMovementToast(message: string, movementId: string): void {
  presentToast({
    message,
    action: { label: i18n.t('common.undo'), onPress: () => undoMovement(movementId) },
  });
}

function presentQueuedEntryToast(entry: OutboxEntry): void {
  const undoAction = { label: i18n.t('common.undo'), onPress: () => undoQueuedEntry(entry.id) };
  presentToast({
    tone: 'info',
    message: i18n.t('stock.outbox.queued'),
    action: createsMovement(entry) ? undoAction : undefined,
  });
}

/** Confirms an applied `entry` with `message`, or says that it is still on the device. */
export function presentEntryToast(
  message: string,
  entry: OutboxEntry,
  { isQueued, movementId }: EntryResult,
): void {
  if (isQueued) {
    presentQueuedEntryToast(entry);
  } else if (movementId) {
    presentMovementToast(message, movementId);
  } else {
    presentToast({ message });
  }
}
