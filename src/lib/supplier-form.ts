/** The supplier form's values and rules. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { SupplierCreateRequest, SupplierResponse } from '@/api/generated';

import { hasErrorCode } from './api-error';
import { allowBlank, createEmailSchema, createRequiredTextSchema } from './form-schemas';

const IDENTITY_FIELDS = ['buyerDomain', 'buyerIdentity', 'supplierDomain', 'supplierIdentity'] as const;
const SERVER_CHECKED_FIELDS = ['punchoutUrl', 'orderUrl', 'sharedSecret', 'ociLogin'] as const;

export type ConnectionFieldName = (typeof IDENTITY_FIELDS | typeof SERVER_CHECKED_FIELDS)[number];

export interface SupplierFormValues extends Record<ConnectionFieldName, string> {
  name: string;
  currency: string;
  active: boolean;
  orderEmail: string;
  punchoutProtocol: 'none' | 'cxml' | 'oci';
}

const optionalText = allowBlank(z.string());

/** The secrets start blank, which keeps the stored ones. */
export function getSupplierFormValues(
  supplier: SupplierResponse | undefined,
  defaultCurrency: string,
): SupplierFormValues {
  return {
    name: supplier?.name ?? '',
    currency: supplier?.currency ?? defaultCurrency,
    active: supplier?.active ?? true,
    orderEmail: supplier?.orderEmail ?? '',
    orderUrl: supplier?.orderUrl ?? '',
    punchoutProtocol: supplier?.punchoutProtocol ?? 'none',
    punchoutUrl: supplier?.punchoutUrl ?? '',
    buyerDomain: supplier?.buyerDomain ?? '',
    buyerIdentity: supplier?.buyerIdentity ?? '',
    supplierDomain: supplier?.supplierDomain ?? '',
    supplierIdentity: supplier?.supplierIdentity ?? '',
    sharedSecret: '',
    ociLogin: '',
  };
}

export function usesCxml(connection: { punchoutProtocol: string | null; orderUrl: string | null }): boolean {
  return connection.punchoutProtocol === 'cxml' || Boolean(connection.orderUrl);
}

export function createSupplierSchema(
  t: TFunction,
  hasSharedSecret: boolean,
): z.ZodType<SupplierCreateRequest, SupplierFormValues> {
  return z
    .object({
      name: createRequiredTextSchema(t),
      currency: z.string(),
      active: z.boolean(),
      punchoutProtocol: z.enum(['none', 'cxml', 'oci']),
      punchoutUrl: optionalText,
      ociLogin: optionalText,
      orderEmail: allowBlank(createEmailSchema(t)),
      orderUrl: optionalText,
      buyerDomain: optionalText,
      buyerIdentity: optionalText,
      supplierDomain: optionalText,
      supplierIdentity: optionalText,
      sharedSecret: optionalText,
    })
    .superRefine((values, context) => {
      const requiredFields: ConnectionFieldName[] = [];
      if (values.punchoutProtocol !== 'none') requiredFields.push('punchoutUrl');
      if (usesCxml(values)) requiredFields.push(...IDENTITY_FIELDS);
      if (usesCxml(values) && !hasSharedSecret) requiredFields.push('sharedSecret');

      for (const field of requiredFields) {
        if (!values[field]) context.addIssue({ code: 'custom', path: [field], message: t('forms.required') });
      }
    })
    .transform(({ punchoutProtocol, ...values }) =>
      punchoutProtocol === 'none'
        ? { ...values, punchoutProtocol: null, punchoutUrl: null }
        : { ...values, punchoutProtocol },
    );
}

/** Returns the field that the server's refusal is about, if any. */
export function findRefusedField(error: unknown): ConnectionFieldName | 'name' | undefined {
  if (hasErrorCode(error, 'supplier_name_taken')) return 'name';
  if (!hasErrorCode(error, 'supplier_address_not_allowed', 'supplier_secret_required')) return undefined;
  return SERVER_CHECKED_FIELDS.find((field) => field === error.details.field);
}
