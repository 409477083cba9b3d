import {useEffect, useState} from 'react';

const MINUTE_MS = 60000;
const POLL_INTERVAL_MS = 1000;

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** Returns the start of the current minute, and re-renders when that changes. */
export const useCurrentMinute = () => {
  const [currentMinute, setCurrentMinute] = useState(getCurrentMinute);
  useEffect(() => {
    const timer = setInterval(
      () => setCurrentMinute(getCurrentMinute()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return currentMinute;
};
