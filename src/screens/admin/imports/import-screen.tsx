import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportQuery } from '@/api/imports';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { isImportRunning } from '@/lib/import-status';

import { MappingStep } from './mapping-step';
import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import { ResultStep } from './result-step';

/** The import's status on the server selects the step, so an import resumes where it stopped. */
export function ImportScreen({ route }: StaticScreenProps<{ importId: string }>) {
  const { t } = useTranslation();
  const importQuery = useImportQuery(route.params.importId);
  const [isRemapping, setIsRemapping] = useState(false);

  const job = importQuery.data;
  if (!job) return <PlaceholderScreen title={t('imports.title')} query={importQuery} />;
  if (isImportRunning(job)) return <ProgressStep job={job} query={importQuery} />;
  if (job.status === 'completed' && job.counts) return <ResultStep job={job} counts={job.counts} />;
  if (job.status === 'previewed' && job.counts && !isRemapping)
    return <PreviewStep job={job} counts={job.counts} onRemap={() => setIsRemapping(true)} />;
  // The key resets the edited mapping when another sheet is selected.
  return <MappingStep key={job.layout.sheetName} job={job} onPreviewStarted={() => setIsRemapping(false)} />;
}
