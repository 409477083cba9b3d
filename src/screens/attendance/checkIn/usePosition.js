import {useCallback, useEffect, useRef, useState} from 'react';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {useAdapters} from '@hooks/useAdapters';
import {useOnForeground} from '@hooks/useOnForeground';
import {isPositionFresh, readCurrentPosition} from '../rules/positions';

/**
 * Reads the position on mount. While a read is in progress, both `position` and
 * `errorCode` are undefined. The returned functions resolve to the position, or
 * to undefined after a failure.
 */
export const usePosition = () => {
  const {location} = useAdapters();
  const [result, setResult] = useState({});
  const activeRead = useRef(null);

  const refreshPosition = useCallback(async () => {
    setResult({});
    activeRead.current ??= readCurrentPosition(location).then(
      position => ({position}),
      error => ({errorCode: error.code ?? DEVICE_ERRORS.locationUnavailable}),
    );
    const newResult = await activeRead.current;
    activeRead.current = null;
    setResult(newResult);
    return newResult.position;
  }, [location]);

  const getFreshPosition = async () =>
    result.position && isPositionFresh(result.position)
      ? result.position
      : refreshPosition();

  useEffect(() => {
    refreshPosition();
  }, [refreshPosition]);
  useOnForeground(getFreshPosition);

  return {...result, refreshPosition, getFreshPosition};
};
