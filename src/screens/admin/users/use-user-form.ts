import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { AdminUserResponse, UserInviteRequest } from '@/api/generated';
import { type RecordForm, useRecordForm } from '@/hooks/use-record-form';
import { createUserSchema, type UserSchema } from '@/lib/admin-schemas';
import type { FormSubmission } from '@/lib/form-submission';
import { useCurrentUser } from '@/stores/session-store';

export type UserForm = RecordForm<z.input<UserSchema>, z.output<UserSchema>>;

/** An invitation starts with the administrator's business unit and language. */
export function useUserForm(
  user: AdminUserResponse | undefined,
  onSubmit: (submission: FormSubmission<UserInviteRequest>) => void,
): UserForm {
  const { t } = useTranslation();
  const admin = useCurrentUser();
  const storedValues = {
    fullName: user?.fullName ?? '',
    email: user?.email ?? '',
    employeeId: user?.employeeId ?? '',
    role: user?.role ?? 'technician',
    businessUnitId: user?.businessUnit.id ?? admin.businessUnitId,
    homeStoreId: user?.homeStore?.id ?? null,
    language: admin.language,
  };
  return useRecordForm(createUserSchema(t), storedValues, onSubmit);
}
