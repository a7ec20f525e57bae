import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ThumbnailLayout } from '@/components/catalog/thumbnail-layout';
import { SplitRow } from '@/components/ui/detail-row';
import { Icon } from '@/components/ui/icon';
import { InlineMessage } from '@/components/ui/notice';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { type CartLine, exceedsAvailableStock } from '@/lib/cart-lines';
import { calculateTotal } from '@/lib/money';
import { joinParts } from '@/lib/text';
import { describePacks, describePriceUnit } from '@/lib/units';
import { presentToast } from '@/stores/active-toast';
import { insertCartLine, removeCartLine, updateCartLine, useCartStore } from '@/stores/cart-store';

import { CartLineNotes } from './cart-line-notes';

interface CartLineRowProps {
  line: CartLine;
  onChangeSource: (lineId: string) => void;
}

/** The line's name, source and unit price. Pressing it offers the other sources. */
function CartLineHeading({ line, onChangeSource }: CartLineRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const isNarrow = useIsNarrowLayout();
  const sourceLabel = line.sourceStore?.name ?? line.quote?.supplierName ?? t(`cart.sources.${line.source}`);
  const priceLabel = `${formatMoney(line.poUnitPrice)} / ${describePriceUnit(t, line)}`;
  const hasOtherSources = line.itemId !== null;

  return (
    <Pressable
      role={hasOtherSources ? 'button' : undefined}
      accessibilityHint={hasOtherSources ? t('cart.changeSource') : undefined}
      disabled={!hasOtherSources}
      hitSlop={{ top: 10 }}
      onPress={() => onChangeSource(line.id)}
      className="active:opacity-60"
    >
      <Text variant="strong" numberOfLines={3}>
        {line.description}
      </Text>
      <View className="flex-row items-center gap-0.5">
        <Text variant="caption" className="shrink">
          {isNarrow ? sourceLabel : joinParts(sourceLabel, priceLabel)}
        </Text>
        {hasOtherSources && <Icon name="chevronDown" size={16} color="muted" />}
      </View>
      {isNarrow && <Text variant="caption">{priceLabel}</Text>}
    </Pressable>
  );
}

export const CartLineRow = memo(function CartLineRow({ line, onChangeSource }: CartLineRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();

  function removeLine(): void {
    const lineIndex = useCartStore.getState().lines.findIndex(({ id }) => id === line.id);
    removeCartLine(line.id);
    presentToast({
      message: t('cart.lineRemoved'),
      tone: 'info',
      action: { label: t('common.undo'), onPress: () => insertCartLine(line, lineIndex) },
    });
  }

  return (
    <View className="py-3">
      <ThumbnailLayout
        thumbnailUrl={line.thumbnailUrl}
        thumbnailSize={52}
        heading={<CartLineHeading line={line} onChangeSource={onChangeSource} />}
      >
        <SplitRow>
          <QuantityStepper
            name={line.description}
            value={line.qty}
            onChange={(qty) => updateCartLine(line.id, { qty })}
            onRemove={removeLine}
          />
          <View className="grow items-end">
            <Text variant="amount">{formatMoney(calculateTotal([line]))}</Text>
            {line.packSize > 1 && <Text variant="caption">{describePacks(t, line)}</Text>}
          </View>
        </SplitRow>
        <CartLineNotes line={line} />
        {exceedsAvailableStock(line) && (
          <InlineMessage
            tone="warning"
            message={t('cart.onlyAvailable', { qty: line.availableQty })}
            action={{ label: t('cart.changeSource'), onPress: () => onChangeSource(line.id) }}
          />
        )}
      </ThumbnailLayout>
    </View>
  );
});
