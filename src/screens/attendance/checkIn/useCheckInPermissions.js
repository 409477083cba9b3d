import {useCallback, useEffect, useRef, useState} from 'react';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {useAdapters} from '@hooks/useAdapters';
import {useOnForeground} from '@hooks/useOnForeground';

const ERROR_CODES = {
  camera: {
    denied: DEVICE_ERRORS.cameraDenied,
    blocked: DEVICE_ERRORS.cameraDenied,
    unavailable: DEVICE_ERRORS.cameraUnavailable,
  },
  location: {
    denied: DEVICE_ERRORS.locationDenied,
    blocked: DEVICE_ERRORS.locationDenied,
    unavailable: DEVICE_ERRORS.locationServicesOff,
  },
};

/** Requests in sequence, because the system shows one dialog at a time. */
const findMissingPermission = async (permissions, shouldRequest) => {
  for (const [name, errorCodes] of Object.entries(ERROR_CODES)) {
    let status = await permissions.check(name);
    if (status === 'denied' && shouldRequest(name)) {
      status = await permissions.request(name);
    }
    if (status !== 'granted') {
      return {name, status, errorCode: errorCodes[status]};
    }
  }
  return {status: 'granted'};
};

/**
 * Returns the `status` and `errorCode` of the first permission that is not
 * granted. The system asks the user only when `canRequest` is true.
 */
export const useCheckInPermissions = ({canRequest}) => {
  const {permissions} = useAdapters();
  const [result, setResult] = useState(null);
  const isReading = useRef(false);

  const readPermissions = useCallback(
    async deniedName => {
      isReading.current = true;
      const permission = await findMissingPermission(
        permissions,
        name => canRequest && name !== deniedName,
      );
      isReading.current = false;
      setResult({...permission, canRequest});
    },
    [canRequest, permissions],
  );

  useEffect(() => {
    readPermissions();
  }, [readPermissions]);

  // Closing a permission dialog also counts as a return to the foreground, so
  // requesting the refused permission here would reopen its dialog.
  useOnForeground(() => {
    if (!isReading.current) {
      readPermissions(result?.name);
    }
  });

  return result?.canRequest === canRequest ? result : {status: 'pending'};
};
