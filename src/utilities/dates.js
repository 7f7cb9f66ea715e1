// A calendar date is a `YYYY-MM-DD` string everywhere; such strings compare with < and >.

import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Parses in UTC, so that neither the phone's zone nor daylight saving shifts the day. */
export const parseDate = date => moment.utc(date, DATE_FORMAT);

export const toDateString = momentValue => momentValue.format(DATE_FORMAT);

/** Returns the calendar date of `timestamp` (by default, now) in `timeZone`. */
export const getDateInZone = (timeZone, timestamp = Date.now()) =>
  toDateString(moment.tz(timestamp, timeZone));

export const addDays = (date, dayCount) => toDateString(parseDate(date).add(dayCount, 'days'));

/** Returns `endDate - startDate` in days. */
export const countDaysBetween = (startDate, endDate) =>
  parseDate(endDate).diff(parseDate(startDate), 'days');

/** Returns the calendar month, quarter or year that is `offset` such periods after `date`. */
export const getPeriod = (date, unit, offset = 0) => {
  const start = parseDate(date).startOf(unit).add(offset, unit);
  return { startDate: toDateString(start), endDate: toDateString(start.clone().endOf(unit)) };
};
