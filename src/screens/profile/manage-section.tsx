import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdminOverviewQuery } from '@/api/admin';
import { ExportsRow } from '@/components/documents/exports-row';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { GroupTitle } from '@/components/ui/section-title';
import { useIsAdmin, useIsApprover } from '@/stores/session-store';

function AdminRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCount = useAdminOverviewQuery().data?.pendingAccessRequestCount;
  return (
    <MenuRow
      icon="admin"
      tint="rose"
      label={t('admin.title')}
      value={requestCount ? t('admin.requestCount', { count: requestCount }) : undefined}
      onPress={() => navigation.navigate('Admin')}
    />
  );
}

export function ManageSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isApprover = useIsApprover();
  const isAdmin = useIsAdmin();
  if (!isApprover) return null;

  return (
    <>
      <GroupTitle title={t('admin.manage')} />
      <RowGroup>
        <MenuRow
          icon="chart"
          tint="cyan"
          label={t('reports.title')}
          onPress={() => navigation.navigate('Reports')}
        />
        {isAdmin ? <AdminRow /> : <ExportsRow />}
      </RowGroup>
    </>
  );
}
