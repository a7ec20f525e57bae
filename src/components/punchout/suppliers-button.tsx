import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { flattenPages } from '@/api/paged-query';
import { useUnreviewedPunchoutsQuery } from '@/api/punchout';
import { IconButton } from '@/components/ui/icon-button';

/** The badge counts the supplier carts that await review. */
export function SuppliersButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const punchouts = flattenPages(useUnreviewedPunchoutsQuery().data);
  return (
    <IconButton
      icon="supplier"
      label={t('punchout.suppliers')}
      badgeCount={punchouts.length}
      onPress={() => navigation.navigate('Suppliers')}
    />
  );
}
