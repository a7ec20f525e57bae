import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PunchoutReview } from '@/api/generated';
import { useClosePunchoutMutation } from '@/api/punchout';
import { CartFillSheet } from '@/components/cart/cart-fill-sheet';
import { useCartFill } from '@/components/cart/use-cart-fill';
import { SaveFavoriteSheet } from '@/components/favorites/favorite-name-sheets';
import { Button, ButtonRow } from '@/components/ui/button';
import { SplitRow } from '@/components/ui/detail-row';
import { InlineMessage, OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { convertPricedLine } from '@/lib/cart-lines';
import { isPositiveAmount } from '@/lib/money';
import type { ReviewResult } from '@/lib/punchout-review';

export function ReviewFooter({ review, result }: { review: PunchoutReview; result: ReviewResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useLocaleFormat();
  const favoriteSheet = useDisclosure();
  const closeMutation = useClosePunchoutMutation(review.id);
  const cartFill = useCartFill(() => {
    closeMutation.mutate();
    navigation.dispatch(StackActions.replace('Cart'));
  });
  const isDisabled = !useIsOnline() || result.lines.length === 0;
  const problemCount = review.lines.filter((line) => line.problem).length;
  const supplierTotal = formatMoney(review.supplierTotal);

  return (
    <>
      <OfflineHint />
      {problemCount > 0 && (
        <InlineMessage tone="warning" message={t('punchout.review.problemCount', { count: problemCount })} />
      )}
      <SplitRow>
        <Text tone="muted">{t('common.total')}</Text>
        <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
          {isPositiveAmount(result.amountSaved) && (
            <Text
              tone="muted"
              aria-label={t('punchout.review.supplierTotal', { amount: supplierTotal })}
              className="line-through"
            >
              {supplierTotal}
            </Text>
          )}
          <Text variant="subtitle">{formatMoney(result.total)}</Text>
        </View>
      </SplitRow>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="favorite"
          label={t('favorites.save')}
          disabled={isDisabled}
          onPress={favoriteSheet.open}
          className="grow"
        />
        <Button
          label={t('punchout.review.sendToCart')}
          disabled={isDisabled}
          onPress={() => cartFill.fillCart({ lines: result.lines.map(convertPricedLine) })}
          className="grow"
        />
      </ButtonRow>
      <SaveFavoriteSheet sheet={favoriteSheet} lines={result.lines} />
      <CartFillSheet cartFill={cartFill} />
    </>
  );
}
