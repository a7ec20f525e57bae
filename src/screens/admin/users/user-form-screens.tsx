import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AdminUserResponse } from '@/api/generated';
import {
  useResendInvitationMutation,
  useSaveUserMutation,
  useUserActivationMutation,
  useUserQuery,
} from '@/api/users';
import { ActivationButton } from '@/components/admin/activation-button';
import { HistoryButton } from '@/components/admin/history-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { FormSelectField } from '@/components/ui/form-select-field';
import { InlineMessage, Notice } from '@/components/ui/notice';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { FormSkeleton } from '@/components/ui/skeleton';
import { useFieldError } from '@/hooks/use-field-error';
import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorCode } from '@/lib/api-error';
import { LANGUAGE_OPTIONS } from '@/locales';
import { presentErrorToast, presentToast } from '@/stores/active-toast';
import { useCurrentUser } from '@/stores/session-store';

import { useUserForm } from './use-user-form';
import { UserFields } from './user-fields';

export function InviteUserScreen() {
  const { t } = useTranslation();
  const inviteMutation = useSaveUserMutation(undefined);
  const form = useUserForm(undefined, inviteMutation.mutate);
  const isEmailTaken = hasErrorCode(inviteMutation.error, 'account_exists');
  const mutation = useFieldError(inviteMutation, form.setError, isEmailTaken && 'email');
  return (
    <FormScreen
      {...form.screenProps}
      title={t('admin.users.invite')}
      mutation={mutation}
      submitLabel={t('admin.users.sendInvitation')}
      savedMessage={t('admin.users.invitationSent')}
    >
      <UserFields form={form} />
      <FormSelectField
        control={form.control}
        name="language"
        label={t('profile.language')}
        hint={t('admin.users.languageHint')}
        options={LANGUAGE_OPTIONS}
      />
    </FormScreen>
  );
}

function PendingInvitationCard({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useResendInvitationMutation(userId);

  function resendInvitation(): void {
    mutate(undefined, {
      onSuccess: () => presentToast({ message: t('admin.users.invitationResent') }),
      onError: presentErrorToast,
    });
  }

  return (
    <Card>
      <InlineMessage tone="warning" icon="clock" message={t('admin.users.invitationPending')} />
      <Button
        variant="secondary"
        icon="send"
        label={t('admin.users.resendInvitation')}
        isPending={isPending}
        disabled={!isOnline}
        onPress={resendInvitation}
      />
    </Card>
  );
}

function UserEditor({ user }: { user: AdminUserResponse }) {
  const { t } = useTranslation();
  const isOwnAccount = useCurrentUser().id === user.id;
  const saveMutation = useSaveUserMutation(user.id);
  const activationMutation = useUserActivationMutation(user.id);
  const form = useUserForm(user, saveMutation.mutate);

  return (
    <FormScreen
      {...form.screenProps}
      title={user.fullName}
      actions={<HistoryButton entityId={user.id} entityName={user.fullName} />}
      mutation={saveMutation}
    >
      {!user.active && <Notice tone="warning" icon="block" message={t('admin.users.inactiveNotice')} />}
      {user.isInvitationPending && <PendingInvitationCard userId={user.id} />}
      <UserFields form={form} user={user} />
      {!isOwnAccount && (
        <ActivationButton
          name={user.fullName}
          isActive={user.active}
          consequence={t('admin.users.deactivateDescription')}
          mutation={activationMutation}
        />
      )}
    </FormScreen>
  );
}

export function UserScreen({ route }: StaticScreenProps<{ userId: string }>) {
  const { t } = useTranslation();
  const userQuery = useUserQuery(route.params.userId);
  if (!userQuery.data)
    return <PlaceholderScreen title={t('admin.users.user')} query={userQuery} skeleton={<FormSkeleton />} />;
  return <UserEditor key={userQuery.data.id} user={userQuery.data} />;
}
