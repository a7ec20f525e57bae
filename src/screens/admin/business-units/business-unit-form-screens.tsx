import type { StaticScreenProps } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useBusinessUnitActivationMutation, useBusinessUnitQuery } from '@/api/business-units';
import type { BusinessUnitResponse } from '@/api/generated';
import { ActivationButton } from '@/components/admin/activation-button';
import { HistoryButton } from '@/components/admin/history-button';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { FormSkeleton } from '@/components/ui/skeleton';
import { useCurrentUser } from '@/stores/session-store';

import { BusinessUnitFields } from './business-unit-fields';
import { useBusinessUnitForm } from './use-business-unit-form';

export function NewBusinessUnitScreen() {
  const { t } = useTranslation();
  const form = useBusinessUnitForm(undefined);
  return (
    <FormScreen
      {...form.screenProps}
      title={t('admin.units.new')}
      mutation={form.mutation}
      savedMessage={t('admin.units.added')}
    >
      <BusinessUnitFields form={form} />
    </FormScreen>
  );
}

function describeDeactivation(
  t: TFunction,
  { subtreeUserCount, activeDescendantCount }: BusinessUnitResponse,
): string {
  const sentences = [
    activeDescendantCount > 0 && t('admin.units.descendantsAffected', { count: activeDescendantCount }),
    subtreeUserCount > 0
      ? t('admin.units.usersAffected', { count: subtreeUserCount })
      : t('admin.units.noUsersAffected'),
    t('admin.units.historyKept'),
  ];
  return sentences.filter(Boolean).join(' ');
}

function BusinessUnitEditor({ businessUnit }: { businessUnit: BusinessUnitResponse }) {
  const { t } = useTranslation();
  const { id, name, active } = businessUnit;
  const isOwnBusinessUnit = useCurrentUser().businessUnitId === id;
  const activationMutation = useBusinessUnitActivationMutation(id);
  const form = useBusinessUnitForm(businessUnit);

  return (
    <FormScreen
      {...form.screenProps}
      title={name}
      actions={<HistoryButton entityId={id} entityName={name} />}
      mutation={form.mutation}
    >
      {!active && <Notice tone="warning" icon="block" message={t('admin.units.inactiveNotice')} />}
      <BusinessUnitFields form={form} businessUnit={businessUnit} />
      {!isOwnBusinessUnit && (
        <ActivationButton
          name={name}
          isActive={active}
          consequence={describeDeactivation(t, businessUnit)}
          mutation={activationMutation}
        />
      )}
    </FormScreen>
  );
}

export function BusinessUnitScreen({ route }: StaticScreenProps<{ businessUnitId: string }>) {
  const { t } = useTranslation();
  const query = useBusinessUnitQuery(route.params.businessUnitId);
  if (!query.data)
    return <PlaceholderScreen title={t('admin.units.unit')} query={query} skeleton={<FormSkeleton />} />;
  return <BusinessUnitEditor key={query.data.id} businessUnit={query.data} />;
}
