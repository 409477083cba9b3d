import {t} from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPin from 'lucide-react-native/icons/map-pin';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';
import {formatDuration} from './formatting';

/** The colour variant and calendar mark of each day status. */
export const STATUS_APPEARANCE = {
  normal: {variant: 'green'},
  late: {variant: 'amber', icon: Clock},
  early: {variant: 'amber', icon: Clock},
  outside: {variant: 'violet', icon: MapPin},
  missingRecord: {variant: 'red', icon: X},
  absent: {variant: 'red', icon: X},
  leave: {variant: 'blue', icon: TreePalm},
  notCheckedIn: {variant: 'red'},
  restDay: {},
};

/** Returns the `variant`, `icon` and `description` of a day's calendar cell. */
export const describeDay = ({status, records}) => {
  if (records.some(record => record.upload)) {
    return {
      variant: 'grey',
      icon: CloudUpload,
      description: t('offline.waitingToSend'),
    };
  }
  if (!status) {
    return {};
  }
  const description = t(`attendance.statuses.${status}`);
  // Today is not an exception for a user who can still check in.
  return status === 'notCheckedIn'
    ? {description}
    : {...STATUS_APPEARANCE[status], description};
};

/** Returns the `label` and `variant` of a day or record `status`. */
export const buildStatusBadge = status => ({
  label: t(`attendance.statuses.${status}`),
  variant: STATUS_APPEARANCE[status].variant,
});

/** Returns the "Late 10 min" or "Early 10 min" badge of `record`, or null. */
export const buildMinutesBadge = ({lateMinutes, earlyMinutes}) => {
  const minutes = lateMinutes || earlyMinutes;
  if (!minutes) {
    return null;
  }
  const key = lateMinutes ? 'attendance.lateBy' : 'attendance.earlyBy';
  return {label: t(key, {duration: formatDuration(minutes)}), variant: 'amber'};
};

/** An outside record that is also late or early has two badges. */
export const listRecordBadges = record => {
  const hasStatusBadge = ['normal', 'outside'].includes(record.status);
  return [
    hasStatusBadge && buildStatusBadge(record.status),
    buildMinutesBadge(record),
  ].filter(Boolean);
};

const TOTAL_COLUMNS = [
  {name: 'normal', color: 'green', getValue: totals => totals.normalDayCount},
  {
    name: 'lateOrEarly',
    color: 'amber',
    getValue: totals => totals.lateCount + totals.earlyCount,
  },
  {
    name: 'outside',
    color: 'violet',
    getValue: totals => totals.outsideDayCount,
  },
  {
    name: 'missing',
    color: 'red',
    getValue: totals => totals.missingRecordDayCount + totals.absentDayCount,
  },
  {name: 'leave', color: 'blue', getValue: totals => totals.leaveDayCount},
];

/** @param {import('@api/generated/schema').AttendanceTotals} [totals] */
export const listTotalStatistics = totals =>
  TOTAL_COLUMNS.map(({name, color, getValue}) => {
    const value = totals && getValue(totals);
    return {
      label: t(`attendance.totals.${name}`),
      value,
      color: value ? color : 'textMuted',
    };
  });
