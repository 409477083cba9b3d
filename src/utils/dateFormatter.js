import {countDaysBetween, getDateInTimezone, moment, parseDate} from './dates';

const MOMENT_LOCALES = {en: 'en', zh: 'zh-cn'};

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'dates.yesterday'],
  [0, 'dates.today'],
  [1, 'dates.tomorrow'],
]);

/**
 * Builds the display formats. A `date` is YYYY-MM-DD and never passes through a
 * timezone. An `instant` is an ISO timestamp or milliseconds, shown in
 * `timezone`. The year is shown only when it differs from the year of `today`.
 */
export const createDateFormatter = ({t, locale, timezone, today}) => {
  const applyPattern = (date, patternName) =>
    parseDate(date)
      .locale(MOMENT_LOCALES[locale])
      .format(t(`dates.patterns.${patternName}`));

  const applyDayPattern = (date, patternName) => {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return applyPattern(
      date,
      isCurrentYear ? patternName : `${patternName}WithYear`,
    );
  };

  /** "29 Jan" */
  const formatDate = date => applyDayPattern(date, 'date');

  /** "Yesterday", "Today", "Tomorrow" or "29 Jan" */
  const formatRelativeDate = date => {
    const key = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
    return key ? t(key) : formatDate(date);
  };

  /** "09:20" */
  const formatTime = instant => moment(instant).tz(timezone).format('HH:mm');

  return {
    today,
    timezone,
    formatDate,
    formatRelativeDate,
    formatTime,
    /** "Mon, 1 Feb" */
    formatWeekdayDate: date => applyDayPattern(date, 'weekdayDate'),
    /** "Friday, 22 January" */
    formatLongDate: date => applyDayPattern(date, 'longDate'),
    /** "January 2027", for a `month` in YYYY-MM. */
    formatMonth: month => applyPattern(`${month}-01`, 'month'),
    /** "Yesterday 16:05" */
    formatDateTime: instant => {
      const date = getDateInTimezone(instant, timezone);
      return `${formatRelativeDate(date)} ${formatTime(instant)}`;
    },
    /** "09:20" for today, otherwise "Yesterday" or "19 Jan". */
    formatTimestamp: instant => {
      const date = getDateInTimezone(instant, timezone);
      return date === today ? formatTime(instant) : formatRelativeDate(date);
    },
  };
};
