import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { SplitRow } from '@/components/ui/detail-row';
import { ErrorNotice, Notice, OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { MAX_LINE_COUNT } from '@/constants/limits';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { predictApproval } from '@/lib/approval-rules';
import { calculateTotal } from '@/lib/money';
import { useCartStore } from '@/stores/cart-store';
import { useCurrentUser } from '@/stores/session-store';

import type { Checkout } from './use-checkout';
import { useSaveDraft } from './use-save-draft';

export function CheckoutFooter({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const isOnline = useIsOnline();
  const { autoApproveLimit } = useCurrentUser().businessUnit;
  const lines = useCartStore((cart) => cart.lines);
  const total = calculateTotal(lines);
  const hasTooManyLines = lines.length > MAX_LINE_COUNT;
  const saveDraft = useSaveDraft();
  // Two stacked buttons would leave no room for a field above the keyboard. The cart's menu also saves a draft.
  const showsSaveDraft = !useIsNarrowLayout() && !isOnline;

  return (
    <>
      <OfflineHint message={t('cart.needsConnection')} />
      {hasTooManyLines && (
        <Notice tone="danger" message={t('cart.tooManyLines', { maxCount: MAX_LINE_COUNT })} />
      )}
      <ErrorNotice error={checkout.error} />
      <SplitRow>
        <View className="min-w-28 flex-1">
          <Text variant="strong">{t('common.total')}</Text>
          <Text variant="caption">
            {t(`cart.approval.${predictApproval(total, autoApproveLimit)}`, {
              limit: formatMoney(autoApproveLimit),
            })}
          </Text>
        </View>
        <Text variant="title" className="text-[24px]">
          {formatMoney(total)}
        </Text>
      </SplitRow>
      <ButtonRow>
        {showsSaveDraft && (
          <Button variant="secondary" label={t('orders.drafts.save')} onPress={saveDraft} className="grow" />
        )}
        <Button
          label={t('cart.submit')}
          disabled={!isOnline || hasTooManyLines}
          isPending={checkout.isPending}
          onPress={checkout.submitCart}
          className="grow"
        />
      </ButtonRow>
    </>
  );
}
