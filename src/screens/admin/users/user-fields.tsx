import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AdminUserResponse } from '@/api/generated';
import { ExternalIdField } from '@/components/admin/external-id-field';
import { RoleField } from '@/components/admin/role-field';
import { BusinessUnitField } from '@/components/business-units/business-unit-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { createNextKeyProps } from '@/components/ui/next-key-props';
import { Notice } from '@/components/ui/notice';
import { ReadOnlyField } from '@/components/ui/read-only-field';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { addEmailWrapPoint } from '@/lib/text';
import { useCurrentUser } from '@/stores/session-store';

import { HomeStoreField } from './home-store-field';
import type { UserForm } from './use-user-form';

/** `user` is undefined for an invitation. */
export function UserFields({ form, user }: { form: UserForm; user?: AdminUserResponse }) {
  const { t } = useTranslation();
  const admin = useCurrentUser();
  const { control, setFocus } = form;
  const roleField = useController({ control, name: 'role' }).field;
  const businessUnitField = useController({ control, name: 'businessUnitId' }).field;
  const homeStoreField = useController({ control, name: 'homeStoreId' }).field;
  const isReducingOwnAccess =
    user?.id === admin.id &&
    (roleField.value !== 'admin' || businessUnitField.value !== admin.businessUnitId);

  function selectBusinessUnit(businessUnitId: string): void {
    if (businessUnitId !== businessUnitField.value) homeStoreField.onChange(null);
    businessUnitField.onChange(businessUnitId);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t('admin.users.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
        {...createNextKeyProps(() => setFocus(user ? 'employeeId' : 'email'))}
        maxLength={MAX_NAME_LENGTH}
      />
      {user ? (
        <ReadOnlyField
          label={t('auth.email')}
          value={addEmailWrapPoint(user.email)}
          hint={t('admin.users.emailReadOnly')}
        />
      ) : (
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email')}
          hint={t('admin.users.emailHint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          {...createNextKeyProps(() => setFocus('employeeId'))}
        />
      )}
      <ExternalIdField control={control} name="employeeId" label={t('admin.users.employeeId')} />
      <RoleField value={roleField.value} onChange={roleField.onChange} />
      {isReducingOwnAccess && <Notice tone="warning" message={t('admin.users.ownAccessWarning')} />}
      <BusinessUnitField value={businessUnitField.value} onChange={selectBusinessUnit} />
      <HomeStoreField
        businessUnitId={businessUnitField.value}
        savedStore={user?.homeStore}
        value={homeStoreField.value}
        onChange={homeStoreField.onChange}
      />
    </>
  );
}
