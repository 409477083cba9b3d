import {buildAttendanceRule} from '@testing/builders/attendance';
import {buildTimestamp, MONDAY, TUESDAY} from '@testing/clock';
import {countEarlyMinutes, getAttendanceDate} from './shifts';

const RULES = {
  day: buildAttendanceRule(),
  overnight: buildAttendanceRule({workStart: '22:00', workEnd: '06:00'}),
};

test.each([
  ['day', 'in', '00:00', TUESDAY],
  ['day', 'out', '03:59:59', MONDAY],
  ['day', 'out', '04:00', TUESDAY],
  ['overnight', 'in', '00:30', MONDAY],
  ['overnight', 'out', '13:59', MONDAY],
  ['overnight', 'in', '14:00', TUESDAY],
])(
  'under the %s rule, a check-%s on Tuesday at %s belongs to %s',
  (ruleName, kind, time, expectedDate) => {
    const instant = buildTimestamp(`${TUESDAY} ${time}`);

    expect(getAttendanceDate(RULES[ruleName], kind, instant)).toBe(
      expectedDate,
    );
  },
);

test.each([
  ['day', '17:59:59', 1],
  ['day', '18:00', 0],
  ['day', '00:30', 0],
  ['overnight', '23:00', 420],
])(
  'under the %s rule, a check-out at %s is %i minutes early',
  (ruleName, time, expectedMinutes) => {
    const instant = buildTimestamp(`${MONDAY} ${time}`);

    expect(countEarlyMinutes(RULES[ruleName], instant)).toBe(expectedMinutes);
  },
);
