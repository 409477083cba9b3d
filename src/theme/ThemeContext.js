import {createContext, useContext} from 'react';
import {THEMES} from './themes';

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);

const styleCaches = {light: new WeakMap(), dark: new WeakMap()};

/** Returns `buildStyles(theme)`, computed once per theme for all instances. */
export const useThemedStyles = buildStyles => {
  const theme = useTheme();
  const cache = styleCaches[theme.colorScheme];
  if (!cache.has(buildStyles)) {
    cache.set(buildStyles, buildStyles(theme));
  }
  return cache.get(buildStyles);
};
