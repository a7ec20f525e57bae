import { useTranslation } from 'react-i18next';

import type { SourcedItem } from '@/api/generated';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { findDefaultSource } from '@/lib/cart-lines';
import { describePriceUnit } from '@/lib/units';
import { useItemCartLine } from '@/stores/cart-store';

/** The price of the item's cart line, or else that of its default source. */
export function ItemPrice({ item }: { item: SourcedItem }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const { poUnitPrice, packSize } = useItemCartLine(item.id) ?? findDefaultSource(item, 1);

  return (
    <Text variant="amount">
      {formatMoney(poUnitPrice, item.currency)}{' '}
      <Text variant="caption">
        /&nbsp;{describePriceUnit(t, { unitOfMeasure: item.unitOfMeasure, packSize })}
      </Text>
    </Text>
  );
}
