import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {pendingUploads} from '@offline/uploads/pendingUploads';
import {settingsChanged} from '@redux/slices/settingsSlice';
import {buildAttendanceCard, buildPosition} from '@testing/builders/attendance';
import {buildUser} from '@testing/builders/users';
import {MONDAY, setLocalTime} from '@testing/clock';
import {createFakeAdapters} from '@testing/createFakeAdapters';
import {createTestStore} from '@testing/createTestStore';
import {startFakeServer} from '@testing/fakeServer';
import {pressButton} from '@testing/interactions';
import {renderWithProviders} from '@testing/renderWithProviders';
import {createEmitter} from '@utils/createEmitter';
import DeviceError from '@utils/DeviceError';
import CheckInCard from './CheckInCard';
import {attendanceScreens} from './screens';

const CHECK_OUT_LINK = 'Leaving? Check out instead';
const appStates = createEmitter();
let adapters;
let store;

const openCheckIn = async (buttonName = 'Check in', cardOverrides = {}) => {
  const attendance = buildAttendanceCard(cardOverrides);
  startFakeServer({'GET /workbench': {attendance}});
  renderWithProviders(<CheckInCard attendance={attendance} />, {
    adapters,
    store,
    screens: attendanceScreens,
  });
  await pressButton(buttonName);
};

const takePhoto = async (...openArguments) => {
  await openCheckIn(...openArguments);
  await pressButton('Take photo');
};

const setPosition = name =>
  adapters.location.getCurrentPosition.mockImplementation(async () =>
    buildPosition(name),
  );

const setPermissionStatus = (permissionName, status) =>
  adapters.permissions.check.mockImplementation(async name =>
    name === permissionName ? status : 'granted',
  );

const changeAppState = appState => act(async () => appStates.emit(appState));

const listPayloads = () =>
  pendingUploads.selectEntries(store.getState()).map(upload => upload.payload);

beforeEach(() => {
  setLocalTime(`${MONDAY} 08:55`);
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: appStates.subscribe(listener),
  }));
  adapters = createFakeAdapters();
  store = createTestStore({adapters});
  store.dispatch(settingsChanged({checkInNoticeUserIds: [buildUser().id]}));
});

afterEach(() => jest.useRealTimers());

describe('submitting', () => {
  test('three taps store the record with its position and capture time', async () => {
    setPosition('mocked');
    await takePhoto();

    await pressButton('Check in');

    expect(listPayloads()).toMatchObject([
      {
        kind: 'in',
        accuracyM: 12,
        isLocationMocked: true,
        capturedAt: expect.stringContaining(`${MONDAY}T00:55`),
      },
    ]);
  });

  test('stores the compressed photo', async () => {
    adapters.images.encodeJpeg.mockResolvedValue({
      uri: 'file:///small.jpg',
      size: 1000,
    });
    await takePhoto();

    await pressButton('Check in');

    expect(adapters.files.persistFile).toHaveBeenCalledWith(
      'file:///small.jpg',
    );
  });

  test('a position older than 60 s is read again, and may require a remark', async () => {
    await takePhoto();
    setPosition('far');
    jest.setSystemTime(Date.now() + 61000);

    await pressButton('Check in');

    expect(screen.getByText(/Add a remark/)).toBeOnTheScreen();
    expect(listPayloads()).toEqual([]);
  });

  test('an early check-out is stored only after confirmation', async () => {
    setLocalTime(`${MONDAY} 16:50`);
    await takePhoto(CHECK_OUT_LINK);
    await pressButton('Check out');
    expect(screen.getByText(/1 h 10 min early/)).toBeOnTheScreen();
    expect(listPayloads()).toEqual([]);

    await pressButton('Check out early');

    await waitFor(() => expect(listPayloads()).toMatchObject([{kind: 'out'}]));
  });

  test('a check-out on a rest day needs no confirmation', async () => {
    await takePhoto(CHECK_OUT_LINK, {restDates: [MONDAY]});

    await pressButton('Check out');

    expect(listPayloads()).toHaveLength(1);
  });
});

describe('camera', () => {
  test('starts with the front camera and switches to the back', async () => {
    await openCheckIn();
    expect(await screen.findByTestId('camera-view')).toHaveProp(
      'facing',
      'front',
    );

    await pressButton('Switch camera');

    expect(screen.getByTestId('camera-view')).toHaveProp('facing', 'back');
  });

  test('is inactive in the background', async () => {
    await openCheckIn();
    const camera = await screen.findByTestId('camera-view');

    await changeAppState('background');

    expect(camera).toHaveProp('isActive', false);
  });

  test('Retake requires a new photo before submitting', async () => {
    await takePhoto();

    await pressButton('Retake');

    expect(screen.getByTestId('camera-view')).toHaveProp('isActive', true);
    expect(
      screen.queryByRole('button', {name: 'Check in'}),
    ).not.toBeOnTheScreen();
  });

  test('a failing camera has its own state', async () => {
    await openCheckIn();

    fireEvent(await screen.findByTestId('camera-view'), 'unavailable');

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('a retry after a timeout keeps the photo', async () => {
    adapters.location.getCurrentPosition.mockRejectedValue(
      new DeviceError(DEVICE_ERRORS.locationTimeout),
    );
    await takePhoto();
    setPosition('near');

    await pressButton('Retry');

    expect(screen.getByText('50 m from the office')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('low accuracy comes with advice', async () => {
    setPosition('lowAccuracy');

    await openCheckIn();

    expect(await screen.findByText(/only accurate to 800 m/)).toBeOnTheScreen();
  });

  test('with location services off, opens the location settings', async () => {
    adapters.location.getCurrentPosition.mockRejectedValue(
      new DeviceError(DEVICE_ERRORS.locationServicesOff),
    );
    await openCheckIn();

    await pressButton('Open settings');

    expect(adapters.location.openSettings).toHaveBeenCalled();
  });
});

describe('permissions', () => {
  test('the first use explains the data before requesting a permission', async () => {
    store.dispatch(settingsChanged({checkInNoticeUserIds: []}));
    setPermissionStatus('camera', 'denied');
    await openCheckIn();
    await screen.findByText('Only you and your company’s admins.');
    expect(adapters.permissions.request).not.toHaveBeenCalled();

    await pressButton('Continue');

    expect(adapters.permissions.request).toHaveBeenCalledWith('camera');
  });

  test.each([
    ['camera', 'blocked', 'Allow the camera to check in'],
    ['camera', 'unavailable', 'No camera available'],
    ['location', 'blocked', 'Allow location to check in'],
    ['location', 'unavailable', 'Turn on location services'],
  ])('%s status "%s" shows "%s"', async (name, status, expectedTitle) => {
    setPermissionStatus(name, status);

    await openCheckIn();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('checks again on return from system settings', async () => {
    setPermissionStatus('location', 'blocked');
    await openCheckIn();
    await pressButton('Open settings');
    setPermissionStatus('location', 'granted');

    await changeAppState('active');

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  test('closing a refused dialog does not open it again', async () => {
    setPermissionStatus('camera', 'denied');
    adapters.permissions.request.mockResolvedValue('denied');
    await openCheckIn();
    await screen.findByText('Allow the camera to check in');

    await changeAppState('active');

    expect(adapters.permissions.request).toHaveBeenCalledTimes(1);
  });
});
