import moment from 'moment';

// The system pickers work in local time. Converting through UTC would shift the day.
const DATE_FORMAT = 'YYYY-MM-DD';

/** Noon exists on every day, whereas daylight saving can skip midnight. */
export function toLocalNoon(date) {
  return moment(date, DATE_FORMAT).hour(12).toDate();
}

export function toDateString(localDate) {
  return moment(localDate).format(DATE_FORMAT);
}
