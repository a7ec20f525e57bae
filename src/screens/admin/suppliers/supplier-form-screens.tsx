import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBusinessUnitsQuery } from '@/api/business-units';
import type { SupplierResponse } from '@/api/generated';
import { useSaveSupplierMutation, useSupplierQuery } from '@/api/suppliers';
import { RowGroup } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { FormSelectField } from '@/components/ui/form-select-field';
import { FormSwitchRow } from '@/components/ui/form-switch-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { FormSkeleton } from '@/components/ui/skeleton';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useFieldError } from '@/hooks/use-field-error';
import { createSupplierSchema, findRefusedField, getSupplierFormValues } from '@/lib/supplier-form';
import { useCurrentUser } from '@/stores/session-store';

import { ConnectionFields } from './supplier-fields';

interface SupplierEditorProps {
  /** Undefined for a new supplier. */
  supplier?: SupplierResponse;
  title: string;
  savedMessage?: string;
  onSaved?: (supplier: SupplierResponse) => void;
}

function SupplierEditor({ supplier, ...screenProps }: SupplierEditorProps) {
  const { t } = useTranslation();
  const { businessUnit } = useCurrentUser();
  const { data: businessUnits = [businessUnit] } = useBusinessUnitsQuery();
  const currencies = [...new Set(businessUnits.map(({ currency }) => currency))];
  const saveMutation = useSaveSupplierMutation(supplier?.id);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createSupplierSchema(t, supplier?.hasSharedSecret ?? false)),
    defaultValues: getSupplierFormValues(supplier, businessUnit.currency),
  });
  const mutation = useFieldError(saveMutation, setError, findRefusedField(saveMutation.error));

  return (
    <FormScreen
      {...screenProps}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit((request) => saveMutation.mutate(request))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('supplierAdmin.name')}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
      />
      {!supplier && currencies.length > 1 && (
        <FormSelectField
          control={control}
          name="currency"
          label={t('supplierAdmin.currency')}
          hint={t('supplierAdmin.currencyHint')}
          options={currencies.map((currency) => ({ value: currency, label: currency }))}
        />
      )}
      {supplier && (
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="active"
            icon="checkCircle"
            tint="green"
            label={t('supplierAdmin.active')}
            description={t('supplierAdmin.activeHint')}
          />
        </RowGroup>
      )}
      <ConnectionFields control={control} supplier={supplier} />
    </FormScreen>
  );
}

export function NewSupplierScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SupplierEditor
      title={t('supplierAdmin.new')}
      savedMessage={t('supplierAdmin.added')}
      onSaved={({ id }) => navigation.dispatch(StackActions.replace('Supplier', { supplierId: id }))}
    />
  );
}

export function EditSupplierScreen({ route }: StaticScreenProps<{ supplierId: string }>) {
  const { t } = useTranslation();
  const supplierQuery = useSupplierQuery(route.params.supplierId);
  const supplier = supplierQuery.data;
  if (!supplier)
    return (
      <PlaceholderScreen title={t('supplierAdmin.edit')} query={supplierQuery} skeleton={<FormSkeleton />} />
    );
  return <SupplierEditor key={supplier.id} title={t('supplierAdmin.edit')} supplier={supplier} />;
}
