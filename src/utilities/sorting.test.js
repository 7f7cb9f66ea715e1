import { sortRows } from './sorting';

const ROWS = [
  { id: 'a', name: 'Store 12', actual: null },
  { id: 'b', name: 'Store 2', actual: 5 },
  { id: 'c', name: null, actual: 0 },
  { id: 'd', name: 'Harbour Road', actual: 5 },
  { id: 'e', name: 'Store 2' },
];

test.each([
  ['actual', 'asc', 'cbdae'],
  ['actual', 'desc', 'bdcae'],
  ['name', 'asc', 'dbeac'],
  ['name', 'desc', 'abedc'],
])('sorting by %s %s is stable, with missing values last', (sortBy, sortOrder, expectedIds) => {
  const ids = sortRows(ROWS, { sortBy, sortOrder }).map(({ id }) => id);

  expect(ids.join('')).toBe(expectedIds);
});
