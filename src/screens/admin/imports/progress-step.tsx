import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { ImportResponse } from '@/api/generated';
import { AccentCard } from '@/components/ui/accent-card';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { type QueryState, StaleDataBanner } from '@/components/ui/query-states';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { usePalette } from '@/hooks/use-palette';
import { calculateProgressPercentage } from '@/lib/import-status';

import { StepScreen } from './step-screen';

/** Shown while the worker previews or imports the file. */
export function ProgressStep({ job, query }: { job: ImportResponse; query: QueryState }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const palette = usePalette();
  const step = job.status === 'previewing' ? 'preview' : 'import';
  const title = t(`imports.statuses.${job.status}`);
  const percentage = calculateProgressPercentage(job);

  return (
    <StepScreen job={job} step={step}>
      <ScreenScrollView>
        <StaleDataBanner query={query} />
        <AccentCard
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          className="gap-3 py-6"
        >
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="heading" tone="on-accent" className="shrink">
              {title}
            </Text>
            <ActivityIndicator aria-hidden color={palette['on-accent']} />
          </View>
          <Text variant="amount" tone="on-accent" className="text-[52px] leading-[60px] tracking-[-1.5px]">
            {t('imports.progress.percentage', { percentage })}
          </Text>
          <ProgressBar value={percentage} max={100} color="on-accent" className="h-2.5 bg-on-accent/15" />
          <Text tone="on-accent">
            {t('imports.progress.rows', {
              processedRowCount: formatNumber(job.processedRowCount),
              totalRowCount: formatNumber(Math.max(job.totalRowCount, job.processedRowCount)),
            })}
          </Text>
        </AccentCard>
        <Notice tone="muted" message={t(`imports.progress.${step}Hint`)} />
      </ScreenScrollView>
    </StepScreen>
  );
}
