import {useState} from 'react';
import {getLocales} from 'react-native-localize';
import {persistStore} from 'redux-persist';
import {PersistGate} from 'redux-persist/integration/react';
import {api} from '@api/api';
import ErrorBoundary from '@components/feedback/ErrorBoundary';
import RootNavigator from '@navigation/RootNavigator';
import AppProviders from '@providers/AppProviders';
import BackgroundServices from '@providers/BackgroundServices';
import {responseCacheCleared} from '@redux/slices/responseCacheSlice';
import {settingsSlice} from '@redux/slices/settingsSlice';
import {createStore} from '@redux/store';

const createPersistedStore = (adapters, defaultServerUrl) => {
  const settings = {
    ...settingsSlice.getInitialState(),
    locale: getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en',
    serverUrl: defaultServerUrl,
  };
  const store = createStore({adapters, preloadedState: {settings}});
  return {store, persistor: persistStore(store)};
};

/** @param {{adapters: import('@adapters/contract').Adapters, defaultServerUrl: string}} props */
const App = ({adapters, defaultServerUrl}) => {
  const [{store, persistor}] = useState(() =>
    createPersistedStore(adapters, defaultServerUrl),
  );

  // A stored response that fails to render would otherwise fail again.
  const clearCaches = () => {
    store.dispatch(responseCacheCleared());
    store.dispatch(api.util.resetApiState());
  };

  return (
    <PersistGate persistor={persistor}>
      <AppProviders store={store} adapters={adapters}>
        <BackgroundServices />
        <ErrorBoundary onReset={clearCaches}>
          <RootNavigator />
        </ErrorBoundary>
      </AppProviders>
    </PersistGate>
  );
};
export default App;
