import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PricedLine, ReviewLine, ReviewOption } from '@/api/generated';
import { Card, Divider } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { isPositiveAmount, negateAmount, roundAmount } from '@/lib/money';
import { getOptionKey, hasComparableUnitPrices } from '@/lib/punchout-review';
import { joinParts } from '@/lib/text';
import { describePacks, describePriceUnit } from '@/lib/units';

import { ReviewLineHeading } from './review-line-heading';

interface ReviewLineCardProps {
  line: ReviewLine;
  selectedOption: ReviewOption | undefined;
  onSelect: (option: ReviewOption) => void;
}

/** Shows unit prices when they are comparable. Otherwise it shows totals, with each one's calculation. */
function ReviewOptions({ line, selectedOption, onSelect }: ReviewLineCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const showsUnitPrices = hasComparableUnitPrices(line);

  function describeSource({ source, stock, supplier, leadTimeDays, description }: PricedLine): string {
    if (source === 'punchout') return joinParts(supplier?.name);
    return joinParts(
      line.matchedItems.length > 1 && description,
      stock?.store.name,
      stock && t('cart.available', { count: stock.availableQty }),
      !stock && leadTimeDays !== null && t('cart.leadTime', { count: leadTimeDays }),
    );
  }

  function describeCalculation(pricedLine: PricedLine): string {
    return `${pricedLine.qty} × ${formatMoney(pricedLine.poUnitPrice)} / ${describePriceUnit(t, pricedLine)}`;
  }

  function describeSplitPart(part: PricedLine): string {
    return t('punchout.review.splitPart', {
      source: part.stock?.store.name ?? t(`cart.sources.${part.source}`),
      qty: describePacks(t, part) ?? part.qty,
    });
  }

  function describeOption({ kind, lines }: ReviewOption): string[] {
    if (kind === 'split') return lines.map(describeSplitPart);
    return [...lines.map(describeSource), ...(showsUnitPrices ? [] : lines.map(describeCalculation))];
  }

  function getAmount({ lines: [firstLine], total }: ReviewOption): string {
    return showsUnitPrices && firstLine ? firstLine.poUnitPrice : roundAmount(total);
  }

  return (
    <View role="radiogroup" aria-label={line.displayName} className="gap-2">
      {line.options.map((option) => (
        <OptionRow
          key={getOptionKey(option)}
          label={t(`punchout.review.options.${option.kind}`)}
          description={describeOption(option).filter(Boolean).join('\n')}
          amount={formatMoney(getAmount(option))}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

export function ReviewLineCard(props: ReviewLineCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const { line, selectedOption } = props;
  const extraCost = roundAmount(negateAmount(selectedOption?.amountSaved ?? '0'));

  if (line.matchedItems.length === 0) {
    return (
      <Card className="gap-2.5">
        <ReviewLineHeading
          line={line}
          trailing={
            <Text variant="amount" className="text-base">
              {formatMoney(roundAmount(line.lineTotal))}
            </Text>
          }
        />
        <Divider />
        <View>
          {line.qty > 1 && <Text variant="caption">{`${line.qty} × ${formatMoney(line.unitPrice)}`}</Text>}
          <Text variant="caption">{t('punchout.review.notInCatalog')}</Text>
        </View>
      </Card>
    );
  }
  return (
    <Card>
      <ReviewLineHeading line={line} />
      <ReviewOptions {...props} />
      {isPositiveAmount(extraCost) && (
        <InlineMessage
          tone="warning"
          icon="info"
          message={t('punchout.savings.extraCost', { amount: formatMoney(extraCost) })}
        />
      )}
    </Card>
  );
}
