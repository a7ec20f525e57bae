import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useBusinessUnitsQuery } from '@/api/business-units';
import type { BusinessUnitNode } from '@/api/generated';
import { RecordCard } from '@/components/admin/record-card';
import { StatusBadge } from '@/components/orders/status-badge';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryPlaceholder, StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { joinParts } from '@/lib/text';

// Deeper levels would leave no room for the name on a narrow phone.
const MAX_INDENT_COUNT = 5;

/** `nextDepth` is the depth of the next row, down to which the indent lines continue. */
function BusinessUnitRow({ node, nextDepth }: { node: BusinessUnitNode; nextDepth: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row">
      {Array.from({ length: Math.min(node.depth, MAX_INDENT_COUNT) }, (_, index) => (
        <View key={index} className={twJoin('me-2.5 ms-2 w-0.5 bg-muted/25', index < nextDepth && '-mb-3')} />
      ))}
      <View className="flex-1">
        <RecordCard
          leading={<IconTile icon="businessUnit" tint={node.active ? 'purple' : 'grey'} />}
          title={node.name}
          description={joinParts(node.code, node.currency)}
          detail={joinParts(
            t('admin.sites.count', { count: node.siteCount }),
            t('admin.users.count', { count: node.userCount }),
          )}
          badge={!node.active && <StatusBadge status="cancelled" label={t('admin.units.inactive')} />}
          onPress={() => navigation.navigate('BusinessUnit', { businessUnitId: node.id })}
        />
      </View>
    </View>
  );
}

export function BusinessUnitsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const treeQuery = useBusinessUnitsQuery();
  const nodes = treeQuery.data ?? [];
  const rows = nodes.map((node, index) => ({ node, nextDepth: nodes[index + 1]?.depth ?? 0 }));

  return (
    <Screen
      title={t('admin.units.title')}
      footer={
        <Button
          icon="plus"
          label={t('admin.units.add')}
          onPress={() => navigation.navigate('NewBusinessUnit')}
        />
      }
    >
      <ScreenList
        items={rows}
        getKey={({ node }) => node.id}
        renderItem={(row) => <BusinessUnitRow {...row} />}
        header={<StaleDataBanner query={treeQuery} />}
        footer={
          !treeQuery.data && (
            <QueryPlaceholder query={treeQuery} skeleton={<CardListSkeleton hasIconTile />} />
          )
        }
        onRefresh={treeQuery.refetch}
      />
    </Screen>
  );
}
