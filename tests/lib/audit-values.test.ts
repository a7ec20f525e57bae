import type { AuditField } from '@/api/generated';
import { formatAuditValue } from '@/lib/audit-values';
import { i18n } from '@/lib/i18n';
import { createLocaleFormat } from '@/lib/locale-format';

const t = i18n.getFixedT('en');
const localeFormat = createLocaleFormat(t, 'en-US', 'USD');

test.each<[AuditField, string | null, string]>([
  ['role', 'admin', 'Administrator'],
  ['active', 'false', 'Inactive'],
  ['self_service', 'true', 'On'],
  ['service_level_percent', '95', '95%'],
  ['lead_time_days', '1', '1 day'],
  ['punchout_protocol', 'cxml', 'cXML'],
  ['min', '0', '0'],
  ['bin', null, 'Not set'],
])('the %s value %j reads %j', (field, value, expectedText) => {
  expect(formatAuditValue(t, localeFormat, { field, currency: null }, value)).toBe(expectedText);
});

test("a price keeps the entry's currency", () => {
  expect(formatAuditValue(t, localeFormat, { field: 'pack_price', currency: 'CAD' }, '12.5000')).toBe(
    'CA$12.50',
  );
});
