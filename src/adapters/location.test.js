import {Linking, NativeModules, Platform} from 'react-native';
import {DEVICE_ERRORS} from '@constants/deviceErrors';

// The library's JavaScript runs unmocked, and reads its native module on import.
const getNativePosition = jest.fn();
NativeModules.RNFusedLocation = {
  getCurrentPosition: getNativePosition,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const {location} = require('./location');

const NOW = Date.UTC(2027, 2, 12, 1);
const COORDS = {latitude: 31.2304, longitude: 121.4737, accuracy: 12};

const mockPosition = fields =>
  getNativePosition.mockImplementation((_options, onSuccess) =>
    onSuccess({coords: COORDS, timestamp: NOW, ...fields}),
  );

beforeEach(() => jest.useFakeTimers({now: NOW}));
afterEach(() => jest.useRealTimers());

test('converts the native position', async () => {
  mockPosition({timestamp: NOW - 2000, mocked: true});

  await expect(location.getCurrentPosition()).resolves.toEqual({
    lat: 31.2304,
    lng: 121.4737,
    accuracyM: 12,
    timestamp: NOW - 2000,
    isMocked: true,
  });
});

test.each([
  [25, NOW],
  [-25, NOW - 10000],
])(
  'a new fix stays fresh when satellite time differs by %i minutes',
  async (minutes, expectedTimestamp) => {
    mockPosition({timestamp: NOW + minutes * 60000});

    const position = await location.getCurrentPosition();

    expect(position.timestamp).toBe(expectedTimestamp);
  },
);

test('passes forceLocationManager to the native module', async () => {
  mockPosition();

  await location.getCurrentPosition({forceLocationManager: true});

  expect(getNativePosition.mock.lastCall[0].forceLocationManager).toBe(true);
});

test.each([
  ['android', 1, 'Location permission not granted.', 'locationDenied'],
  ['android', 2, 'No location provider available.', 'locationServicesOff'],
  ['android', 3, 'Location request timed out.', 'locationTimeout'],
  ['android', 5, 'Location settings are not satisfied.', 'locationServicesOff'],
  ['android', -1, 'Internal error occurred', 'locationUnavailable'],
  ['ios', 2, 'Location service is turned off', 'locationServicesOff'],
  ['ios', 2, 'Unable to retrieve location', 'locationUnavailable'],
])(
  'on %s, error %i "%s" is %s',
  async (platform, code, message, expectedError) => {
    jest.replaceProperty(Platform, 'OS', platform);
    getNativePosition.mockImplementation((_options, _onSuccess, onError) =>
      onError({code, message}),
    );

    await expect(location.getCurrentPosition()).rejects.toHaveProperty(
      'code',
      DEVICE_ERRORS[expectedError],
    );
  },
);

test('openSettings opens the location page on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await location.openSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
