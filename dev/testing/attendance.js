import {FAKE_POSITIONS} from '../preview/adapters/fakePositions';

export const MONDAY = '2027-03-08';
export const TUESDAY = '2027-03-09';

/** Converts "2027-03-08 08:55" in Asia/Shanghai to an ISO timestamp. */
export const buildTimestamp = localTime =>
  `${localTime.replace(' ', 'T')}+08:00`;

/** Starts fake timers at `localTime`. The test file restores the real ones. */
export const setLocalTime = localTime =>
  jest.useFakeTimers({now: new Date(buildTimestamp(localTime))});

/** `name` is a key of `FAKE_POSITIONS`. */
export const buildPosition = name => ({
  ...FAKE_POSITIONS[name],
  timestamp: Date.now(),
});

export const buildRule = overrides => ({
  workStart: '09:00',
  workEnd: '18:00',
  lat: FAKE_POSITIONS.office.lat,
  lng: FAKE_POSITIONS.office.lng,
  radiusM: 300,
  timezone: 'Asia/Shanghai',
  workdays: [1, 2, 3, 4, 5],
  ...overrides,
});

export const buildCard = overrides => ({
  rule: buildRule(),
  records: [],
  restDates: [],
  leaveDates: [],
  ...overrides,
});

export const buildRecord = (kind, localTime, overrides) => ({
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

export const buildTotals = overrides => ({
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
