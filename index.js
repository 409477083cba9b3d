// Must be the first import: Expo modules read these variables when they load.
import '@adapters/environment';
import {AppRegistry} from 'react-native';
import {nativeAdapters} from '@adapters';
import {getDefaultServerUrl} from '@adapters/getDefaultServerUrl';
import App from './App';
import {name as appName} from './app.json';

// Metro loads an import on first use. Using the adapters at module scope registers
// the notification handlers even when Android starts the app without a screen.
const appProps = {
  adapters: nativeAdapters,
  defaultServerUrl: getDefaultServerUrl(),
};

const NativeApp = () => <App {...appProps} />;

AppRegistry.registerComponent(appName, () => NativeApp);
