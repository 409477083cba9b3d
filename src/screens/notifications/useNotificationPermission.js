import {useCallback, useEffect, useState} from 'react';
import {useAdapters} from '@hooks/useAdapters';
import {useOnForeground} from '@hooks/useOnForeground';

/** Returns whether the system allows notifications; undefined until it is known. */
export const useNotificationPermission = () => {
  const {notifier} = useAdapters();
  const [isGranted, setIsGranted] = useState();

  const checkPermission = useCallback(() => {
    notifier.checkPermission().then(setIsGranted);
  }, [notifier]);
  useEffect(checkPermission, [checkPermission]);
  useOnForeground(checkPermission);

  return isGranted;
};
