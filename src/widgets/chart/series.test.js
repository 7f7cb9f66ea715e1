import { addDays } from '../../utilities/dates';
import { buildSeries, findBucketIndex, getBarAxisMax } from './series';

const START_DATE = '2027-03-03';

/** `values` has one item a day, and null for a day without figures. */
const createSeries = (values, dayCount = values.length) =>
  buildSeries(
    values
      .map((value, index) => ({ date: addDays(START_DATE, index), value }))
      .filter(({ value }) => value !== null),
    { startDate: START_DATE, endDate: addDays(START_DATE, dayCount - 1) }
  );

test.each([
  [1, 'day', 1],
  [92, 'day', 92],
  [93, 'isoWeek', 14],
  [366, 'isoWeek', 53],
  [1096, 'month', 37],
])('%d days make bars of a %s, %d in all', (dayCount, unit, barCount) => {
  const series = createSeries([1], dayCount);

  expect([series.unit, series.buckets.length]).toEqual([unit, barCount]);
});

test.each([31, 365, 1096])('the bars of %d days add up to their total', dayCount => {
  const { buckets } = createSeries(Array(dayCount).fill(2));

  expect(buckets.at(-1)).toMatchObject({ endOffset: dayCount, runningTotal: dayCount * 2 });
});

test('a day without figures is a gap, unlike a reported 0', () => {
  expect(createSeries([5, null, 0]).buckets.map(({ value }) => value)).toEqual([5, null, 0]);
});

test('the first week is cut to the period', () => {
  expect(createSeries([1], 100).buckets[0]).toMatchObject({
    startDate: '2027-03-03',
    endDate: '2027-03-07',
  });
});

test('the running total is level across a gap and stops at the last figures', () => {
  expect(createSeries([5, null, null, 3, null]).points).toEqual([
    { offset: 0, total: 0 },
    { offset: 1, total: 5 },
    { offset: 3, total: 5 },
    { offset: 4, total: 8 },
  ]);
});

test('one outlier does not flatten the other bars', () => {
  expect(getBarAxisMax(createSeries([30, 50, 9000, 40]).buckets, 35)).toBe(70);
});

test('the axis reaches the daily target when every bar is under it', () => {
  expect(getBarAxisMax(createSeries([3, 5]).buckets, 100)).toBe(100);
});

test.each([
  [-2, 0],
  [1.9, 1],
  [50, 2],
])('the offset %d selects bar %d', (offset, index) => {
  expect(findBucketIndex(createSeries([1, 1, 1]).buckets, offset)).toBe(index);
});
