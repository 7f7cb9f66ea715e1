import moment from 'moment-timezone';
import 'moment/locale/es';

import { addDays, parseDate, toDateString } from '../utilities/dates';

// Importing a locale also makes it moment's default.
moment.locale('en');

const PATTERNS = {
  en: {
    short: ['D MMM', 'D MMM YYYY'],
    long: ['D MMMM', 'D MMMM YYYY'],
    shortWeekday: ['ddd D MMMM', 'ddd D MMM YYYY'],
    weekday: ['dddd D MMMM', 'dddd D MMMM YYYY'],
    month: ['MMMM', 'MMMM YYYY'],
    shortMonth: ['MMM', 'MMM YYYY'],
    weekdayOnly: ['dddd', 'dddd'],
  },
  es: {
    short: ['D MMM', 'D MMM YYYY'],
    long: ['D [de] MMMM', 'D [de] MMMM [de] YYYY'],
    shortWeekday: ['ddd D [de] MMMM', 'ddd D MMM YYYY'],
    weekday: ['dddd, D [de] MMMM', 'dddd, D [de] MMMM [de] YYYY'],
    month: ['MMMM', 'MMMM [de] YYYY'],
    shortMonth: ['MMM', 'MMM YYYY'],
    weekdayOnly: ['dddd', 'dddd'],
  },
};

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

const isSameYear = (first, second) => first.slice(0, 4) === second.slice(0, 4);

/** Dates are shown as they are; timestamps are shown in the phone's `deviceTimeZone`. */
export const createDateFormats = ({ language, t, today, deviceTimeZone }) => {
  // A list repeats a few dates hundreds of times, and moment is slow to parse and format them.
  const formattedDates = new Map();

  /** "7 Mar" in a style of `PATTERNS`, with the year unless it is the current one. */
  const formatDate = (date, style = 'short', hasYear = !isSameYear(date, today)) => {
    const pattern = PATTERNS[language][style][hasYear ? 1 : 0];
    const key = `${date} ${pattern}`;
    if (!formattedDates.has(key)) {
      formattedDates.set(key, parseDate(date).locale(language).format(pattern).replaceAll('.', ''));
    }
    return formattedDates.get(key);
  };

  const formatDayRelativeTo = (referenceDate, date, style) => {
    if (date === referenceDate) return t('common.today');
    if (date === addDays(referenceDate, -1)) return t('common.yesterday');
    return formatDate(date, style);
  };

  /** "1–31 March", "1–30 Sep 2017", "1 Sep – 31 Oct 2017" */
  const formatPeriod = (startDate, endDate) => {
    if (startDate === endDate) return formatDate(startDate, 'long');
    if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
      const style = isSameYear(endDate, today) ? 'long' : 'short';
      return `${parseDate(startDate).date()}–${formatDate(endDate, style)}`;
    }
    if (isSameYear(startDate, endDate)) {
      return `${formatDate(startDate, 'short', false)} – ${formatDate(endDate)}`;
    }
    return `${formatDate(startDate, 'short', true)} – ${formatDate(endDate, 'short', true)}`;
  };

  const toDeviceTime = timestamp => moment.tz(timestamp, deviceTimeZone);
  const formatTime = timestamp => toDeviceTime(timestamp).format('H:mm');
  const formatTimestampDay = (timestamp, style) =>
    formatDayRelativeTo(
      toDateString(toDeviceTime(Date.now())),
      toDateString(toDeviceTime(timestamp)),
      style
    );

  return {
    date: formatDate,
    /** "Today", "Yesterday", "7 Mar" */
    day: (date, style) => formatDayRelativeTo(today, date, style),
    period: formatPeriod,
    /** A period among other details. Its line wraps only after a dash between two whole dates. */
    nonBreakingPeriod: (startDate, endDate) =>
      formatPeriod(startDate, endDate)
        .replaceAll(' ', NO_BREAK_SPACE)
        .replace(`–${NO_BREAK_SPACE}`, '– ')
        .replace(/–(?=\d)/, `–${WORD_JOINER}`),
    /** "9:14" */
    time: formatTime,
    /** The day of a timestamp: "Today", "7 Mar" */
    timestampDay: formatTimestampDay,
    /** The date of a timestamp, for use inside a sentence: "7 March" */
    timestampDate: timestamp => formatDate(toDateString(toDeviceTime(timestamp)), 'long'),
    /** "Today 9:14" */
    timestamp: timestamp => `${formatTimestampDay(timestamp)} ${formatTime(timestamp)}`,
    /** "9:14" today, else "Yesterday" or "7 Mar" */
    timeOrDay: timestamp =>
      toDeviceTime(timestamp).isSame(Date.now(), 'day')
        ? formatTime(timestamp)
        : formatTimestampDay(timestamp),
    /** "7 Mar 2027, 9:14", for text that is read on another day */
    fullTimestamp: timestamp =>
      `${formatDate(toDateString(toDeviceTime(timestamp)), 'short', true)}, ${formatTime(timestamp)}`,
  };
};
