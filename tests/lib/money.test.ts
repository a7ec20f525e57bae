import { calculateTotal } from '@/lib/money';

test('the total sums quantity times unit price', () => {
  expect(
    calculateTotal([
      { qty: 2, poUnitPrice: '4.25' },
      { qty: 1, poUnitPrice: '10.00' },
    ]),
  ).toBe('18.50');
});

test('half a cent rounds up', () => {
  expect(calculateTotal([{ qty: 1, poUnitPrice: '1.005' }])).toBe('1.01');
});

test('lines are summed before rounding', () => {
  const screwLine = { qty: 1, poUnitPrice: '0.035' };

  expect(calculateTotal([screwLine, screwLine])).toBe('0.07');
});
