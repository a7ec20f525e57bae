import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/menu-row';

export function ExportsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="download"
      tint="purple"
      label={t('dataExport.title')}
      onPress={() => navigation.navigate('Exports')}
    />
  );
}
