import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StockCountLine } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Card, Divider } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { formatQtyDelta, formatValueDelta, getDifferenceTone } from '@/lib/movement-text';
import type { CountEntry } from '@/lib/outbox-entries';
import { describeBin } from '@/lib/stock-level-text';

interface CountCardProps {
  item: CountEntry['item'];
  caption: string;
  /** The figure at the end of the card and the note below it. Without one, the card shows a chevron. */
  result?: { figure: string; note: string; tone: Tone };
  onSelect: (item: CountEntry['item']) => void;
}

function CountCard({ item, caption, result, onSelect }: CountCardProps) {
  const trailing = result ? (
    <View className="items-end">
      <Text variant="amount">{result.figure}</Text>
      <Text variant="label" tone={result.tone}>
        {result.note}
      </Text>
    </View>
  ) : (
    <Icon name="chevronRight" size={18} color="muted" />
  );
  return (
    <Card onPress={() => onSelect(item)} className="p-3">
      <ItemHeading name={item.name} thumbnailUrl={item.thumbnailUrl} caption={caption} trailing={trailing} />
    </Card>
  );
}

type SelectionProps = Pick<CountCardProps, 'onSelect'>;

export function CountLineCard({ line, onSelect }: SelectionProps & { line: StockCountLine }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const { item, countedQty, differenceQty } = line;
  const caption = describeBin(t, line.bin);
  if (countedQty === null) return <CountCard item={item} caption={caption} onSelect={onSelect} />;

  const note = differenceQty === 0 ? t('stock.count.matches') : formatQtyDelta(differenceQty);
  const result = { figure: formatNumber(countedQty), note, tone: getDifferenceTone(differenceQty) };
  return <CountCard item={item} caption={caption} result={result} onSelect={onSelect} />;
}

export function UnsentCountCard({ entry, onSelect }: SelectionProps & { entry: CountEntry }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatNumber } = useLocaleFormat();
  return (
    <CountCard
      item={entry.item}
      caption={formatDayAndTime(entry.occurredAt)}
      result={{ figure: formatNumber(entry.qty), note: t('stock.outbox.notSent'), tone: 'warning' }}
      onSelect={onSelect}
    />
  );
}

export function DifferenceCard({ line, onSelect }: SelectionProps & { line: StockCountLine }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const { item, countedQty, expectedQty, differenceQty, differenceValue } = line;
  const tone = getDifferenceTone(differenceQty);
  return (
    <Card onPress={() => onSelect(item)} className="p-3">
      <ItemHeading
        name={item.name}
        thumbnailUrl={item.thumbnailUrl}
        caption={describeBin(t, line.bin)}
        trailing={
          <Text variant="amount" tone={tone}>
            {formatQtyDelta(differenceQty)}
          </Text>
        }
      />
      <Divider />
      <SplitRow>
        <Text variant="caption">{t('stock.count.comparison', { countedQty, expectedQty })}</Text>
        <Text variant="strong">
          {formatValueDelta(differenceValue, formatMoney(differenceValue, item.currency))}
        </Text>
      </SplitRow>
    </Card>
  );
}
