import {selectIsOffline} from '@redux/slices/connectivitySlice';
import {
  selectSessionEndReason,
  selectToken,
  sessionStarted,
} from '@redux/slices/sessionSlice';
import {buildUser} from '@testing/builders/users';
import {createTestStore} from '@testing/createTestStore';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {REQUEST_TIMEOUT_MS, serializeParams} from './baseQuery';
import {healthApi} from './healthApi';

const callServer = store =>
  store.dispatch(healthApi.endpoints.getHealth.initiate());

afterEach(() => jest.useRealTimers());

test('parameters omit empty values and repeat array keys', () => {
  const params = {
    status: ['todo', 'done'],
    projectId: null,
    query: '',
    active: false,
    offset: 0,
  };

  expect(serializeParams(params)).toBe(
    'status=todo&status=done&active=false&offset=0',
  );
});

test('parameter values are percent-encoded', () => {
  expect(serializeParams({query: 'a&b=50%'})).toBe('query=a%26b%3D50%25');
});

test('a call carries the bearer token', async () => {
  const calls = startFakeServer({'GET /health': {}});

  await callServer(createTestStore());

  expect(calls[0].headers.authorization).toBe('Bearer test-token');
});

test.each([
  [401, 'invalid_token', 'session_expired'],
  [403, 'user_deactivated', 'user_deactivated'],
])('%i %s ends the session', async (status, code, expectedReason) => {
  const store = createTestStore();
  startFakeServer({'GET /health': buildErrorResponse(status, code)});

  await callServer(store);

  expect(selectToken(store.getState())).toBeNull();
  expect(selectSessionEndReason(store.getState())).toBe(expectedReason);
});

test('another 403 keeps the session', async () => {
  const store = createTestStore();
  startFakeServer({'GET /health': buildErrorResponse(403, 'admin_required')});

  await callServer(store);

  expect(selectToken(store.getState())).toBe('test-token');
});

test('a 401 for an earlier token keeps the current session', async () => {
  const store = createTestStore();
  startFakeServer({
    'GET /health': () => {
      store.dispatch(sessionStarted({token: 'new-token', user: buildUser()}));
      return buildErrorResponse(401, 'invalid_token');
    },
  });

  await callServer(store);

  expect(selectToken(store.getState())).toBe('new-token');
});

test.each([
  ['a network failure', {}],
  [
    "a proxy's error page",
    {'GET /health': new Response('<html>', {status: 502})},
  ],
  ["a captive portal's page", {'GET /health': new Response('<html>')}],
])('%s makes the app offline', async (_, routes) => {
  const store = createTestStore();
  startFakeServer(routes);

  await callServer(store);

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('a call with no response for 15 s makes the app offline', async () => {
  jest.useFakeTimers();
  const store = createTestStore();
  global.fetch = ({signal}) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));

  const call = callServer(store);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  await call;

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('a response after a failure makes the app online again', async () => {
  const store = createTestStore();
  await callServer(store);
  startFakeServer({'GET /health': {}});

  await callServer(store);

  expect(selectIsOffline(store.getState())).toBe(false);
});
