import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExportsRow } from '@/components/documents/exports-row';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { GroupTitle } from '@/components/ui/section-title';

export function PartsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <GroupTitle title={t('admin.sections.parts')} />
      <RowGroup>
        <MenuRow
          icon="package"
          tint="blue"
          label={t('itemEditor.list.title')}
          onPress={() => navigation.navigate('AdminCatalog')}
        />
        <MenuRow
          icon="supplier"
          tint="purple"
          label={t('punchout.suppliers')}
          onPress={() => navigation.navigate('AdminSuppliers')}
        />
        <MenuRow
          icon="upload"
          tint="green"
          label={t('imports.title')}
          onPress={() => navigation.navigate('Imports')}
        />
        <ExportsRow />
      </RowGroup>
    </>
  );
}
