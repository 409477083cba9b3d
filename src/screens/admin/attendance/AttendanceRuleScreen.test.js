import {fireEvent, screen} from '@testing-library/react-native';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {
  buildAttendanceCard,
  buildAttendanceRule,
} from '@testing/builders/attendance';
import {startFakeServer} from '@testing/fakeServer';
import {pressButton, typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import DeviceError from '@utils/DeviceError';
import AttendanceRuleMenuRow from './AttendanceRuleMenuRow';
import {attendanceAdminScreens} from './screens';

const openRuleForm = async () => {
  const saveRule = jest.fn();
  startFakeServer({
    'GET /workbench': {attendance: buildAttendanceCard()},
    'PUT /attendance/rule': call => saveRule(call.body),
  });
  const {adapters} = renderScreen(AttendanceRuleMenuRow, {
    screens: attendanceAdminScreens,
  });
  await pressButton(/09:00–18:00/);
  return {adapters, saveRule};
};

const submitRuleForm = async () => {
  await pressButton('Save');
  await screen.findByText('Attendance rules saved');
};

test('saves changed workdays and keeps the other values', async () => {
  const {saveRule} = await openRuleForm();
  fireEvent.press(screen.getByRole('checkbox', {name: 'Mon'}));
  fireEvent.press(screen.getByRole('checkbox', {name: 'Sat'}));

  await submitRuleForm();

  expect(saveRule).toHaveBeenCalledWith(
    buildAttendanceRule({workdays: [2, 3, 4, 5, 6]}),
  );
});

test('saves coordinates from Amap as WGS-84', async () => {
  const {saveRule} = await openRuleForm();
  typeText('Latitude', '31.228458');
  typeText('Longitude', '121.478223');
  fireEvent.press(screen.getByRole('radio', {name: 'Amap or Tencent'}));

  await submitRuleForm();

  expect(saveRule).toHaveBeenCalledWith(
    buildAttendanceRule({
      lat: expect.closeTo(31.2304, 4),
      lng: expect.closeTo(121.4737, 4),
    }),
  );
});

test('a pasted pair replaces both stored coordinates', async () => {
  const {saveRule} = await openRuleForm();
  typeText('Latitude', '116.3913,39.9075');

  await submitRuleForm();

  expect(saveRule).toHaveBeenCalledWith(
    buildAttendanceRule({lat: 39.9075, lng: 116.3913}),
  );
});

test('reads a radius with full-width digits and a unit', async () => {
  const {saveRule} = await openRuleForm();
  typeText('Radius in metres', '１，０００ 米');

  await submitRuleForm();

  expect(saveRule).toHaveBeenCalledWith(buildAttendanceRule({radiusM: 1000}));
});

test.each([
  ['Latitude', '121.4737', 'Enter a number from −90 to 90'],
  ['Longitude', '', 'Enter a number from −180 to 180'],
  ['Latitude', '51.5072, -0.1276', /Which number is the latitude/],
  ['Radius in metres', '5', 'Enter a whole number from 10 to 50000'],
])(
  '%s "%s" shows its error and saves nothing',
  async (label, text, expectedError) => {
    const {saveRule} = await openRuleForm();
    typeText(label, text);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(saveRule).not.toHaveBeenCalled();
  },
);

test('a denied location permission leads to system settings', async () => {
  const {adapters} = await openRuleForm();
  adapters.location.getCurrentPosition.mockRejectedValue(
    new DeviceError(DEVICE_ERRORS.locationDenied),
  );
  await pressButton('Use my current location');

  await pressButton('Open settings');

  expect(adapters.permissions.openSettings).toHaveBeenCalled();
});
