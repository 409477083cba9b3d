import {useEffect, useState} from 'react';
import {useOnForeground} from './useOnForeground';

const UPDATE_INTERVAL_MS = 30000;

/** Returns the time in milliseconds, updated every 30 s and on foreground. */
export const useCurrentTime = () => {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useOnForeground(() => setCurrentTime(Date.now()));
  useEffect(() => {
    const timer = setInterval(
      () => setCurrentTime(Date.now()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return currentTime;
};
