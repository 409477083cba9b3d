import {api} from '@api/api';
import {sessionStarted} from '@redux/slices/sessionSlice';
import {settingsChanged} from '@redux/slices/settingsSlice';
import {createStore} from '@redux/store';
import {buildUser} from './builders/users';
import {createFakeAdapters} from './createFakeAdapters';

export const TEST_SERVER_URL = 'https://office.example.com';

const createdStores = [];

/** Cancels the cache expiry timers, which would keep Jest running. */
export const resetTestStores = () => {
  for (const store of createdStores.splice(0)) {
    store.dispatch(api.util.resetApiState());
  }
};

/** Creates the app's store, signed in as `user` unless that is null. */
export const createTestStore = ({
  user = buildUser(),
  locale = 'en',
  adapters = createFakeAdapters(),
} = {}) => {
  const store = createStore({
    adapters,
    // The duration of a state check depends on the machine's load.
    stateCheckOptions: {warnAfter: Infinity},
  });
  store.dispatch(settingsChanged({locale, serverUrl: TEST_SERVER_URL}));
  if (user) {
    store.dispatch(sessionStarted({token: 'test-token', user}));
  }
  createdStores.push(store);
  return store;
};
