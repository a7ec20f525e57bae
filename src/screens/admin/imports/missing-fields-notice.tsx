import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/notice';
import { assignColumn, findNameCandidateIndex, listMissingCreationFields } from '@/lib/import-mapping';

import type { MappingEditorProps } from './column-list';

/** Warns that the mapping cannot create records. It renders nothing when it can. */
export function MissingFieldsNotice({ job, mapping, onChange }: MappingEditorProps) {
  const { t } = useTranslation();
  const labels = listMissingCreationFields(job, mapping).map(({ label }) => label);
  const nameCandidateIndex = findNameCandidateIndex(mapping);
  if (labels.length === 0) return null;

  return (
    <Card>
      <InlineMessage
        tone="warning"
        message={t('imports.mapping.updatesOnly', { fields: labels.join(', ') })}
      />
      {nameCandidateIndex !== undefined && (
        <Button
          variant="secondary"
          label={t('imports.mapping.useDescription')}
          onPress={() => onChange(assignColumn(mapping, nameCandidateIndex, 'name'))}
        />
      )}
    </Card>
  );
}
