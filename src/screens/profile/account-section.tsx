import { useTranslation } from 'react-i18next';

import { useSignOutMutation } from '@/api/session';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MenuRow } from '@/components/ui/menu-row';
import { GroupTitle } from '@/components/ui/section-title';
import { useDisclosure } from '@/hooks/use-disclosure';

export function AccountSection() {
  const { t } = useTranslation();
  const signOutSheet = useDisclosure();
  const signOutMutation = useSignOutMutation();

  return (
    <>
      <GroupTitle title={t('profile.account')} />
      <RowGroup>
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
