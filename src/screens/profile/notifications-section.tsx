import { useTranslation } from 'react-i18next';

import { useUpdateProfileMutation } from '@/api/profile';
import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/menu-row';
import { OfflineHint } from '@/components/ui/notice';
import { GroupTitle } from '@/components/ui/section-title';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCurrentUser } from '@/stores/session-store';

/** SwitchRow props that show the new value while it is saved, and the stored value after a failure. */
function usePreferenceSwitch(name: 'notifyPartialEmail' | 'notifyPush') {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useUpdateProfileMutation();

  return {
    isOn: Boolean(isPending ? variables[name] : user[name]),
    disabled: !isOnline,
    onChange: (isOn: boolean) => mutate({ [name]: isOn }),
  };
}

export function NotificationsSection() {
  const { t } = useTranslation();
  const emailSwitch = usePreferenceSwitch('notifyPartialEmail');
  const pushSwitch = usePreferenceSwitch('notifyPush');

  return (
    <>
      <GroupTitle title={t('inbox.title')} />
      <RowGroup>
        <SwitchRow icon="email" tint="orange" label={t('inbox.preferences.partialEmail')} {...emailSwitch} />
        <SwitchRow
          icon="bell"
          tint="green"
          label={t('inbox.preferences.push')}
          description={t('inbox.preferences.pushHint')}
          {...pushSwitch}
        />
      </RowGroup>
      <OfflineHint />
    </>
  );
}
