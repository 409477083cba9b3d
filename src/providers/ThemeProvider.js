import {useEffect} from 'react';
import {Appearance, StatusBar, useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {selectAppearance} from '@redux/slices/settingsSlice';
import {ThemeContext, THEMES} from '@theme';

const ThemeProvider = ({children}) => {
  const appearance = useSelector(selectAppearance);
  const systemColorScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemColorScheme : appearance) === 'dark';

  // The keyboard, system pickers and navigation bar follow the setting too.
  useEffect(() => {
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};
export default ThemeProvider;
