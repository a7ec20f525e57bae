import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { formatIsoDate } from '@/lib/dates';

import { Button } from './button';
import { Chip, ChipRow } from './chip';
import { DateField } from './date-field';
import { IconButton } from './icon-button';
import { Sheet } from './sheet';

const PRESET_DAY_COUNTS = [7, 30, 90];

interface DateRange {
  dateFrom: string | null;
  dateTo: string | null;
}

export const ANY_DATE: DateRange = { dateFrom: null, dateTo: null };

interface DateFilterProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function isRangeReversed({ dateFrom, dateTo }: DateRange): boolean {
  return dateFrom !== null && dateTo !== null && dateTo < dateFrom;
}

export function DateRangeFields({ range, onChange }: DateFilterProps) {
  const { t } = useTranslation();
  const { dateFrom, dateTo } = range;
  return (
    <>
      <DateField
        label={t('orders.dates.from')}
        value={dateFrom}
        onChange={(date) => onChange({ dateFrom: date, dateTo })}
      />
      <DateField
        label={t('orders.dates.to')}
        value={dateTo}
        error={isRangeReversed(range) ? t('orders.dates.reversed') : undefined}
        onChange={(date) => onChange({ dateFrom, dateTo: date })}
      />
    </>
  );
}

export function DateFilterButton({ range, onChange }: DateFilterProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectPreset(dayCount: number): void {
    onChange({ dateFrom: formatIsoDate(subDays(new Date(), dayCount - 1)), dateTo: null });
    sheet.close();
  }

  return (
    <>
      <IconButton
        icon="calendar"
        label={t('orders.dates.title')}
        variant={range.dateFrom || range.dateTo ? 'accent' : 'surface'}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('orders.dates.title')}>
        <ChipRow>
          {PRESET_DAY_COUNTS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={t('orders.dates.lastDays', { dayCount })}
              onPress={() => selectPreset(dayCount)}
              className="bg-fill"
            />
          ))}
        </ChipRow>
        <DateRangeFields range={range} onChange={onChange} />
        <Button label={t('common.done')} disabled={isRangeReversed(range)} onPress={sheet.close} />
      </Sheet>
    </>
  );
}

/** Shows the active range, and clears it when pressed. */
export function DateFilterChip({ range, onChange }: DateFilterProps) {
  const { formatDate } = useLocaleFormat();
  if (!range.dateFrom && !range.dateTo) return null;
  const label = [range.dateFrom, range.dateTo].map((date) => (date ? formatDate(date) : '…')).join(' – ');
  return <Chip isSelected label={label} trailingIcon="close" onPress={() => onChange(ANY_DATE)} />;
}
