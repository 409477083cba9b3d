import {waitFor} from '@testing-library/react-native';
import {selectIsOffline} from '@redux/slices/connectivitySlice';
import {selectUnsentLocale, selectUser} from '@redux/slices/sessionSlice';
import {buildUser} from '@testing/builders/users';
import {createTestStore} from '@testing/createTestStore';
import {startFakeServer} from '@testing/fakeServer';
import {accountApi, changeLocale} from './accountApi';

test('a language chosen offline is sent after the next profile load', async () => {
  const store = createTestStore();
  startFakeServer({});
  store.dispatch(changeLocale('zh'));
  await waitFor(() => expect(selectIsOffline(store.getState())).toBe(true));
  startFakeServer({
    'GET /me': buildUser({locale: 'en'}),
    'PATCH /me': ({body}) => buildUser(body),
  });

  await store.dispatch(accountApi.endpoints.getMe.initiate());

  await waitFor(() => expect(selectUnsentLocale(store.getState())).toBeNull());
  expect(selectUser(store.getState()).locale).toBe('zh');
});

test('a language chosen on another device is not overwritten', async () => {
  const store = createTestStore({locale: 'en'});
  const calls = startFakeServer({'GET /me': buildUser({locale: 'zh'})});

  await store.dispatch(accountApi.endpoints.getMe.initiate());
  await Promise.all(store.dispatch(accountApi.util.getRunningMutationsThunk()));

  expect(calls.map(call => call.route)).toEqual(['GET /me']);
});
