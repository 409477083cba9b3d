// This build has the zone rules for five years around the package's release,
// at a tenth of the size of the full data set.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/zh-cn';

// Loading a locale makes it the default. Formatters select theirs explicitly.
moment.locale('en');

export {moment};

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Parses a date-only value in UTC, so that no timezone can shift its day. */
export const parseDate = date => moment.utc(date, ISO_DATE_FORMAT);

export const addDays = (date, dayCount) =>
  parseDate(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);

/** The result is negative when `endDate` is before `startDate`. */
export const countDaysBetween = (startDate, endDate) =>
  parseDate(endDate).diff(parseDate(startDate), 'days');

/** Returns the calendar date of `instant` in `timezone`, as YYYY-MM-DD. */
export const getDateInTimezone = (instant, timezone) =>
  moment(instant).tz(timezone).format(ISO_DATE_FORMAT);
