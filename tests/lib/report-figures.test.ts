import { i18n } from '@/lib/i18n';
import { createLocaleFormat } from '@/lib/locale-format';
import { calculateRatio, sumTotalsByCurrency } from '@/lib/money';
import { describePeriod, formatDuration } from '@/lib/report-figures';
import { describeForecast, describeTimeLeft } from '@/lib/usage-text';

const t = i18n.getFixedT('en');
const format = createLocaleFormat(t, 'en-US', 'USD');

test.each([
  [950.4, '950'],
  [15_940, '15.9k'],
  [159_400, '159k'],
  [1_594_000, '1.6M'],
  [-1_200, '-1.2k'],
])('the compact form of %d is %s', (value, expected) => {
  expect(format.formatCompactNumber(value)).toBe(expected);
});

test.each([
  [0.25, '15 min'],
  [3.21, '3.2 h'],
  [60, '2.5 days'],
])('%d hours is formatted as %s', (hours, expected) => {
  expect(formatDuration(t, format, hours)).toBe(expected);
});

test('a period that began last year names both years', () => {
  const year = new Date().getFullYear();

  const description = describePeriod(format, { dateFrom: `${year - 1}-08-01`, dateTo: `${year}-01-10` });

  expect(description).toBe(`Aug\u00A01,\u00A0${year - 1} – Jan\u00A010,\u00A0${year}`);
});

test.each(['0.00', '-5.00'])('there is no ratio to a base of %s', (base) => {
  expect(calculateRatio('10.00', base)).toBeNull();
});

test('totals of different currencies are summed separately', () => {
  const sums = sumTotalsByCurrency([
    { currency: 'USD', total: '0.10' },
    { currency: 'CAD', total: '5.00' },
    { currency: 'USD', total: '0.20' },
  ]);

  expect(sums).toEqual([
    { currency: 'USD', total: '0.30' },
    { currency: 'CAD', total: '5.00' },
  ]);
});

test.each([
  [8.04, 'Forecast: 8 a week'],
  [0.8, 'Forecast: 0.8 a week'],
  [0.12, 'Forecast: 1 every 8 weeks'],
])('a weekly forecast of %d is described as "%s"', (weeklyForecast, expected) => {
  expect(describeForecast(t, format, weeklyForecast)).toBe(expected);
});

test('a part with no available stock has no time left', () => {
  expect(describeTimeLeft(t, { availableQty: 0, daysLeft: 0 })).toBe('None available');
});
