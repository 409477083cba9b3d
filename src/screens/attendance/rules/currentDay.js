import {countEarlyMinutes, getAttendanceDate} from './shifts';

/** Returns 'restDay', 'leave', or null for a day on which work is due. */
export const getDayOffStatus = ({restDates, leaveDates}, date) => {
  if (restDates.includes(date)) {
    return 'restDay';
  }
  return leaveDates.includes(date) ? 'leave' : null;
};

/** Returns the minutes until work ends, which is 0 on a day off. */
export const countRemainingWorkMinutes = (attendance, now) => {
  const date = getAttendanceDate(attendance.rule, 'out', now);
  return getDayOffStatus(attendance, date)
    ? 0
    : countEarlyMinutes(attendance.rule, now);
};

const buildDay = (records, date) => {
  const listRecords = kind =>
    records.filter(record => record.date === date && record.kind === kind);
  return {
    date,
    checkIn: listRecords('in').at(0),
    checkOut: listRecords('out').at(-1),
  };
};

/**
 * Returns the day that the card shows at `now`: today, or yesterday while it
 * still awaits its check-out. `records` are in time order.
 */
export const selectCurrentDay = (rule, records, now) => {
  const checkInDay = buildDay(records, getAttendanceDate(rule, 'in', now));
  const checkOutDay = buildDay(records, getAttendanceDate(rule, 'out', now));
  const isCheckOutDue = checkOutDay.checkIn && !checkOutDay.checkOut;
  return isCheckOutDue && !checkInDay.checkIn ? checkOutDay : checkInDay;
};
