import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const getNativePermissions = name => {
  const {ANDROID, IOS} = PERMISSIONS;
  const permissionsByName =
    Platform.OS === 'ios'
      ? {camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE]}
      : {
          camera: [ANDROID.CAMERA],
          // Android 12 ignores a request for the fine location alone.
          location: [
            ANDROID.ACCESS_FINE_LOCATION,
            ANDROID.ACCESS_COARSE_LOCATION,
          ],
        };
  return permissionsByName[name];
};

/** An approximate location counts as granted; its accuracy is reported. */
const selectBestStatus = statuses =>
  [RESULTS.GRANTED, RESULTS.DENIED, RESULTS.BLOCKED].find(status =>
    Object.values(statuses).includes(status),
  ) ?? RESULTS.UNAVAILABLE;

const resolveStatus = async (name, fetchStatuses) => {
  const status = selectBestStatus(
    await fetchStatuses(getNativePermissions(name)),
  );
  if (
    Platform.OS === 'ios' &&
    name === 'location' &&
    status === RESULTS.BLOCKED
  ) {
    // iOS also reports disabled location services as blocked. This call
    // distinguishes the two, and shows no prompt for a blocked permission.
    const authorization = await Geolocation.requestAuthorization('whenInUse');
    return authorization === 'disabled' ? RESULTS.UNAVAILABLE : status;
  }
  return status;
};

/** @type {import('./contract').Permissions} */
export const permissions = {
  check: name => resolveStatus(name, checkMultiple),
  request: name => resolveStatus(name, requestMultiple),
  openSettings: () => openSettings('application'),
};
