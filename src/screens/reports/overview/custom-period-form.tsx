import { zodResolver } from '@hookform/resolvers/zod';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import type { ReportPeriod } from '@/lib/report-periods';

const MAX_MONTH_COUNT = 36;
const FIELDS = [
  { name: 'dateFrom', labelKey: 'orders.dates.from' },
  { name: 'dateTo', labelKey: 'orders.dates.to' },
] as const;

function createPeriodSchema(t: TFunction) {
  const dateSchema = z.iso.date({ error: t('reports.dateRequired'), abort: true });
  return z
    .object({ dateFrom: dateSchema, dateTo: dateSchema })
    .refine(({ dateFrom, dateTo }) => dateFrom <= dateTo, {
      path: ['dateTo'],
      error: t('orders.dates.reversed'),
    })
    .refine(
      ({ dateFrom, dateTo }) =>
        differenceInCalendarMonths(parseISO(dateTo), parseISO(dateFrom)) < MAX_MONTH_COUNT,
      { path: ['dateTo'], error: t('reports.periodTooLong', { maxMonthCount: MAX_MONTH_COUNT }) },
    );
}

interface CustomPeriodFormProps {
  initialPeriod: ReportPeriod;
  onSubmit: (period: ReportPeriod) => void;
}

export function CustomPeriodForm({ initialPeriod, onSubmit }: CustomPeriodFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPeriodSchema(t)),
    defaultValues: initialPeriod,
  });

  return (
    <>
      {FIELDS.map(({ name, labelKey }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ deps: 'dateTo' }}
          render={({ field, fieldState }) => (
            <DateField
              label={t(labelKey)}
              value={field.value || null}
              error={fieldState.error?.message}
              onChange={(date) => field.onChange(date ?? '')}
            />
          )}
        />
      ))}
      <Button label={t('reports.showPeriod')} onPress={handleSubmit(onSubmit)} />
    </>
  );
}
