import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const useIsInTab = () =>
  useContext(BottomTabBarHeightContext) !== undefined;

/** Returns the home bar's height, or 0 in a tab, where the tab bar covers it. */
export const useBottomInset = () => {
  const insets = useSafeAreaInsets();
  return useIsInTab() ? 0 : insets.bottom;
};
