import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccessRequestsQuery } from '@/api/access-request-review';
import type { AccessRequestStatus } from '@/api/generated';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CardListSkeleton } from '@/components/ui/skeleton';

import { AccessRequestCard } from './access-request-card';

const STATUSES: AccessRequestStatus[] = ['pending', 'approved', 'rejected'];

function AccessRequestList({ status }: { status: AccessRequestStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestsQuery = useAccessRequestsQuery(status);
  return (
    <QueryList
      query={requestsQuery}
      getKey={(accessRequest) => accessRequest.id}
      renderItem={(accessRequest) => <AccessRequestCard accessRequest={accessRequest} />}
      skeleton={<CardListSkeleton hasIconTile />}
      emptyState={
        <EmptyState
          icon="key"
          title={t(`admin.requests.empty.${status}`)}
          message={t('admin.requests.emptyHint')}
          action={{
            label: t('admin.users.invite'),
            icon: 'userAdd',
            variant: 'secondary',
            onPress: () => navigation.navigate('InviteUser'),
          }}
        />
      }
    />
  );
}

export function AccessRequestsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<AccessRequestStatus>('pending');
  const options = STATUSES.map((value) => ({ value, label: t(`admin.requests.statuses.${value}`) }));
  return (
    <Screen
      title={t('admin.requests.title')}
      toolbar={<SegmentedControl options={options} value={status} onChange={setStatus} />}
    >
      <AccessRequestList key={status} status={status} />
    </Screen>
  );
}
