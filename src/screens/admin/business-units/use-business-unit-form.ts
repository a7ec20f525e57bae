import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { BusinessUnitCreateRequest, BusinessUnitResponse } from '@/api/generated';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { type RecordForm, useRecordForm } from '@/hooks/use-record-form';
import { type BusinessUnitSchema, createBusinessUnitSchema } from '@/lib/admin-schemas';
import type { FormSubmission } from '@/lib/form-submission';
import { formatPriceInput } from '@/lib/number-input';
import { useCurrentUser } from '@/stores/session-store';

const DEFAULT_SERVICE_LEVEL_PERCENT = 95;

export type BusinessUnitForm = RecordForm<z.input<BusinessUnitSchema>, z.output<BusinessUnitSchema>>;

/** A new business unit starts below the administrator's own, in the same region. */
export function useBusinessUnitForm(
  businessUnit: BusinessUnitResponse | undefined,
  onSubmit: (submission: FormSubmission<BusinessUnitCreateRequest>) => void,
): BusinessUnitForm {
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
  return useRecordForm(createBusinessUnitSchema(t, locale), storedValues, onSubmit);
}
