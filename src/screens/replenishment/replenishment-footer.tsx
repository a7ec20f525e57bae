import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReplenishmentRequest } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice, OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { hasErrorCode } from '@/lib/api-error';
import { calculateTotal } from '@/lib/money';
import { joinParts } from '@/lib/text';

interface ReplenishmentFooterProps {
  request: Required<ReplenishmentRequest>;
  currency: string;
  error: Error | null;
  isPending: boolean;
  onSubmit: () => void;
}

function selectSubmitLabel(transferCount: number, purchaseCount: number) {
  if (transferCount === 0) return 'order';
  return purchaseCount === 0 ? 'transfer' : 'transferAndOrder';
}

export function ReplenishmentFooter({
  request,
  currency,
  error,
  isPending,
  onSubmit,
}: ReplenishmentFooterProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const isOnline = useIsOnline();
  const transferCount = request.transfers.length;
  const purchaseCount = request.purchases.length;
  const isEmpty = transferCount + purchaseCount === 0;
  const summary = joinParts(
    purchaseCount > 0 && t('replenishment.purchaseCount', { count: purchaseCount }),
    transferCount > 0 && t('replenishment.transferCount', { count: transferCount }),
  );

  return (
    <>
      <OfflineHint />
      {hasErrorCode(error, 'replenishment_outdated', 'price_changed', 'insufficient_stock') ? (
        <Notice tone="warning" message={t('replenishment.outdated')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{t('common.total')}</Text>
          <Text variant="caption">{isEmpty ? t('replenishment.nothingSelected') : summary}</Text>
        </View>
        <Text variant="title" className="text-[24px]">
          {formatMoney(calculateTotal(request.purchases), currency)}
        </Text>
      </View>
      <Button
        label={t(`replenishment.submit.${selectSubmitLabel(transferCount, purchaseCount)}`)}
        disabled={!isOnline || isEmpty}
        isPending={isPending}
        onPress={onSubmit}
      />
    </>
  );
}
