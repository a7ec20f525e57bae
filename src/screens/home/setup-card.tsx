import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAdminOverviewQuery } from '@/api/admin';
import { SetupProgress } from '@/components/admin/setup-progress';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { listRemainingSteps } from '@/lib/setup-checklist';
import { useSetupCardStore } from '@/stores/setup-card-store';

/** For administrators: opens the set-up checklist while it has steps left. */
export function SetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHidden = useSetupCardStore((state) => state.isHidden);
  const checklist = useAdminOverviewQuery().data?.checklist;
  if (isHidden || !checklist || listRemainingSteps(checklist).length === 0) return null;

  return (
    <Card className="gap-4">
      <SetupProgress checklist={checklist} tone="content" />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('admin.setup.hide')}
          onPress={() => useSetupCardStore.setState({ isHidden: true })}
          className="grow"
        />
        <Button
          label={t('admin.setup.continue')}
          onPress={() => navigation.navigate('Admin')}
          className="grow"
        />
      </ButtonRow>
    </Card>
  );
}
