import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { LinkButton } from '@/components/ui/link-button';
import { useIsAdmin } from '@/stores/session-store';

/** Offers administrators both ways to fill the catalog. */
export function EmptyCatalog() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsAdmin()) return <EmptyState title={t('catalog.empty')} message={t('catalog.emptyHint')} />;

  return (
    <View>
      <EmptyState
        title={t('catalog.empty')}
        message={t('itemEditor.list.emptyHint')}
        action={{ label: t('imports.title'), icon: 'upload', onPress: () => navigation.navigate('Imports') }}
      />
      <View className="-mt-2 self-center pb-4">
        <LinkButton label={t('itemEditor.list.addOne')} onPress={() => navigation.navigate('NewItem')} />
      </View>
    </View>
  );
}
