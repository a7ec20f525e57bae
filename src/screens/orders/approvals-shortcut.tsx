import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDashboardQuery } from '@/api/dashboard';
import { RowGroup } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { useIsApprover } from '@/stores/session-store';

export function ApprovalsShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isApprover = useIsApprover();
  const count = useDashboardQuery().data?.pendingApprovalCount;
  if (!isApprover) return null;

  return (
    <RowGroup>
      <MenuRow
        icon="approval"
        tint="orange"
        label={t('approvals.title')}
        value={count ? t('approvals.waiting', { count }) : undefined}
        onPress={() => navigation.navigate('Approvals')}
      />
    </RowGroup>
  );
}
