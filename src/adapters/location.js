import {Linking, Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';

// Indoors, iOS refines a fix for about 10 s before it reports the best one.
const TIMEOUT_MS = 15000;
const MAXIMUM_AGE_MS = 10000;

// iOS uses POSITION_UNAVAILABLE for every failure and varies only the message.
const IOS_SERVICES_OFF_MESSAGE = 'Location service is turned off';

const getErrorCode = ({code, message}) => {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return DEVICE_ERRORS.locationDenied;
    case PositionError.TIMEOUT:
      return DEVICE_ERRORS.locationTimeout;
    case PositionError.SETTINGS_NOT_SATISFIED:
      return DEVICE_ERRORS.locationServicesOff;
    case PositionError.POSITION_UNAVAILABLE:
      return Platform.OS === 'android' || message === IOS_SERVICES_OFF_MESSAGE
        ? DEVICE_ERRORS.locationServicesOff
        : DEVICE_ERRORS.locationUnavailable;
    default:
      return DEVICE_ERRORS.locationUnavailable;
  }
};

/** A GPS fix carries satellite time, which can differ from the phone's clock. */
const clampTimestamp = timestamp => {
  const now = Date.now();
  return Math.min(Math.max(timestamp, now - MAXIMUM_AGE_MS), now);
};

const convertPosition = ({coords, timestamp, mocked}) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  timestamp: clampTimestamp(timestamp),
  isMocked: Boolean(mocked),
});

/** @type {import('./contract').LocationService} */
export const location = {
  getCurrentPosition: ({forceLocationManager = false} = {}) =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        error => reject(new DeviceError(getErrorCode(error), error.message)),
        {
          accuracy: {android: 'high', ios: 'nearestTenMeters'},
          timeout: TIMEOUT_MS,
          maximumAge: MAXIMUM_AGE_MS,
          forceLocationManager,
          // Use GPS alone when Google Location Accuracy is off, with no dialog.
          forceRequestLocation: true,
          showLocationDialog: false,
        },
      );
    }),

  openSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
