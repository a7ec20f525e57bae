import { getMonthPeriod, getPresetPeriod } from '@/lib/report-periods';

const TODAY = new Date(2027, 2, 31);

test.each([
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['last3Months', '2027-01-01', '2027-03-31'],
  ['last6Months', '2026-10-01', '2027-03-31'],
  ['last12Months', '2026-04-01', '2027-03-31'],
  ['thisYear', '2027-01-01', '2027-03-31'],
] as const)('on March 31, %s is %s to %s', (preset, dateFrom, dateTo) => {
  expect(getPresetPeriod(preset, TODAY)).toEqual({ dateFrom, dateTo });
});

test.each([
  ['2027-01', '2027-01-15', '2027-01-31'],
  ['2027-02', '2027-02-01', '2027-02-28'],
  ['2027-03', '2027-03-01', '2027-03-10'],
])('month %s is clipped to the period', (month, dateFrom, dateTo) => {
  expect(getMonthPeriod(month, { dateFrom: '2027-01-15', dateTo: '2027-03-10' })).toEqual({
    dateFrom,
    dateTo,
  });
});
