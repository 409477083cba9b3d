import {act, screen} from '@testing-library/react-native';
import {pendingUploads} from '@offline/uploads/pendingUploads';
import {
  buildAttendanceCard,
  buildAttendanceRecord,
  buildAttendanceTotals,
  buildRecordUpload,
} from '@testing/builders/attendance';
import {buildUser} from '@testing/builders/users';
import {buildTimestamp, MONDAY, setLocalTime, TUESDAY} from '@testing/clock';
import {startFakeServer} from '@testing/fakeServer';
import {pressButton, typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import AttendanceHistoryScreen from './AttendanceHistoryScreen';

const DELAYED_RECORD = buildAttendanceRecord('in', `${TUESDAY} 08:55`, {
  receivedAt: buildTimestamp(`${TUESDAY} 10:30`),
  flags: ['delayedUpload'],
});

const renderHistory = async ({items = [], upload, ...options} = {}) => {
  setLocalTime(`${TUESDAY} 12:00`);
  const calls = startFakeServer({
    'GET /workbench': {attendance: buildAttendanceCard()},
    'GET /attendance': {
      items,
      user: {name: 'He Tao'},
      days: [{date: MONDAY, status: 'outside'}],
      totals: buildAttendanceTotals({lateCount: 2, earlyCount: 1}),
    },
  });
  const {store} = renderScreen(AttendanceHistoryScreen, options);
  await screen.findByLabelText('Late/early 3');
  if (upload) {
    await act(async () => store.dispatch(pendingUploads.addEntry(upload)));
  }
  return {calls, store};
};

afterEach(() => jest.useRealTimers());

test('tapping a day shows its outside record with the late minutes and remark', async () => {
  const overrides = {
    status: 'outside',
    lateMinutes: 10,
    distanceM: 2000,
    remark: 'Site visit',
  };
  await renderHistory({
    items: [buildAttendanceRecord('in', `${MONDAY} 09:10`, overrides)],
  });

  await pressButton('Monday, 8 March, Outside');

  expect(screen.getByText('Check-in · 2.0 km away')).toBeOnTheScreen();
  expect(screen.getByText('Late 10 min')).toBeOnTheScreen();
  expect(screen.getByText('Site visit')).toBeOnTheScreen();
});

test('a check-out after midnight is labelled as the next day', async () => {
  const record = buildAttendanceRecord('out', `${TUESDAY} 00:30`, {
    date: MONDAY,
  });

  await renderHistory({items: [record], params: {date: MONDAY}});

  expect(screen.getByText('00:30 next day')).toBeOnTheScreen();
});

test('the arrow loads the previous month', async () => {
  const {calls} = await renderHistory();

  await pressButton('Previous month');

  expect(await screen.findByText('Monday, 1 February')).toBeOnTheScreen();
  expect(calls.at(-1).params.month).toBe('2027-02');
});

test('an admin sees both times of a delayed upload', async () => {
  await renderHistory({items: [DELAYED_RECORD]});

  expect(
    screen.getByText(/reports 08:55.*received it at 10:30/),
  ).toBeOnTheScreen();
});

test('an employee sees no flags', async () => {
  await renderHistory({
    items: [DELAYED_RECORD],
    user: buildUser({role: 'employee'}),
  });

  expect(screen.queryByText(/Delayed upload/)).not.toBeOnTheScreen();
});

describe('a pending record', () => {
  const upload = buildRecordUpload('in', `${TUESDAY} 08:55`);
  const rejectedUpload = {
    ...upload,
    status: 'failed',
    error: {status: 422, code: 'remark_required'},
  };

  test('is listed with its distance from the cached rule', async () => {
    await renderHistory({upload});

    expect(screen.getByText('Uploading')).toBeOnTheScreen();
    expect(screen.getByText('Check-in · 50 m away')).toBeOnTheScreen();
  });

  test('is not repeated once the server lists it', async () => {
    await renderHistory({
      upload,
      items: [{...DELAYED_RECORD, id: upload.targetId}],
    });

    expect(screen.getAllByText('08:55')).toHaveLength(1);
  });

  test('is not listed in a colleague’s history', async () => {
    await renderHistory({upload, params: {userId: 'user-2'}});

    expect(screen.queryByText('Uploading')).not.toBeOnTheScreen();
  });

  test('that the server judged outside is retried with a remark', async () => {
    await renderHistory({upload: rejectedUpload});
    await pressButton('Upload failed — retry');
    typeText('Remark', 'New office');

    await pressButton('Retry');

    expect(await screen.findByText('Uploading')).toBeOnTheScreen();
    expect(screen.getByText('New office')).toBeOnTheScreen();
  });

  test('can be discarded after a confirmation', async () => {
    await renderHistory({upload: rejectedUpload});
    await pressButton('Discard');

    await pressButton('Discard record');

    expect(await screen.findByText('No records')).toBeOnTheScreen();
  });
});
