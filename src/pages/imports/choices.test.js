import { assignColumn, NO_COLUMN } from './choices';

test('a column leaves the role that had it', () => {
  const options = assignColumn({ storeColumn: 'A', dateColumn: 'B' }, 'date', 'A');

  expect(options).toEqual({ dateColumn: 'A', omittedColumns: [] });
});

test('another value column drops the decimal separator and keeps the date order', () => {
  const options = assignColumn({ decimalSeparator: ',', dateOrder: 'day_first' }, 'value', 'Net');

  expect(options).toEqual({ dateOrder: 'day_first', valueColumn: 'Net', omittedColumns: [] });
});

test('taking the product column for another role drops the ticked products', () => {
  const options = assignColumn({ productColumn: 'A', includedProducts: 'Zinc' }, 'store', 'A');

  expect(options).toEqual({ storeColumn: 'A', omittedColumns: [] });
});

test('no column omits the role', () => {
  const options = assignColumn(
    { productColumn: 'A', includeAllProducts: true },
    'product',
    NO_COLUMN
  );

  expect(options).toEqual({ omittedColumns: ['product'] });
});

test('a column for an omitted role includes it again', () => {
  const options = assignColumn({ omittedColumns: ['city', 'code'] }, 'city', 'Town');

  expect(options).toEqual({ cityColumn: 'Town', omittedColumns: ['code'] });
});
