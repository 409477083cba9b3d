import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 30000;

/** Returns the time in milliseconds, updated twice a minute. */
export const useCurrentTime = () => {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(
      () => setCurrentTime(Date.now()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return currentTime;
};
