import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdminOverviewQuery } from '@/api/admin';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { ErrorNotice } from '@/components/ui/notice';
import { StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { GroupTitle } from '@/components/ui/section-title';
import { useCurrentUser } from '@/stores/session-store';

import { PartsSection } from './parts-section';
import { SetupSection } from './setup-section';

function OrganizationSection({ requestCount }: { requestCount: number | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <GroupTitle title={t('admin.sections.organization')} />
      <RowGroup>
        <MenuRow
          icon="key"
          tint="orange"
          label={t('admin.requests.title')}
          value={requestCount ? t('admin.requests.waitingCount', { requestCount }) : undefined}
          onPress={() => navigation.navigate('AccessRequests')}
        />
        <MenuRow
          icon="users"
          tint="blue"
          label={t('admin.users.title')}
          onPress={() => navigation.navigate('Users')}
        />
        <MenuRow
          icon="businessUnit"
          tint="purple"
          label={t('admin.units.title')}
          onPress={() => navigation.navigate('BusinessUnits')}
        />
        <MenuRow
          icon="site"
          tint="green"
          label={t('admin.sites.title')}
          onPress={() => navigation.navigate('Sites')}
        />
      </RowGroup>
    </>
  );
}

function ActivitySection({ failedEmailCount }: { failedEmailCount: number | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <GroupTitle title={t('admin.sections.activity')} />
      <RowGroup>
        <MenuRow
          icon="history"
          tint="grey"
          label={t('admin.audit.title')}
          onPress={() => navigation.navigate('Audit')}
        />
        <MenuRow
          icon="email"
          tint="rose"
          label={t('admin.emails.title')}
          value={failedEmailCount ? String(failedEmailCount) : undefined}
          onPress={() => navigation.navigate('FailedEmails')}
        />
      </RowGroup>
    </>
  );
}

export function AdminScreen() {
  const { t } = useTranslation();
  const { businessUnit } = useCurrentUser();
  const overviewQuery = useAdminOverviewQuery();
  const overview = overviewQuery.data;

  return (
    <Screen title={t('admin.title')} subtitle={businessUnit.name}>
      <ScreenScrollView onRefresh={overviewQuery.refetch}>
        <StaleDataBanner query={overviewQuery} />
        {overviewQuery.isLoadingError && (
          <ErrorNotice error={overviewQuery.error} onRetry={overviewQuery.refetch} />
        )}
        {overview && <SetupSection checklist={overview.checklist} />}
        <OrganizationSection requestCount={overview?.pendingAccessRequestCount} />
        <PartsSection />
        <ActivitySection failedEmailCount={overview?.failedEmailCount} />
      </ScreenScrollView>
    </Screen>
  );
}
