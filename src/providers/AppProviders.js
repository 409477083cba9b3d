import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {AdaptersContext} from '@hooks/useAdapters';
import LocaleProvider from './LocaleProvider';
import ThemeProvider from './ThemeProvider';
import ToastProvider from './ToastProvider';

const AppProviders = ({store, adapters, children}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <StoreProvider store={store}>
          <AdaptersContext value={adapters}>
            <ThemeProvider>
              <LocaleProvider>
                <ToastProvider>{children}</ToastProvider>
              </LocaleProvider>
            </ThemeProvider>
          </AdaptersContext>
        </StoreProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
export default AppProviders;
