import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';

const MAX_POSITION_AGE_MS = 60000;

export const isPositionFresh = position =>
  Date.now() - position.timestamp <= MAX_POSITION_AGE_MS;

const readFreshPosition = async (location, options) => {
  const position = await location.getCurrentPosition(options);
  if (!isPositionFresh(position)) {
    throw new DeviceError(
      DEVICE_ERRORS.locationTimeout,
      `position.timestamp is more than ${MAX_POSITION_AGE_MS} ms old`,
    );
  }
  return position;
};

/**
 * Reads the position from the `location` adapter. After a timeout it retries
 * once with LocationManager, which works where Google's services are blocked.
 */
export const readCurrentPosition = async location => {
  try {
    return await readFreshPosition(location, {forceLocationManager: false});
  } catch (error) {
    if (error.code !== DEVICE_ERRORS.locationTimeout) {
      throw error;
    }
    return readFreshPosition(location, {forceLocationManager: true});
  }
};
