import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdminSiteQuery, useSaveSiteMutation, useSiteActivationMutation } from '@/api/admin-sites';
import type { AdminSiteResponse } from '@/api/generated';
import { ActivationButton } from '@/components/admin/activation-button';
import { ExternalIdField } from '@/components/admin/external-id-field';
import { BusinessUnitField } from '@/components/business-units/business-unit-field';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { createNextKeyProps } from '@/components/ui/next-key-props';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { FormSkeleton } from '@/components/ui/skeleton';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { useRecordForm } from '@/hooks/use-record-form';
import { createSiteSchema } from '@/lib/admin-schemas';
import { useCurrentUser } from '@/stores/session-store';

function SiteActivationButton({ site }: { site: AdminSiteResponse }) {
  const { t } = useTranslation();
  const mutation = useSiteActivationMutation(site.id);
  return (
    <ActivationButton
      name={site.name}
      isActive={site.active}
      consequence={t('admin.sites.deactivateDescription')}
      mutation={mutation}
    />
  );
}

interface SiteEditorProps {
  /** Undefined for a new site. */
  site?: AdminSiteResponse;
  title: string;
  savedMessage?: string;
  onSaved?: (site: AdminSiteResponse) => void;
}

function SiteEditor({ site, ...screenProps }: SiteEditorProps) {
  const { t } = useTranslation();
  const admin = useCurrentUser();
  const saveMutation = useSaveSiteMutation(site?.id);
  const storedValues = {
    name: site?.name ?? '',
    businessUnitId: site?.businessUnitId ?? admin.businessUnitId,
    deliveryAddress: site?.deliveryAddress ?? '',
    externalSiteId: site?.externalSiteId ?? '',
  };
  const form = useRecordForm(createSiteSchema(t), storedValues, saveMutation.mutate);

  return (
    <FormScreen
      {...screenProps}
      {...form.screenProps}
      subtitle={site?.businessUnitName}
      mutation={saveMutation}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('admin.name')}
        autoCapitalize="words"
        {...createNextKeyProps(() => form.setFocus('deliveryAddress'))}
        maxLength={MAX_NAME_LENGTH}
      />
      {!site && (
        <Controller
          control={form.control}
          name="businessUnitId"
          render={({ field }) => (
            <BusinessUnitField
              value={field.value}
              onChange={field.onChange}
              hint={t('admin.sites.unitHint')}
            />
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="deliveryAddress"
        label={t('admin.sites.deliveryAddress')}
        hint={t('admin.sites.deliveryAddressHint')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <ExternalIdField
        control={form.control}
        name="externalSiteId"
        label={t('admin.sites.externalId')}
        hint={t('admin.sites.externalIdHint')}
      />
      {site && <SiteActivationButton site={site} />}
    </FormScreen>
  );
}

export function NewSiteScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SiteEditor
      title={t('admin.sites.new')}
      savedMessage={t('admin.sites.added')}
      onSaved={(site) => navigation.dispatch(StackActions.replace('Site', { siteId: site.id }))}
    />
  );
}

export function EditSiteScreen({ route }: StaticScreenProps<{ siteId: string }>) {
  const { t } = useTranslation();
  const siteQuery = useAdminSiteQuery(route.params.siteId);
  if (!siteQuery.data)
    return <PlaceholderScreen title={t('admin.sites.edit')} query={siteQuery} skeleton={<FormSkeleton />} />;
  return <SiteEditor key={siteQuery.data.id} title={t('admin.sites.edit')} site={siteQuery.data} />;
}
