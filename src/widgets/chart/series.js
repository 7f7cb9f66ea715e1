// Turns daily totals into what the chart draws. A day's offset counts from the period's start.

import { sumValues } from '../../utilities/amounts';
import { addDays, countDaysBetween, getPeriod } from '../../utilities/dates';

const DAYS_PER_UNIT = { day: 1, isoWeek: 7, month: 365.25 / 12 };
const MAX_DAILY_DAY_COUNT = 92;
const MAX_WEEKLY_DAY_COUNT = 371;
// With fewer bars there is no usual level for one to stand out from.
const MIN_OUTLIER_BAR_COUNT = 4;
const OUTLIER_RATIO = 4;
const OUTLIER_HEADROOM = 1.4;

/**
 * @typedef {object} Bucket A day, or a calendar week or month cut to the period.
 * @property {string} startDate
 * @property {string} endDate
 * @property {number} startOffset
 * @property {number} endOffset Exclusive.
 * @property {?number} value Null without figures, which differs from 0.
 * @property {number} runningTotal The sum through this bucket.
 *
 * @typedef {object} Series
 * @property {'day' | 'isoWeek' | 'month'} unit
 * @property {Bucket[]} buckets They cover the whole period.
 * @property {number} dayCount
 * @property {{offset: number, total: number}[]} points The running total, to the last figures.
 */

const getBucketUnit = dayCount => {
  if (dayCount <= MAX_DAILY_DAY_COUNT) return 'day';
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'isoWeek' : 'month';
};

/**
 * @param {{date: string, value: number}[]} dailyTotals In date order.
 * @returns {Series}
 */
export const buildSeries = (dailyTotals, { startDate, endDate }) => {
  const getEndOffset = date => countDaysBetween(startDate, date) + 1;
  const dayCount = getEndOffset(endDate);
  const unit = getBucketUnit(dayCount);
  const buckets = [];
  const points = [{ offset: 0, total: 0 }];

  const appendBucket = firstDate => {
    const lastDate = [getPeriod(firstDate, unit).endDate, endDate].sort()[0];
    const totals = dailyTotals.filter(({ date }) => date >= firstDate && date <= lastDate);
    const value = totals.length > 0 ? sumValues(totals) : null;
    const startOffset = buckets.at(-1)?.endOffset ?? 0;
    const previousTotal = points.at(-1).total;
    const runningTotal = previousTotal + (value ?? 0);
    if (value !== null) {
      // The line stays level across a gap.
      if (points.at(-1).offset < startOffset) {
        points.push({ offset: startOffset, total: previousTotal });
      }
      points.push({ offset: getEndOffset(totals.at(-1).date), total: runningTotal });
    }
    buckets.push({
      startDate: firstDate,
      endDate: lastDate,
      startOffset,
      endOffset: getEndOffset(lastDate),
      value,
      runningTotal,
    });
  };

  for (let date = startDate; date <= endDate; date = addDays(buckets.at(-1).endDate, 1)) {
    appendBucket(date);
  }
  return { unit, buckets, dayCount, points };
};

/** Returns the share of the period's `target` for one whole day, week or average month. */
export const getBarTarget = ({ unit, dayCount }, target) =>
  (target * DAYS_PER_UNIT[unit]) / dayCount;

/** Returns the top of the bars' axis. One outlier runs past it, so that the rest stay readable. */
export const getBarAxisMax = (buckets, barTarget = 0) => {
  const values = buckets
    .map(({ value }) => value)
    .filter(value => value > 0)
    .sort((first, second) => second - first);
  const [highest = 0, secondHighest = 0] = values;
  const usualMax = Math.max(secondHighest, barTarget);
  const hasOutlier = values.length >= MIN_OUTLIER_BAR_COUNT && highest > usualMax * OUTLIER_RATIO;
  return hasOutlier ? usualMax * OUTLIER_HEADROOM : Math.max(highest, usualMax);
};

/** Returns the index of the bucket that holds the day `offset`, or else of the nearest one. */
export const findBucketIndex = (buckets, offset) =>
  Math.max(
    buckets.findLastIndex(({ startOffset }) => startOffset <= offset),
    0
  );
