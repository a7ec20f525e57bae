import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated';
import { useUsersQuery } from '@/api/users';
import { BusinessUnitChip } from '@/components/business-units/business-unit-chip';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { NoResultsState } from '@/components/ui/empty-state';
import { FilterChip } from '@/components/ui/filter-chip';
import { IconButton } from '@/components/ui/icon-button';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { ROLES } from '@/lib/admin-schemas';

import { UserCard } from './user-card';

interface UserFilters {
  role?: Role;
  businessUnitId?: string;
  active?: false;
}

function UserFilterChips({
  filters,
  onChange,
}: {
  filters: UserFilters;
  onChange: (filters: UserFilters) => void;
}) {
  const { t } = useTranslation();
  const isDeactivatedOnly = filters.active === false;
  return (
    <ChipRow>
      <FilterChip
        label={t('admin.users.role')}
        options={ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) }))}
        value={filters.role}
        onChange={(role) => onChange({ ...filters, role })}
        onClear={() => onChange({ ...filters, role: undefined })}
      />
      <BusinessUnitChip
        businessUnitId={filters.businessUnitId}
        onChange={(businessUnitId) => onChange({ ...filters, businessUnitId })}
      />
      <Chip
        label={t('admin.users.deactivated')}
        isSelected={isDeactivatedOnly}
        onPress={() => onChange({ ...filters, active: isDeactivatedOnly ? undefined : false })}
      />
    </ChipRow>
  );
}

export function UsersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const [chipFilters, setChipFilters] = useState<UserFilters>({});
  const filters = { ...chipFilters, q };
  const usersQuery = useUsersQuery(filters);

  function clearFilters(): void {
    setQ('');
    setChipFilters({});
  }

  return (
    <Screen
      title={t('admin.users.title')}
      actions={
        <IconButton
          icon="upload"
          label={t('admin.users.import')}
          onPress={() => navigation.navigate('Imports', { kind: 'users' })}
        />
      }
      toolbar={
        <>
          <DebouncedSearchField placeholder={t('admin.users.search')} q={q} onSearch={setQ} />
          <UserFilterChips filters={chipFilters} onChange={setChipFilters} />
        </>
      }
      footer={
        <Button
          icon="userAdd"
          label={t('admin.users.invite')}
          onPress={() => navigation.navigate('InviteUser')}
        />
      }
    >
      <QueryList
        query={usersQuery}
        getKey={(user) => user.id}
        renderItem={(user) => <UserCard user={user} />}
        scrollResetKey={JSON.stringify(filters)}
        skeleton={<CardListSkeleton hasIconTile />}
        emptyState={<NoResultsState onClear={clearFilters} />}
      />
    </Screen>
  );
}
