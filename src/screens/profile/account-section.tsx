import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSignOutMutation } from '@/api/session';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MenuRow } from '@/components/ui/menu-row';
import { GroupTitle } from '@/components/ui/section-title';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCurrentUser } from '@/stores/session-store';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPassword } = useCurrentUser();
  const signOutSheet = useDisclosure();
  const signOutMutation = useSignOutMutation();

  return (
    <>
      <GroupTitle title={t('profile.account')} />
      <RowGroup>
        {hasPassword && (
          <MenuRow
            icon="lock"
            tint="grey"
            label={t('auth.change.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <MenuRow icon="signOut" tint="rose" label={t('profile.signOut')} onPress={signOutSheet.open} />
      </RowGroup>
      <ConfirmSheet
        isOpen={signOutSheet.isOpen}
        onClose={signOutSheet.close}
        title={t('profile.signOutTitle')}
        description={t('profile.signOutDescription')}
        confirmLabel={t('profile.signOut')}
        isDestructive
        onConfirm={signOutMutation.mutate}
      />
    </>
  );
}
