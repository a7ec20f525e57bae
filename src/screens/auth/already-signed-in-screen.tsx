import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSignOutMutation } from '@/api/session';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { deferNavigation } from '@/lib/deferred-navigation';
import { useCurrentUser } from '@/stores/session-store';

import type { SetPasswordParams } from './set-password-screen';

/** Opens in place of SetPassword when its link arrives during a session. */
export function AlreadySignedInScreen({ route }: StaticScreenProps<SetPasswordParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const signOutMutation = useSignOutMutation();

  function continueSignedOut(): void {
    deferNavigation({ routes: [{ name: 'SignIn' }, { name: 'SetPassword', params: route.params }] });
    signOutMutation.mutate();
  }

  return (
    <Screen
      title={t('auth.code.title')}
      footer={
        <>
          <Button label={t('auth.signedIn.signOut')} onPress={continueSignedOut} />
          <Button variant="secondary" label={t('auth.signedIn.stay')} onPress={navigation.goBack} />
        </>
      }
    >
      <ScreenScrollView>
        <EmptyState
          icon="key"
          title={t('auth.signedIn.title', { fullName: user.fullName })}
          message={t('auth.signedIn.message', { email: route.params?.email || user.email })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
