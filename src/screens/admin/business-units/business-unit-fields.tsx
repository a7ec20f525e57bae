import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBusinessUnitsQuery } from '@/api/business-units';
import type { BusinessUnitResponse } from '@/api/generated';
import { useBusinessUnitOptions } from '@/components/business-units/use-business-unit-options';
import { FormIntegerField, FormPriceField } from '@/components/ui/form-number-fields';
import { FormTextField } from '@/components/ui/form-text-field';
import { ReadOnlyField } from '@/components/ui/read-only-field';
import { SectionTitle } from '@/components/ui/section-title';
import { SelectField } from '@/components/ui/select-field';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { collectSubtreeIds } from '@/lib/business-unit-tree';
import { useCurrentUser } from '@/stores/session-store';

import { RegionFields } from './region-fields';
import type { BusinessUnitForm } from './use-business-unit-form';

interface BusinessUnitFieldsProps {
  form: BusinessUnitForm;
  /** Undefined for a new business unit. */
  businessUnit?: BusinessUnitResponse;
}

function ParentField({ form, businessUnit }: BusinessUnitFieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'parentId' });
  const nodes = useBusinessUnitsQuery().data ?? [];
  const subtreeIds = businessUnit && collectSubtreeIds(nodes, businessUnit.id);
  const menuProps = useBusinessUnitOptions(
    field.value,
    (parent) => field.onChange(parent.id),
    ({ id, active }) => active && !subtreeIds?.has(id),
  );
  return <SelectField {...menuProps} label={t('admin.units.parent')} />;
}

export function BusinessUnitFields({ form, businessUnit }: BusinessUnitFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const isOwnBusinessUnit = useCurrentUser().businessUnitId === businessUnit?.id;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('admin.name')}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
      />
      {businessUnit?.isInUse ? (
        <ReadOnlyField
          label={t('admin.units.code')}
          value={businessUnit.code}
          hint={t('admin.units.inUseHint')}
        />
      ) : (
        <FormTextField
          control={control}
          name="code"
          label={t('admin.units.code')}
          hint={t('admin.units.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      {!isOwnBusinessUnit && <ParentField form={form} businessUnit={businessUnit} />}
      <SectionTitle title={t('admin.units.region')} />
      <RegionFields form={form} isCurrencyFixed={businessUnit?.isInUse ?? false} />
      <SectionTitle title={t('admin.units.purchasing')} />
      <FormPriceField
        control={control}
        name="autoApproveLimit"
        currency={currency}
        label={t('admin.units.autoApproveLimit')}
        hint={t('admin.units.autoApproveLimitHint')}
      />
      <FormIntegerField
        control={control}
        name="serviceLevelPercent"
        unit="%"
        label={t('admin.units.serviceLevel')}
        hint={t('admin.units.serviceLevelHint')}
      />
      <FormTextField
        control={control}
        name="billingAddress"
        label={t('admin.units.billingAddress')}
        hint={t('admin.units.billingAddressHint')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </>
  );
}
