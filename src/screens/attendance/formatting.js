import {t} from 'i18next';
import {ISO_DATE_FORMAT, moment} from '@utils/dates';

/** "50 m", "2.0 km" or "1068 km" */
export const formatDistance = distanceM => {
  const meters = Math.round(distanceM);
  if (meters < 1000) {
    return t('attendance.units.meters', {value: meters});
  }
  const value = (meters / 1000).toFixed(meters < 100000 ? 1 : 0);
  return t('attendance.units.kilometers', {value});
};

/** "10 min", "2 h" or "2 h 10 min" */
export const formatDuration = totalMinutes => {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && t('attendance.units.hours', {value: hours}),
    (minutes > 0 || hours === 0) &&
      t('attendance.units.minutes', {value: minutes}),
  ]
    .filter(Boolean)
    .join(' ');
};

/** Splits a record's `timestamp` in the UTC offset that it carries. */
export const splitTimestamp = timestamp => {
  const localTime = moment.parseZone(timestamp);
  return {
    date: localTime.format(ISO_DATE_FORMAT),
    time: localTime.format('HH:mm'),
  };
};

/** "08:55", or "00:30 next day" when the record belongs to the day before. */
export const formatRecordTime = record => {
  const {date, time} = splitTimestamp(record.at);
  return date === record.date ? time : t('attendance.nextDayTime', {time});
};
