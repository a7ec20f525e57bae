import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { GroupTitle } from '@/components/ui/section-title';

export function PartsSection() {
  const { t } = useTranslation();
  return (
    <>
      <GroupTitle title={t('admin.sections.parts')} />
      <RowGroup></RowGroup>
    </>
  );
}
