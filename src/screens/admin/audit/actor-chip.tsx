import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { flattenPages } from '@/api/paged-query';
import { useUsersQuery } from '@/api/users';
import { FilterChip } from '@/components/ui/filter-chip';
import { usePagedOptionSearch } from '@/hooks/use-paged-option-search';

interface ActorChipProps {
  actor: UserSummary | undefined;
  onChange: (actor: UserSummary | undefined) => void;
}

/** Filters the audit list by the user who made the change. */
export function ActorChip({ actor, onChange }: ActorChipProps) {
  const { t } = useTranslation();
  const { q, getMenuProps } = usePagedOptionSearch();
  const usersQuery = useUsersQuery({ q });
  const users = flattenPages(usersQuery.data);

  return (
    <FilterChip
      label={t('admin.audit.actor')}
      options={users.map(({ id, fullName, email }) => ({ value: id, label: fullName, description: email }))}
      value={actor?.id}
      valueLabel={actor?.fullName}
      onChange={(userId) => onChange(users.find(({ id }) => id === userId))}
      onClear={() => onChange(undefined)}
      {...getMenuProps(usersQuery)}
    />
  );
}
