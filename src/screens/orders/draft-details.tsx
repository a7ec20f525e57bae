import { useTranslation } from 'react-i18next';

import { useIsRecheckingDrafts, useRecheckDraftsMutation, useResumeDraftMutation } from '@/api/drafts';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Button, ButtonRow } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { ErrorNotice, InlineMessage, Notice, OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { hasErrorCode, translateError } from '@/lib/api-error';
import { calculateTotal } from '@/lib/money';
import { describeRefusal, isHeld, type SavedDraft } from '@/lib/saved-drafts';
import { useCartStore } from '@/stores/cart-store';

const MAX_VISIBLE_LINE_COUNT = 3;

function RecheckSection({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isRechecking = useIsRecheckingDrafts();
  const recheckMutation = useRecheckDraftsMutation();
  const error = recheckMutation.data?.transientErrors[draftId];
  const errorMessage = hasErrorCode(error, 'work_order_check_pending')
    ? t('orders.drafts.stillHeld')
    : translateError(t, error);

  return (
    <>
      <Notice
        tone="warning"
        icon="clock"
        message={error ? errorMessage : t('orders.drafts.heldDescription')}
      />
      <OfflineHint />
      <Button
        icon="refresh"
        label={t('orders.drafts.checkAgain')}
        disabled={!isOnline}
        isPending={isRechecking}
        onPress={recheckMutation.mutate}
      />
    </>
  );
}

interface DraftDetailsProps {
  savedDraft: SavedDraft;
  onResumed: () => void;
  onDiscard: () => void;
}

export function DraftDetails({ savedDraft, onResumed, onDiscard }: DraftDetailsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useLocaleFormat();
  const resumeMutation = useResumeDraftMutation(onResumed);
  const { draft } = savedDraft;
  const hasOtherCart = useCartStore((cart) => cart.id !== draft.id && cart.lines.length > 0);
  // While a submission is in flight, the draft may already be an order.
  const isSubmitting = useIsRecheckingDrafts() && isHeld(savedDraft);
  const hiddenLineCount = draft.lines.length - MAX_VISIBLE_LINE_COUNT;
  const refusalMessage = describeRefusal(t, savedDraft);

  return (
    <>
      {draft.lines.slice(0, MAX_VISIBLE_LINE_COUNT).map((line) => (
        <ItemHeading
          key={line.id}
          name={line.description}
          thumbnailUrl={line.thumbnailUrl}
          caption={`${formatNumber(line.qty)} × ${formatMoney(line.poUnitPrice)}`}
        />
      ))}
      {hiddenLineCount > 0 && (
        <Text variant="caption">{t('orders.otherLines', { count: hiddenLineCount })}</Text>
      )}
      <Divider />
      <DetailRow label={t('common.total')} value={formatMoney(calculateTotal(draft.lines))} />
      {isHeld(savedDraft) ? (
        <RecheckSection draftId={draft.id} />
      ) : (
        refusalMessage !== null && <Notice tone="danger" message={refusalMessage} />
      )}
      {hasOtherCart && (
        <InlineMessage tone="muted" icon="cart" message={t('orders.drafts.cartWillBeSaved')} />
      )}
      <ErrorNotice error={resumeMutation.error} />
      <ButtonRow>
        <Button
          variant="dangerSecondary"
          label={t('orders.drafts.discard')}
          disabled={isSubmitting}
          onPress={onDiscard}
          className="grow"
        />
        <Button
          variant={isHeld(savedDraft) ? 'secondary' : 'primary'}
          label={t('orders.drafts.resume')}
          disabled={isSubmitting}
          isPending={resumeMutation.isPending}
          onPress={() => resumeMutation.mutate(draft)}
          className="grow"
        />
      </ButtonRow>
    </>
  );
}
