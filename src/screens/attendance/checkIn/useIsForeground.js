import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

export const useIsForeground = () => {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsForeground(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
};
