import {moment} from '@utils/dates';
import {computeDistanceM} from './geofence';
import {getAttendanceDate} from './shifts';

const buildPendingRecord = (upload, rule) => {
  const {payload} = upload;
  return {
    ...payload,
    date: getAttendanceDate(rule, payload.kind, payload.capturedAt),
    at: moment(payload.capturedAt).tz(rule.timezone).format(),
    distanceM: computeDistanceM(payload, rule),
    flags: [],
    upload,
  };
};

/**
 * Adds the `uploads` that the server has not stored to `records`, in time order.
 * Such a record has `upload` in place of `status` and `photoKey`.
 */
export const mergePendingRecords = (records, uploads, rule) => {
  const storedIds = new Set(records.map(record => record.id));
  const pendingRecords = uploads
    .filter(upload => !storedIds.has(upload.targetId))
    .map(upload => buildPendingRecord(upload, rule));
  return [...records, ...pendingRecords].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
};
