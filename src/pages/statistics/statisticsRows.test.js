import { sortStatisticsRows } from './statisticsRows';

const buildRow = (name, value, currency = null) => ({
  name,
  currency,
  periodValue: value,
  actual: value,
  target: value,
  fulfilmentPercent: value,
});

const sortNames = (rows, sortBy, sortOrder) =>
  sortStatisticsRows(rows, { sortBy, sortOrder }).map(({ name }) => name);

describe.each(['periodValue', 'actual', 'target', 'fulfilmentPercent'])('by %s', column => {
  const rows = [
    buildRow('missing 1', null),
    buildRow('tie 1', 50),
    buildRow('zero', 0),
    buildRow('missing 2', null),
    buildRow('tie 2', 50),
    buildRow('most', 100),
  ];

  test.each([
    ['asc', ['zero', 'tie 1', 'tie 2', 'most', 'missing 1', 'missing 2']],
    ['desc', ['most', 'tie 1', 'tie 2', 'zero', 'missing 1', 'missing 2']],
  ])('%s is stable, with missing values last', (sortOrder, expected) => {
    expect(sortNames(rows, column, sortOrder)).toEqual(expected);
  });
});

test.each([
  ['asc', ['Ácido', 'Store 2', 'store 10']],
  ['desc', ['store 10', 'Store 2', 'Ácido']],
])('names sort %s as people read them', (sortOrder, expected) => {
  const rows = ['store 10', 'Ácido', 'Store 2'].map(name => buildRow(name, 1));

  expect(sortNames(rows, 'name', sortOrder)).toEqual(expected);
});

const MIXED_ROWS = [
  buildRow('£7', 7, 'GBP'),
  buildRow('1 unit', 1),
  buildRow('€5', 5, 'EUR'),
  buildRow('9 units', 9),
];

test('amounts in different measures are not compared', () => {
  expect(sortNames(MIXED_ROWS, 'actual', 'desc')).toEqual(['9 units', '1 unit', '€5', '£7']);
});

test('percentages are compared across measures', () => {
  const names = sortNames(MIXED_ROWS, 'fulfilmentPercent', 'desc');

  expect(names).toEqual(['9 units', '£7', '€5', '1 unit']);
});

test('a missing amount follows the amounts of every measure', () => {
  const rows = [buildRow('missing', null), ...MIXED_ROWS];

  expect(sortNames(rows, 'periodValue', 'asc').at(-1)).toBe('missing');
});
