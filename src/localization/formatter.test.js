import { createFormatter } from './formatter';

const UNITS = { metric: 'units' };
const EUROS = { metric: 'revenue', currency: 'EUR' };

const buildFormatter = (language, deviceLocale = {}) =>
  createFormatter({
    language,
    today: '2027-03-18',
    deviceLocale: { languageCode: 'en', countryCode: 'GB', timeZone: 'UTC', ...deviceLocale },
  });

test.each([
  [6240, UNITS, '6,240 units'],
  [1, UNITS, '1 unit'],
  [12.125, UNITS, '12.125 units'],
  [159120, EUROS, '€159,120'],
  [99.5, EUROS, '€99.50'],
])('the amount %s in %j reads %s', (value, measure, expected) => {
  expect(buildFormatter('en').amount(value, measure)).toBe(expected);
});

test.each([
  [16252, EUROS, '€16,252.00'],
  [17182.9, EUROS, '€17,182.90'],
  [16252, { metric: 'revenue', currency: 'JPY' }, 'JP¥16,252'],
  [6240, UNITS, '6,240'],
])('in a column, %s in %j reads %s', (value, measure, expected) => {
  expect(buildFormatter('en').columnValue(value, measure)).toBe(expected);
});

test('Spanish chosen on an English phone uses Spanish separators', () => {
  expect(buildFormatter('es').number(12345.5)).toBe('12.345,5');
});

test('a Mexican phone keeps its own separators', () => {
  const format = buildFormatter('es', { languageCode: 'es', countryCode: 'MX' });

  expect(format.number(12345.5)).toBe('12,345.5');
});

test.each([
  ['en', '2027-03-01', '2027-03-31', '1–31 March'],
  ['es', '2027-03-01', '2027-03-31', '1–31 de marzo'],
  ['en', '2017-09-01', '2017-10-31', '1 Sep – 31 Oct 2017'],
  ['en', '2026-12-01', '2027-02-28', '1 Dec 2026 – 28 Feb 2027'],
])('in %s, %s to %s reads %s', (language, startDate, endDate, expected) => {
  expect(buildFormatter(language).period(startDate, endDate)).toBe(expected);
});

test('an error with an unknown code shows the server’s sentence', () => {
  const error = { status: 422, code: 'added_later', message: 'Not on Sundays.' };

  expect(buildFormatter('es').error(error)).toBe('Not on Sundays.');
});

test('a JavaScript error’s message is never shown', () => {
  expect(buildFormatter('en').error(new TypeError('x is undefined'))).toMatch(/went wrong/);
});
