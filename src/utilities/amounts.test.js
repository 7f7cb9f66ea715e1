import { parseAmount, toAmountText } from './amounts';

const parse = (text, decimalSeparator, decimalPlaces = 3) =>
  parseAmount(text, { decimalSeparator, decimalPlaces });

test.each([
  ['12.5', '.', 12.5],
  ['12,5', ',', 12.5],
  ['1,234.5', '.', 1234.5],
  ['1.234,5', ',', 1234.5],
  ['1 234,5', ',', 1234.5],
  ['1,250', '.', 1250],
  ['1,250', ',', 1.25],
  [' 007 ', '.', 7],
  ['.5', '.', 0.5],
  ['5.', '.', 5],
  ['0', '.', 0],
  ['999999999999.999', '.', 999_999_999_999.999],
  ['1000000000000', '.', 1e12],
])('"%s" with the separator "%s" is %d', (text, decimalSeparator, value) => {
  expect(parse(text, decimalSeparator)).toEqual({ value });
});

test.each([
  ['12,5', '.', 'amount_unreadable'],
  ['12.5', ',', 'amount_unreadable'],
  ['0,125', '.', 'amount_unreadable'],
  ['1,23,456', '.', 'amount_unreadable'],
  ['1.2.3', '.', 'amount_unreadable'],
  ['1 2', '.', 'amount_unreadable'],
  ['1e3', '.', 'amount_unreadable'],
  ['.', '.', 'amount_unreadable'],
  [' ', '.', 'amount_required'],
  ['-5', '.', 'amount_negative'],
  ['1.2345', '.', 'too_many_decimals'],
  ['1000000000000.001', '.', 'amount_too_large'],
])('"%s" with the separator "%s" is refused as %s', (text, decimalSeparator, code) => {
  expect(parse(text, decimalSeparator).error.code).toBe(code);
});

test('a currency without a minor unit takes whole numbers only', () => {
  expect(parse('12.5', '.', 0).error.code).toBe('amount_not_whole');
});

test.each([0.001, 1.25, 1250, 1e12])('%d survives being shown for editing', value => {
  expect(parse(toAmountText(value, ','), ',')).toEqual({ value });
});
