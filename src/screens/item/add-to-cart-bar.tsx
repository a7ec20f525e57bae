import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourcedItem } from '@/api/generated';
import { Button, ButtonRow } from '@/components/ui/button';
import { SplitRow } from '@/components/ui/detail-row';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { Text } from '@/components/ui/text';
import { MAX_QTY } from '@/constants/limits';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { countUnits, resizeCartLine } from '@/lib/cart-lines';
import { calculateTotal } from '@/lib/money';
import { joinParts } from '@/lib/text';
import { describePacks } from '@/lib/units';
import { presentToast } from '@/stores/active-toast';
import { setItemQty, useItemCartLine } from '@/stores/cart-store';

export function AddToCartBar({ item }: { item: SourcedItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useLocaleFormat();
  const isNarrow = useIsNarrowLayout();
  const cartLine = useItemCartLine(item.id);
  const [enteredUnitQty, setEnteredUnitQty] = useState<number | null>(null);
  const line =
    cartLine && enteredUnitQty === null ? cartLine : resizeCartLine(item, cartLine, enteredUnitQty ?? 1);
  const total = formatMoney(calculateTotal([line]));

  function saveToCart(): void {
    if (!setItemQty(item, countUnits(line))) return;
    setEnteredUnitQty(null);
    presentToast({ message: t(cartLine ? 'item.cartUpdated' : 'item.added') });
  }

  return (
    <>
      <SplitRow>
        <Text variant="caption" className="shrink">
          {joinParts(t(`cart.sources.${line.source}`), line.sourceStore?.name, describePacks(t, line))}
        </Text>
        {isNarrow && <Text variant="strong">{total}</Text>}
      </SplitRow>
      <ButtonRow>
        <QuantityStepper
          name={item.name}
          value={countUnits(line)}
          step={line.packSize}
          max={MAX_QTY * line.packSize}
          onChange={setEnteredUnitQty}
          className="self-stretch rounded-control"
        />
        {line === cartLine ? (
          <Button
            label={t('item.viewCart')}
            icon="cart"
            onPress={() => navigation.navigate('Cart')}
            className="flex-1"
          />
        ) : (
          <Button
            label={joinParts(t(cartLine ? 'item.updateCart' : 'item.addToCart'), !isNarrow && total)}
            onPress={saveToCart}
            className="flex-1 px-2"
          />
        )}
      </ButtonRow>
    </>
  );
}
