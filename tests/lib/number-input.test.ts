import { allowBlank } from '@/lib/form-schemas';
import { i18n } from '@/lib/i18n';
import {
  createIntegerSchema,
  createPriceSchema,
  formatPriceInput,
  parsePriceInput,
} from '@/lib/number-input';

const t = i18n.getFixedT('en');

test('27,83 typed in fr-CA and saved twice stays 27.83', () => {
  const schema = createPriceSchema(t, 'fr-CA');

  const firstAmount = schema.parse('27,83');
  const secondAmount = schema.parse(formatPriceInput(firstAmount, 'fr-CA'));

  expect([firstAmount, secondAmount]).toEqual(['27.83', '27.83']);
});

test.each([
  ['en-US', '1.234', '1.234'],
  ['en-US', '.5', '0.5'],
  ['en-US', '27,83', '27.83'],
  ['fr-CA', '1,234', '1.234'],
  ['fr-CA', '0.035', '0.035'],
  ['es-MX', '27.83', '27.83'],
])('in %s, %s is parsed as %s', (locale, text, expectedAmount) => {
  expect(parsePriceInput(text, locale)).toBe(expectedAmount);
});

test.each([
  ['en-US', '1,234'],
  ['es-ES', '1.234'],
])('in %s, %s is refused as ambiguous', (locale, text) => {
  expect(parsePriceInput(text, locale)).toBeNull();
});

test.each(['', '-1', '1e3', '1,234.50', '0.00001', '12345678901'])('%j is not a price', (text) => {
  expect(parsePriceInput(text, 'en-US')).toBeNull();
});

test("a price error shows an example in the user's locale", () => {
  expect(createPriceSchema(t, 'fr-CA').safeParse('abc').error?.issues[0]?.message).toContain('1250,75');
});

test('a blank price is reported as missing', () => {
  expect(createPriceSchema(t, 'en-US').safeParse(' ').error?.issues[0]?.message).toBe('Fill in this field.');
});

test.each(['', '49', '100', '95.5'])('%j is not an integer from 50 to 99', (text) => {
  const { error } = createIntegerSchema(t, 50, 99).safeParse(text);

  expect(error?.issues[0]?.message).toBe('Enter a whole number from 50 to 99.');
});

test.each([
  [' ', null],
  ['0', 0],
])('an optional integer field parses %j as %j', (text, expectedValue) => {
  expect(allowBlank(createIntegerSchema(t, 0, 9)).parse(text)).toBe(expectedValue);
});
