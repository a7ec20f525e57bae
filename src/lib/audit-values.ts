import type { TFunction } from 'i18next';

import type { AuditEntryResponse, AuditField } from '@/api/generated';

import { ROLES } from './admin-schemas';
import type { LocaleFormat } from './locale-format';

const PROTOCOL_NAMES: Record<string, string> = { cxml: 'cXML', oci: 'OCI' };

/** The server records that a secret changed, and neither of its values. */
export function isSecretField(field: AuditField): boolean {
  return field.startsWith('encrypted_');
}

/** Returns an audit entry's `oldValue` or `newValue`, which is database text, in the user's words. */
export function formatAuditValue(
  t: TFunction,
  { formatMoney }: LocaleFormat,
  { field, currency }: Pick<AuditEntryResponse, 'field' | 'currency'>,
  value: string | null,
): string {
  if (!value) return t('admin.audit.values.none');
  switch (field) {
    case 'role': {
      const role = ROLES.find((candidate) => candidate === value);
      return role ? t(`common.roles.${role}`) : value;
    }
    case 'active':
      return t(value === 'true' ? 'admin.active' : 'admin.inactive');
    case 'self_service':
      return t(value === 'true' ? 'admin.audit.values.on' : 'admin.audit.values.off');
    case 'auto_approve_limit':
    case 'pack_price':
      return formatMoney(value, currency ?? undefined);
    case 'service_level_percent':
      return t('admin.audit.values.percent', { value });
    case 'lead_time_days':
      return t('common.dayCount', { count: Number(value) });
    case 'punchout_protocol':
      return PROTOCOL_NAMES[value] ?? value;
    default:
      return value;
  }
}
