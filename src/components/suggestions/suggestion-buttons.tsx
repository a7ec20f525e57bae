import { useTranslation } from 'react-i18next';

import type { StockSuggestionResponse } from '@/api/generated';
import { useAcceptSuggestionsMutation, useDismissSuggestionsMutation } from '@/api/stock-suggestions';
import { Button, ButtonRow } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { OfflineHint } from '@/components/ui/notice';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

export function SuggestionButtons({ suggestion }: { suggestion: StockSuggestionResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dismissalSheet = useDisclosure();
  const acceptMutation = useAcceptSuggestionsMutation(suggestion.storeId);
  const dismissMutation = useDismissSuggestionsMutation(suggestion.storeId);
  const isDisabled = !isOnline || acceptMutation.isSuccess || dismissMutation.isSuccess;

  function acceptSuggestion(): void {
    acceptMutation
      .mutateAsync([suggestion])
      .then(() => presentToast({ message: t('suggestions.accepted', { count: 1 }) }), presentErrorToast);
  }

  function dismissSuggestion(): void {
    dismissMutation
      .mutateAsync([suggestion])
      .finally(dismissalSheet.close)
      .then(() => presentToast({ message: t('suggestions.dismissed') }), presentErrorToast);
  }

  return (
    <>
      <OfflineHint />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('suggestions.dismiss')}
          disabled={isDisabled || acceptMutation.isPending}
          onPress={dismissalSheet.open}
          className="grow"
        />
        <Button
          label={t('suggestions.accept')}
          disabled={isDisabled}
          isPending={acceptMutation.isPending}
          onPress={acceptSuggestion}
          className="grow"
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={dismissalSheet.isOpen}
        onClose={dismissalSheet.close}
        title={t('suggestions.dismissTitle')}
        description={t('suggestions.dismissDescription', { name: suggestion.item.name })}
        confirmLabel={t('suggestions.dismiss')}
        isPending={dismissMutation.isPending}
        onConfirm={dismissSuggestion}
      />
    </>
  );
}
