import { calculateProgressPercentage } from '@/lib/import-status';

test.each([
  [0, 0, 0],
  [999, 1000, 99],
  [1200, 1000, 100],
])('%i of %i rows is %i percent', (processedRowCount, totalRowCount, expected) => {
  expect(calculateProgressPercentage({ processedRowCount, totalRowCount })).toBe(expected);
});
