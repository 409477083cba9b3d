import {FAKE_POSITIONS} from '../../preview/adapters/fakePositions';
import {buildTimestamp} from '../clock';

/** `name` is a key of `FAKE_POSITIONS`. */
export const buildPosition = name => ({
  ...FAKE_POSITIONS[name],
  timestamp: Date.now(),
});

/** @returns {import('@api/generated/schema').AttendanceRuleResponse} */
export const buildAttendanceRule = overrides => ({
  workStart: '09:00',
  workEnd: '18:00',
  lat: FAKE_POSITIONS.office.lat,
  lng: FAKE_POSITIONS.office.lng,
  radiusM: 300,
  timezone: 'Asia/Shanghai',
  workdays: [1, 2, 3, 4, 5],
  ...overrides,
});

/** @returns {import('@api/generated/schema').AttendanceCard} */
export const buildAttendanceCard = overrides => ({
  rule: buildAttendanceRule(),
  records: [],
  restDates: [],
  leaveDates: [],
  ...overrides,
});

/** @returns {import('@api/generated/schema').AttendanceRecordResponse} */
export const buildAttendanceRecord = (kind, localTime, overrides) => ({
  id: `${kind} ${localTime}`,
  kind,
  date: localTime.slice(0, 10),
  at: buildTimestamp(localTime),
  receivedAt: buildTimestamp(localTime),
  distanceM: 50,
  outside: false,
  remark: null,
  photoKey: 'photo-key',
  status: 'normal',
  lateMinutes: 0,
  earlyMinutes: 0,
  flags: [],
  ...overrides,
});

export const buildRecordUpload = (kind, localTime, overrides) => ({
  id: 'upload-1',
  localUri: 'persisted://check-in.jpg',
  targetType: 'attendance',
  targetId: 'record-1',
  payload: {
    id: 'record-1',
    kind,
    capturedAt: buildTimestamp(localTime),
    ...FAKE_POSITIONS.near,
  },
  key: null,
  tries: 0,
  status: 'uploading',
  error: null,
  ...overrides,
});

/** @returns {import('@api/generated/schema').AttendanceTotals} */
export const buildAttendanceTotals = overrides => ({
  workdayCount: 23,
  attendedDayCount: 0,
  normalDayCount: 0,
  lateCount: 0,
  earlyCount: 0,
  outsideDayCount: 0,
  missingRecordDayCount: 0,
  absentDayCount: 0,
  leaveDayCount: 0,
  ...overrides,
});
