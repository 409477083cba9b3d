import {act, fireEvent, screen} from '@testing-library/react-native';
import {pendingUploads} from '@offline/uploads/pendingUploads';
import {
  buildAttendanceCard,
  buildAttendanceRecord,
  buildRecordUpload,
} from '@testing/builders/attendance';
import {buildUser} from '@testing/builders/users';
import {MONDAY, setLocalTime, TUESDAY} from '@testing/clock';
import {renderWithProviders} from '@testing/renderWithProviders';
import CheckInCard from './CheckInCard';

const MONDAY_CHECK_IN = buildAttendanceRecord('in', `${MONDAY} 08:55`);

const renderCard = (localTime, cardOverrides, options) => {
  setLocalTime(localTime);
  return renderWithProviders(
    <CheckInCard attendance={buildAttendanceCard(cardOverrides)} />,
    options,
  );
};

const renderCardWithUpload = async (localTime, uploadOverrides) => {
  const {store} = renderCard(localTime);
  const upload = buildRecordUpload('in', `${MONDAY} 08:55`, uploadOverrides);
  await act(async () => store.dispatch(pendingUploads.addEntry(upload)));
};

const getButton = name => screen.getByRole('button', {name});

afterEach(() => jest.useRealTimers());

test('without a rule, leads an admin to set it', () => {
  renderCard(`${MONDAY} 08:00`, {rule: null});

  expect(getButton('Set up attendance')).toBeOnTheScreen();
});

test('without a rule, offers an employee no action', () => {
  renderCard(
    `${MONDAY} 08:00`,
    {rule: null},
    {user: buildUser({role: 'employee'})},
  );

  expect(screen.getByText('Attendance isn’t set up yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('offers a check-out without a check-in', () => {
  renderCard(`${MONDAY} 18:10`);

  expect(getButton('Leaving? Check out instead')).toBeOnTheScreen();
});

test.each([
  [`${MONDAY} 12:00`, 'Check out'],
  [`${TUESDAY} 03:59`, 'Check out'],
  [`${TUESDAY} 08:00`, 'Check in'],
])(
  'after Monday’s check-in, the button at %s is "%s"',
  (localTime, expectedLabel) => {
    renderCard(localTime, {records: [MONDAY_CHECK_IN]});

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  },
);

test('Monday’s card becomes Tuesday’s without a new response', () => {
  renderCard(`${TUESDAY} 03:59`, {records: [MONDAY_CHECK_IN]});

  act(() => jest.advanceTimersByTime(60000));

  expect(getButton('Check in')).toBeOnTheScreen();
  expect(screen.queryByText('08:55')).not.toBeOnTheScreen();
});

test('after an early check-out, shows its status and offers another', () => {
  const checkOut = buildAttendanceRecord('out', `${MONDAY} 17:00`, {
    status: 'early',
  });

  renderCard(`${MONDAY} 18:30`, {records: [MONDAY_CHECK_IN, checkOut]});

  expect(screen.getByText('Early')).toBeOnTheScreen();
  expect(getButton('Check out again')).toBeOnTheScreen();
});

test.each([
  ['restDates', /Rest day/],
  ['leaveDates', /on leave/],
])('names the day off when today is in %s', (listName, expectedText) => {
  renderCard(`${MONDAY} 08:00`, {[listName]: [MONDAY]});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a pending check-in counts as checked in and shows "Uploading"', async () => {
  await renderCardWithUpload(`${MONDAY} 10:00`);

  expect(screen.getByText('08:55')).toBeOnTheScreen();
  expect(screen.getByText('Uploading')).toBeOnTheScreen();
  expect(getButton('Check out')).toBeOnTheScreen();
});

test('a failed upload of an earlier day can be retried', async () => {
  await renderCardWithUpload(`${TUESDAY} 08:00`, {
    status: 'failed',
    error: {status: 500},
  });

  fireEvent.press(getButton('Upload failed — retry'));

  expect(await screen.findByText('Uploading')).toBeOnTheScreen();
});
