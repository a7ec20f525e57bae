import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportCounts, ImportResponse } from '@/api/generated';
import { useImportRowsQuery } from '@/api/imports';
import { SplitRow } from '@/components/ui/detail-row';
import { LinkButton } from '@/components/ui/link-button';
import { Notice } from '@/components/ui/notice';
import { QueryList } from '@/components/ui/query-list';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { getInitialRowAction } from '@/lib/import-status';
import { joinParts } from '@/lib/text';

import { ConfirmFooter } from './confirm-footer';
import { CountTiles } from './count-tiles';
import { PreviewRowCard } from './preview-row-card';
import { RefusedRowsDownload } from './refused-rows-download';
import { StepScreen } from './step-screen';

interface PreviewStepProps {
  job: ImportResponse;
  counts: ImportCounts;
  onRemap: () => void;
}

export function PreviewStep({ job, counts, onRemap }: PreviewStepProps) {
  const { t } = useTranslation();
  const [action, setAction] = useState(getInitialRowAction(counts));
  const rowsQuery = useImportRowsQuery(job.id, action);

  const header = (
    <>
      <SplitRow>
        <Text variant="caption" className="flex-1">
          {joinParts(
            job.store?.name,
            job.kind === 'items' && t('itemEditor.catalogName', { currency: job.currency }),
          )}
        </Text>
        <LinkButton label={t('imports.preview.remap')} onPress={onRemap} />
      </SplitRow>
      <CountTiles counts={counts} selection={{ value: action, onChange: setAction }} />
      {counts.newSuppliers > 0 && (
        <Notice
          tone="muted"
          icon="supplier"
          message={t('imports.newSuppliers', { count: counts.newSuppliers })}
        />
      )}
      {action === 'refused' && counts.refused > 0 && <RefusedRowsDownload importId={job.id} />}
    </>
  );

  return (
    <StepScreen job={job} step="preview" footer={<ConfirmFooter importId={job.id} counts={counts} />}>
      <QueryList
        query={rowsQuery}
        getKey={(row) => String(row.rowNumber)}
        renderItem={(row) => <PreviewRowCard job={job} row={row} />}
        isCompact
        header={header}
        skeleton={<CardListSkeleton cardCount={3} />}
        emptyState={
          <Text tone="muted" className="py-8 text-center">
            {t('imports.preview.noRows')}
          </Text>
        }
      />
    </StepScreen>
  );
}
