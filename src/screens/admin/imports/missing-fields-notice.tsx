import { useTranslation } from 'react-i18next';

import type { ImportResponse } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { type ColumnMapping, isDescriptionUsedAsName, listMissingCreationFields } from '@/lib/import-mapping';

/** Explains the effect of unmapped required fields. It renders nothing when all are mapped. */
export function MissingFieldsNotice({ job, mapping }: { job: ImportResponse; mapping: ColumnMapping }) {
  const { t } = useTranslation();
  const labels = listMissingCreationFields(job, mapping).map(({ label }) => label);

  if (labels.length > 0)
    return (
      <Notice tone="warning" message={t('imports.mapping.updatesOnly', { fields: labels.join(', ') })} />
    );
  if (isDescriptionUsedAsName(mapping))
    return <Notice tone="muted" message={t('imports.mapping.descriptionAsName')} />;
  return null;
}
