// Mirrors the server's shifts.py, so that the card selects its button offline.
import {addDays, ISO_DATE_FORMAT, moment} from '@utils/dates';

const CHECK_OUT_CUTOFF_MINUTES = 4 * 60;

const convertToMinutes = timeOfDay => moment.duration(timeOfDay).asMinutes();

export const isOvernight = ({workStart, workEnd}) => workEnd < workStart;

/** A record before this many minutes past midnight belongs to the day before. */
const getCutoffMinutes = (rule, kind) => {
  const startMinutes = convertToMinutes(rule.workStart);
  if (isOvernight(rule)) {
    return (startMinutes + convertToMinutes(rule.workEnd)) / 2;
  }
  return kind === 'out' ? Math.min(CHECK_OUT_CUTOFF_MINUTES, startMinutes) : 0;
};

export const getAttendanceDate = (rule, kind, instant) => {
  const localTime = moment(instant).tz(rule.timezone);
  const date = localTime.format(ISO_DATE_FORMAT);
  const minutes = convertToMinutes(localTime.format('HH:mm:ss'));
  return minutes < getCutoffMinutes(rule, kind) ? addDays(date, -1) : date;
};

export const countEarlyMinutes = (rule, checkOutInstant) => {
  const startDate = getAttendanceDate(rule, 'out', checkOutInstant);
  const endDate = isOvernight(rule) ? addDays(startDate, 1) : startDate;
  const endTime = moment.tz(`${endDate} ${rule.workEnd}`, rule.timezone);
  const checkOutMinute = moment(checkOutInstant).startOf('minute');
  return Math.max(0, endTime.diff(checkOutMinute, 'minutes'));
};
