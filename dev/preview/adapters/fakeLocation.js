import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';
import {getDeviceState} from './deviceState';
import {recordOpenedSettings} from './fakePermissions';
import {FAKE_POSITIONS} from './fakePositions';

const ERROR_CODES = {
  denied: DEVICE_ERRORS.locationDenied,
  servicesOff: DEVICE_ERRORS.locationServicesOff,
  timeout: DEVICE_ERRORS.locationTimeout,
  unavailable: DEVICE_ERRORS.locationUnavailable,
};

/** @type {import('@adapters/contract').LocationService} */
export const fakeLocation = {
  getCurrentPosition: async () => {
    const scenario = getDeviceState('location');
    if (scenario in ERROR_CODES) {
      throw new DeviceError(ERROR_CODES[scenario]);
    }
    return {...FAKE_POSITIONS[scenario], timestamp: Date.now()};
  },
  openSettings: () => recordOpenedSettings('location'),
};
