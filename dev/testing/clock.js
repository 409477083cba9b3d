import {addDays, getDateInTimezone} from '@utils/dates';

export const MONDAY = '2027-03-08';
export const TUESDAY = '2027-03-09';

/** Converts "2027-03-08 08:55" in Asia/Shanghai to an ISO timestamp. */
export const buildTimestamp = localTime =>
  `${localTime.replace(' ', 'T')}+08:00`;

/** Starts fake timers at `localTime`. The test file restores the real ones. */
export const setLocalTime = localTime =>
  jest.useFakeTimers({now: new Date(buildTimestamp(localTime))});

/** Returns the date `dayOffset` days from today in Asia/Shanghai. */
export const getRelativeDate = dayOffset =>
  addDays(getDateInTimezone(Date.now(), 'Asia/Shanghai'), dayOffset);
