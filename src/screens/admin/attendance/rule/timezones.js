import {t} from 'i18next';
import {moment} from '@utils/dates';

const COMMON_TIMEZONES = [
  'Asia/Shanghai',
  'Asia/Urumqi',
  'Asia/Hong_Kong',
  'Asia/Taipei',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'Australia/Sydney',
];
const CITY_TIMEZONE_PATTERN =
  /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** "Beijing, Shanghai (GMT+08:00)" */
export const formatTimezone = timezone => {
  const city = timezone.split('/').at(-1).replaceAll('_', ' ');
  const name = COMMON_TIMEZONES.includes(timezone)
    ? t(`attendance.timezones.${timezone}`)
    : city;
  return `${name} (GMT${moment.tz(timezone).format('Z')})`;
};

/** Lists `selectedTimezone` first, then the common zones, then the others. */
export const listTimezones = selectedTimezone => [
  ...new Set([
    selectedTimezone,
    ...COMMON_TIMEZONES,
    ...moment.tz.names().filter(name => CITY_TIMEZONE_PATTERN.test(name)),
    'UTC',
  ]),
];
