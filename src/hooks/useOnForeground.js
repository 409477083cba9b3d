import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `callback` each time the app returns to the foreground. */
export const useOnForeground = callback => {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
};
