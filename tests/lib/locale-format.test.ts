import { formatIsoDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { createLocaleFormat } from '@/lib/locale-format';

test.each([
  ['en-US', 'USD', '1234.5', '$1,234.50'],
  ['en-US', 'USD', '0.035', '$0.035'],
  ['fr-CA', 'CAD', '27.83', '27,83\u00a0$'],
  ['es-MX', 'MXN', '1234.50', '$1,234.50'],
])('%s formats %s %s as %s', (locale, currency, amount, expected) => {
  expect(createLocaleFormat(i18n.t, locale, currency).formatMoney(amount)).toBe(expected);
});

test('a plain date keeps its day in any time zone', () => {
  expect(createLocaleFormat(i18n.t, 'en-US', 'USD').formatDate('2020-01-01')).toBe('Jan 1, 2020');
});

test('a time of today has no date', () => {
  const { formatTime } = createLocaleFormat(i18n.t, 'en-US', 'USD');

  expect(formatTime(`${formatIsoDate(new Date())}T09:12`)).toMatch(/^9:12\sAM$/);
});

test('a time of another day has its date', () => {
  const { formatTime } = createLocaleFormat(i18n.t, 'en-US', 'USD');

  expect(formatTime('2020-01-08T09:12')).toMatch(/^Jan 8, 2020, 9:12\sAM$/);
});
