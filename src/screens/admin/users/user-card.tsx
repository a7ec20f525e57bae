import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminUserResponse } from '@/api/generated';
import { RecordCard } from '@/components/admin/record-card';
import { StatusBadge } from '@/components/orders/status-badge';
import { InitialsBadge } from '@/components/ui/initials-badge';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { addEmailWrapPoint, joinParts } from '@/lib/text';

export function UserCard({ user }: { user: AdminUserResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();

  function renderBadge(): ReactNode {
    if (!user.active) return <StatusBadge status="cancelled" label={t('admin.users.deactivated')} />;
    return (
      user.isInvitationPending && <StatusBadge status="pending_approval" label={t('admin.users.invited')} />
    );
  }

  return (
    <RecordCard
      leading={<InitialsBadge fullName={user.fullName} />}
      title={user.fullName}
      description={addEmailWrapPoint(user.email)}
      detail={joinParts(
        t(`common.roles.${user.role}`),
        !isNarrow && user.employeeId && t('profile.employeeId', { employeeId: user.employeeId }),
        user.businessUnit.code,
      )}
      badge={renderBadge()}
      onPress={() => navigation.navigate('User', { userId: user.id })}
    />
  );
}
