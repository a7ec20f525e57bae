import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated';
import { RadioField } from '@/components/ui/radio-field';
import { ROLES } from '@/lib/admin-schemas';

export function RoleField({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`admin.users.roleDescriptions.${role}`),
  }));
  return <RadioField label={t('admin.users.role')} options={options} value={value} onChange={onChange} />;
}
