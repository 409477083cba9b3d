import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

test.each([
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'location', [FINE, COARSE]],
])('on %s, %s requests %j', async (platform, name, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.request(name);

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'unavailable'],
])('fine=%s and coarse=%s is %s', async (fine, coarse, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  checkMultiple.mockResolvedValue({[FINE]: fine, [COARSE]: coarse});

  await expect(permissions.check('location')).resolves.toBe(expectedStatus);
});

test.each([
  ['disabled', 'unavailable'],
  ['denied', 'blocked'],
])(
  'on iOS, location authorization %s is %s',
  async (authorization, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    checkMultiple.mockResolvedValue({
      'ios.permission.LOCATION_WHEN_IN_USE': 'blocked',
    });
    Geolocation.requestAuthorization.mockResolvedValue(authorization);

    await expect(permissions.check('location')).resolves.toBe(expectedStatus);
  },
);

test('openSettings opens the settings of the app', async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
