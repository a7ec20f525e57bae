/** The rules of the administration forms. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Role, StoreKind } from '@/api/generated';

import { allowBlank, createEmailSchema, createRequiredTextSchema } from './form-schemas';
import { createIntegerSchema, createPriceSchema } from './number-input';

export const ROLES = ['technician', 'approver', 'admin'] as const satisfies Role[];
export const STORE_KINDS = ['warehouse', 'crib', 'van'] as const satisfies StoreKind[];

const BUSINESS_UNIT_CODE_PATTERN = /^[A-Z0-9]{2,8}$/;
const AUTO_APPROVE_LIMIT_DECIMALS = 2;
const MIN_SERVICE_LEVEL_PERCENT = 50;
const MAX_SERVICE_LEVEL_PERCENT = 99;

export function createBusinessUnitSchema(t: TFunction, locale: string) {
  return z.object({
    name: createRequiredTextSchema(t),
    code: z.string().trim().toUpperCase().regex(BUSINESS_UNIT_CODE_PATTERN, t('admin.units.codeInvalid')),
    parentId: z.string(),
    country: z.string(),
    currency: z.string(),
    timeZone: z.string().min(1, t('forms.choiceRequired')),
    autoApproveLimit: createPriceSchema(t, locale, AUTO_APPROVE_LIMIT_DECIMALS),
    serviceLevelPercent: createIntegerSchema(t, MIN_SERVICE_LEVEL_PERCENT, MAX_SERVICE_LEVEL_PERCENT),
    billingAddress: z.string().trim(),
  });
}

export function createSiteSchema(t: TFunction) {
  return z.object({
    name: createRequiredTextSchema(t),
    businessUnitId: z.string(),
    deliveryAddress: z.string().trim(),
    externalSiteId: allowBlank(z.string()),
  });
}

export function createStoreSchema(t: TFunction) {
  return z.object({
    siteId: z.string(),
    name: createRequiredTextSchema(t),
    kind: z.enum(STORE_KINDS),
    selfService: z.boolean(),
  });
}

export function createAccessApprovalSchema(t: TFunction) {
  return z.object({ employeeId: createRequiredTextSchema(t), role: z.enum(ROLES) });
}

export function createUserSchema(t: TFunction) {
  return createAccessApprovalSchema(t).extend({
    fullName: createRequiredTextSchema(t),
    email: createEmailSchema(t),
    businessUnitId: z.string(),
    homeStoreId: z.string().nullable(),
    language: z.enum(['en', 'fr-CA', 'es']),
  });
}

export type BusinessUnitSchema = ReturnType<typeof createBusinessUnitSchema>;
export type UserSchema = ReturnType<typeof createUserSchema>;
