import type { StaticScreenProps } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdminSiteQuery } from '@/api/admin-sites';
import { useAdminStoreQuery, useSaveStoreMutation, useStoreActivationMutation } from '@/api/admin-stores';
import type { AdminStoreResponse, SiteSummary, StoreKind } from '@/api/generated';
import { ActivationButton } from '@/components/admin/activation-button';
import { HistoryButton } from '@/components/admin/history-button';
import { RowGroup } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { FormSwitchRow } from '@/components/ui/form-switch-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { RadioField } from '@/components/ui/radio-field';
import { FormSkeleton } from '@/components/ui/skeleton';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useRecordForm } from '@/hooks/use-record-form';
import { createStoreSchema, STORE_KINDS } from '@/lib/admin-schemas';

function StoreActivationButton({ store }: { store: AdminStoreResponse }) {
  const { t } = useTranslation();
  const mutation = useStoreActivationMutation(store.id);
  return (
    <ActivationButton
      name={store.name}
      isActive={store.active}
      consequence={t('admin.stores.deactivateDescription')}
      mutation={mutation}
    />
  );
}

/** `store` is undefined for a new store. */
function StoreEditor({ site, store }: { site: SiteSummary; store?: AdminStoreResponse }) {
  const { t } = useTranslation();
  const saveMutation = useSaveStoreMutation(store?.id);
  const { name = '', kind = 'warehouse', selfService = false } = store ?? {};
  const form = useRecordForm(
    createStoreSchema(t),
    { siteId: site.id, name, kind, selfService },
    saveMutation.mutate,
  );
  const kindField = useController({ control: form.control, name: 'kind' }).field;
  const kindOptions = STORE_KINDS.map((value) => ({
    value,
    label: t(`common.storeKinds.${value}`),
    description: t(`admin.stores.kindDescriptions.${value}`),
  }));

  function selectKind(selectedKind: StoreKind): void {
    kindField.onChange(selectedKind);
    if (!store) form.setValue('selfService', selectedKind === 'van');
  }

  return (
    <FormScreen
      {...form.screenProps}
      title={store?.name ?? t('admin.stores.new')}
      subtitle={site.name}
      actions={store && <HistoryButton entityId={store.id} entityName={store.name} />}
      mutation={saveMutation}
      savedMessage={store ? undefined : t('admin.stores.added')}
    >
      {store?.active === false && (
        <Notice tone="warning" icon="block" message={t('admin.stores.inactiveNotice')} />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('admin.name')}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
      />
      <RadioField
        label={t('admin.stores.kind')}
        options={kindOptions}
        value={kindField.value}
        onChange={selectKind}
      />
      <RowGroup>
        <FormSwitchRow
          control={form.control}
          name="selfService"
          icon="scan"
          tint="cyan"
          label={t('admin.stores.selfService')}
          description={t('admin.stores.selfServiceHint')}
        />
      </RowGroup>
      {store && <StoreActivationButton store={store} />}
    </FormScreen>
  );
}

export function NewStoreScreen({ route }: StaticScreenProps<{ siteId: string }>) {
  const { t } = useTranslation();
  const siteQuery = useAdminSiteQuery(route.params.siteId);
  if (!siteQuery.data)
    return <PlaceholderScreen title={t('admin.stores.new')} query={siteQuery} skeleton={<FormSkeleton />} />;
  return <StoreEditor site={siteQuery.data} />;
}

export function EditStoreScreen({ route }: StaticScreenProps<{ storeId: string }>) {
  const { t } = useTranslation();
  const storeQuery = useAdminStoreQuery(route.params.storeId);
  const store = storeQuery.data;
  if (!store)
    return (
      <PlaceholderScreen title={t('admin.stores.store')} query={storeQuery} skeleton={<FormSkeleton />} />
    );
  return <StoreEditor key={store.id} site={store.site} store={store} />;
}
