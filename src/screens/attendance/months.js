import {parseDate} from '@utils/dates';

/** Monday to Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the YYYY-MM month of a YYYY-MM-DD `date`. */
export const getMonth = date => date.slice(0, 7);

export const getFirstDate = month => `${month}-01`;

export const addMonths = (month, monthCount) =>
  parseDate(getFirstDate(month)).add(monthCount, 'months').format('YYYY-MM');

/** Returns the date to select when `month` is opened. */
export const getInitialDate = (month, today) =>
  month === getMonth(today) ? today : getFirstDate(month);

/** Returns the number of calendar rows of `month`, with weeks from Monday. */
export const countWeeks = month => {
  const firstDay = parseDate(getFirstDate(month));
  return Math.ceil((firstDay.isoWeekday() - 1 + firstDay.daysInMonth()) / 7);
};
