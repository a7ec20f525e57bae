import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useSaveBusinessUnitMutation } from '@/api/business-units';
import type { BusinessUnitResponse } from '@/api/generated';
import { useFieldError } from '@/hooks/use-field-error';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { type RecordForm, useRecordForm } from '@/hooks/use-record-form';
import { type BusinessUnitSchema, createBusinessUnitSchema } from '@/lib/admin-schemas';
import { hasErrorCode } from '@/lib/api-error';
import { formatPriceInput } from '@/lib/number-input';
import { useCurrentUser } from '@/stores/session-store';

const DEFAULT_SERVICE_LEVEL_PERCENT = 95;

export interface BusinessUnitForm extends RecordForm<
  z.input<BusinessUnitSchema>,
  z.output<BusinessUnitSchema>
> {
  mutation: ReturnType<typeof useSaveBusinessUnitMutation>;
}

/** A new business unit starts below the administrator's own, in the same region. */
export function useBusinessUnitForm(businessUnit: BusinessUnitResponse | undefined): BusinessUnitForm {
  const { t } = useTranslation();
  const { locale } = useLocaleFormat();
  const ownBusinessUnit = useCurrentUser().businessUnit;
  const { country, currency, timeZone } = businessUnit ?? ownBusinessUnit;

  const storedValues = {
    name: businessUnit?.name ?? '',
    code: businessUnit?.code ?? '',
    parentId: businessUnit?.parentId ?? ownBusinessUnit.id,
    country,
    currency,
    timeZone,
    autoApproveLimit: formatPriceInput(businessUnit?.autoApproveLimit ?? '0', locale),
    serviceLevelPercent: String(businessUnit?.serviceLevelPercent ?? DEFAULT_SERVICE_LEVEL_PERCENT),
    billingAddress: businessUnit?.billingAddress ?? '',
  };
  const saveMutation = useSaveBusinessUnitMutation(businessUnit?.id);
  const form = useRecordForm(createBusinessUnitSchema(t, locale), storedValues, saveMutation.mutate);
  const isCodeTaken = hasErrorCode(saveMutation.error, 'duplicate_business_unit_code');
  const mutation = useFieldError(saveMutation, form.setError, isCodeTaken && 'code');
  return { ...form, mutation };
}
