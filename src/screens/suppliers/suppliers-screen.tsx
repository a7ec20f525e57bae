import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SupplierSummary } from '@/api/generated';
import { usePunchoutSuppliersQuery } from '@/api/punchout';
import { useSearchCatalogAction } from '@/components/catalog/use-search-catalog-action';
import { SavingsCard } from '@/components/punchout/savings-card';
import { UnreviewedCarts } from '@/components/punchout/unreviewed-carts';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { GroupTitle } from '@/components/ui/section-title';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';

function SupplierCard({ supplier }: { supplier: SupplierSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Shop', { supplierId: supplier.id, supplierName: supplier.name })}
      className="flex-row items-center"
    >
      <IconTile icon="supplier" tint="blue" size={48} />
      <View className="flex-1">
        <Text variant="strong" className="text-lg">
          {supplier.name}
        </Text>
        <Text variant="caption">{t('punchout.openShop')}</Text>
      </View>
      <Icon name="arrowUpRight" size={20} color="muted" />
    </Card>
  );
}

export function SuppliersScreen() {
  const { t } = useTranslation();
  const searchCatalogAction = useSearchCatalogAction();
  const suppliersQuery = usePunchoutSuppliersQuery();
  const hasSuppliers = Boolean(suppliersQuery.data?.pages[0]?.items.length);

  return (
    <Screen title={t('punchout.suppliers')}>
      <QueryList
        query={suppliersQuery}
        getKey={(supplier) => supplier.id}
        renderItem={(supplier) => <SupplierCard supplier={supplier} />}
        header={
          <>
            {hasSuppliers && <SavingsCard title={t('punchout.intro')} message={t('punchout.introHint')} />}
            <UnreviewedCarts />
            {hasSuppliers && <GroupTitle title={t('punchout.shops')} />}
          </>
        }
        skeleton={<CardListSkeleton cardCount={3} hasImage />}
        emptyState={
          <EmptyState
            icon="supplier"
            title={t('punchout.noSuppliers')}
            message={t('punchout.noSuppliersHint')}
            action={searchCatalogAction}
          />
        }
      />
    </Screen>
  );
}
