import { addDays, countDaysBetween, getPeriod, parseDate } from './dates';

/** @typedef {import('../api/schema').components['schemas']['PlanOut']} Plan */

const MAX_PERIOD_YEARS = 3;
/** From this size, a derived amount is shown without decimals. */
export const MIN_WHOLE_ESTIMATE = 100;

/** Returns the status on `today`: a cached copy may predate the plan's `closeDate`. */
export const getPlanStatus = ({ status, closeDate }, today) =>
  status === 'active' && today > closeDate ? 'closed' : status;

/** Whether the plan's period has begun and its result is still open. */
export const isPlanRunning = ({ progressStatus }) =>
  progressStatus === 'on_track' || progressStatus === 'behind';

export const isDateInPeriod = (date, { startDate, endDate }) =>
  date >= startDate && date <= endDate;

/** Returns the day of the period that is nearest to `date`. */
export const clampDate = (date, { startDate, endDate }) => [startDate, date, endDate].sort()[1];

/** Returns the period that follows: as many calendar months if it is whole months, else days. */
export const getNextPeriod = ({ startDate, endDate }) => {
  const nextStartDate = addDays(endDate, 1);
  if (startDate.endsWith('-01') && nextStartDate.endsWith('-01')) {
    const monthCount = parseDate(nextStartDate).diff(parseDate(startDate), 'months');
    return { startDate: nextStartDate, endDate: getPeriod(endDate, 'month', monthCount).endDate };
  }
  return {
    startDate: nextStartDate,
    endDate: addDays(nextStartDate, countDaysBetween(startDate, endDate)),
  };
};

/** Returns the error that the server would give for this period, or null. */
export const findPeriodError = ({ startDate, endDate }) => {
  if (endDate < startDate) return { code: 'end_before_start' };
  // Compared as text, because 29 February has no anniversary in most years.
  const anniversary = `${Number(startDate.slice(0, 4)) + MAX_PERIOD_YEARS}${startDate.slice(4)}`;
  return endDate >= anniversary
    ? { code: 'period_too_long', params: { maxYears: MAX_PERIOD_YEARS } }
    : null;
};

/** Rounds a derived amount, such as an average, to the digits that matter at its size. */
export const roundEstimate = (value, { metric, decimalPlaces }) => {
  const size = Math.abs(value);
  if (size >= MIN_WHOLE_ESTIMATE) return Math.round(value);
  return Number(value.toFixed(metric === 'units' && size >= 1 ? 1 : decimalPlaces));
};
