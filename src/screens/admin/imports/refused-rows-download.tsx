import { useTranslation } from 'react-i18next';

import { createRefusedRowRequests } from '@/api/spreadsheets';
import { DownloadRow } from '@/components/documents/download-row';
import { RowGroup } from '@/components/ui/card';

export function RefusedRowsDownload({ importId }: { importId: string }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <DownloadRow
        icon="download"
        tint="rose"
        label={t('imports.refusedRows.download')}
        description={t('imports.refusedRows.description')}
        requests={createRefusedRowRequests(importId)}
      />
    </RowGroup>
  );
}
