import { useTranslation } from 'react-i18next';

import type { CurrencyOverview, SiteSummary } from '@/api/generated';
import { ChipRow } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describePeriod } from '@/lib/report-figures';
import { getPresetPeriod, PERIOD_PRESETS, type PeriodPreset, type ReportPeriod } from '@/lib/report-periods';

import { CustomPeriodForm } from './custom-period-form';
import { MenuChip } from '../menu-chip';
import { SiteFilterChip } from '../site-filter-chip';

type PeriodName = PeriodPreset | 'custom';

const PERIOD_NAMES: readonly PeriodName[] = [...PERIOD_PRESETS, 'custom'];

export interface OverviewFilters {
  periodName: PeriodName;
  period: ReportPeriod;
  site?: SiteSummary;
  currency?: string;
}

export function createDefaultFilters(): OverviewFilters {
  return { periodName: 'last6Months', period: getPresetPeriod('last6Months') };
}

interface OverviewFilterChipsProps {
  filters: OverviewFilters;
  currencyOverviews: CurrencyOverview[];
  onChange: (filters: OverviewFilters) => void;
}

export function OverviewFilterChips({ filters, currencyOverviews, onChange }: OverviewFilterChipsProps) {
  const { t } = useTranslation();
  const format = useLocaleFormat();
  const customPeriodSheet = useDisclosure();
  const { periodName, period } = filters;

  function selectPeriodName(name: PeriodName): void {
    if (name === 'custom') return customPeriodSheet.open();
    onChange({ ...filters, periodName: name, period: getPresetPeriod(name) });
  }

  function applyCustomPeriod(customPeriod: ReportPeriod): void {
    customPeriodSheet.close();
    onChange({ ...filters, periodName: 'custom', period: customPeriod });
  }

  return (
    <>
      <ChipRow>
        <SiteFilterChip site={filters.site} onChange={(site) => onChange({ ...filters, site })} />
        <MenuChip
          label={t('reports.period')}
          options={PERIOD_NAMES.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
          value={periodName}
          valueLabel={
            periodName === 'custom' ? describePeriod(format, period) : t(`reports.periods.${periodName}`)
          }
          onChange={selectPeriodName}
        />
        {filters.currency !== undefined && currencyOverviews.length > 1 && (
          <MenuChip
            label={t('reports.currency')}
            options={currencyOverviews.map(({ currency, spend }) => ({
              value: currency,
              label: currency,
              description: t('reports.currencySpend', {
                amount: format.formatWholeMoney(spend.total, currency),
              }),
            }))}
            value={filters.currency}
            valueLabel={filters.currency}
            onChange={(currency) => onChange({ ...filters, currency })}
          />
        )}
      </ChipRow>
      <Sheet
        isOpen={customPeriodSheet.isOpen}
        onClose={customPeriodSheet.close}
        title={t('reports.periods.custom')}
      >
        <CustomPeriodForm initialPeriod={period} onSubmit={applyCustomPeriod} />
      </Sheet>
    </>
  );
}
