import { useTranslation } from 'react-i18next';

import { useFailedEmailsQuery } from '@/api/failed-emails';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardListSkeleton } from '@/components/ui/skeleton';

import { FailedEmailCard } from './failed-email-card';

export function FailedEmailsScreen() {
  const { t } = useTranslation();
  const emailsQuery = useFailedEmailsQuery();
  return (
    <Screen title={t('admin.emails.title')}>
      <QueryList
        query={emailsQuery}
        getKey={(failedEmail) => failedEmail.id}
        renderItem={(failedEmail) => <FailedEmailCard failedEmail={failedEmail} />}
        skeleton={<CardListSkeleton hasIconTile />}
        emptyState={
          <EmptyState icon="email" title={t('admin.emails.empty')} message={t('admin.emails.emptyHint')} />
        }
      />
    </Screen>
  );
}
