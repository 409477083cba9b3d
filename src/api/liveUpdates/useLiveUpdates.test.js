import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {selectSessionEndReason, sessionEnded} from '@redux/slices/sessionSlice';
import {buildUser} from '@testing/builders/users';
import {createTestStore} from '@testing/createTestStore';
import {
  buildErrorResponse,
  buildPage,
  startFakeServer,
} from '@testing/fakeServer';
import {FakeWebSocket} from '@testing/FakeWebSocket';
import {accountApi} from '../accountApi';
import {notificationsApi} from '../notificationsApi';
import {usersApi} from '../usersApi';
import {IDLE_TIMEOUT_MS, MAX_RECONNECT_DELAY_MS} from './eventStream';
import {DEBOUNCE_DELAY_MS, MAX_BATCH_DELAY_MS} from './tagBatcher';
import {POLLING_INTERVAL_MS, useLiveUpdates} from './useLiveUpdates';

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Mounts live updates beside three queries, whose first calls are not counted. */
const renderLiveUpdates = async ({isReady = true} = {}) => {
  const routes = {
    'GET /me': buildUser(),
    'GET /notifications': buildPage([]),
    'GET /users/user-2': {id: 'user-2'},
  };
  const calls = startFakeServer(routes);
  const store = createTestStore();
  renderHook(
    () => {
      useLiveUpdates();
      accountApi.endpoints.getMe.useQuerySubscription();
      notificationsApi.endpoints.listLatestNotifications.useQuerySubscription();
      usersApi.endpoints.getUser.useQuerySubscription('user-2');
    },
    {wrapper: ({children}) => <Provider store={store}>{children}</Provider>},
  );
  const [socket] = FakeWebSocket.instances;
  if (isReady) {
    socket.emitMessage({type: 'ready'});
  }
  await advanceTime(MAX_BATCH_DELAY_MS);
  calls.length = 0;
  const countCalls = route => calls.filter(call => call.route === route).length;
  return {countCalls, routes, socket, store};
};

const emitStaleEvents = async (
  socket,
  tags,
  {eventCount = 1, intervalMs = MAX_BATCH_DELAY_MS} = {},
) => {
  for (let index = 0; index < eventCount; index += 1) {
    socket.emitMessage({type: 'stale', tags});
    await advanceTime(intervalMs);
  }
};

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

test('sends the token in the first message and not in the URL', async () => {
  const {socket} = await renderLiveUpdates({isReady: false});

  socket.onopen();

  expect(socket.url).toBe('wss://office.example.com/events');
  expect(socket.sentMessages).toEqual([{token: 'test-token'}]);
});

test('revalidates the queries on connection', async () => {
  const {countCalls, socket} = await renderLiveUpdates({isReady: false});

  socket.emitMessage({type: 'ready'});
  await advanceTime(MAX_BATCH_DELAY_MS);

  expect(countCalls('GET /users/user-2')).toBe(1);
});

test('a burst of 50 events causes one refetch', async () => {
  const {countCalls, socket} = await renderLiveUpdates();

  await emitStaleEvents(socket, ['Notification'], {
    eventCount: 50,
    intervalMs: 20,
  });
  await advanceTime(MAX_BATCH_DELAY_MS);

  expect(countCalls('GET /notifications')).toBe(1);
});

test('continuous events do not postpone the refetch indefinitely', async () => {
  const {countCalls, socket} = await renderLiveUpdates();
  const intervalMs = DEBOUNCE_DELAY_MS / 2;

  await emitStaleEvents(socket, ['Notification'], {
    eventCount: MAX_BATCH_DELAY_MS / intervalMs + 1,
    intervalMs,
  });

  expect(countCalls('GET /notifications')).toBe(1);
});

test.each([
  ['User:user-2', 1],
  ['User', 1],
  ['User:user-3', 0],
  ['Task', 0],
])('tag %s refetches user-2 %i times', async (tag, expectedCount) => {
  const {countCalls, socket} = await renderLiveUpdates();

  await emitStaleEvents(socket, [tag]);

  expect(countCalls('GET /users/user-2')).toBe(expectedCount);
});

test.each([
  [false, 2],
  [true, 0],
])(
  'with isReady=%s, two intervals poll %i times',
  async (isReady, expectedCount) => {
    const {countCalls, socket} = await renderLiveUpdates({isReady});

    await advanceTime(POLLING_INTERVAL_MS);
    socket.emitMessage({type: 'heartbeat'});
    await advanceTime(POLLING_INTERVAL_MS);

    expect(countCalls('GET /notifications')).toBe(expectedCount);
  },
);

test('reconnects after the server closes the socket', async () => {
  const {socket} = await renderLiveUpdates();

  socket.emitClose(1013);
  await advanceTime(MAX_RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('replaces a socket that misses its heartbeats', async () => {
  await renderLiveUpdates();

  await advanceTime(IDLE_TIMEOUT_MS);

  expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([
    true,
    false,
  ]);
});

test('ends the session when the server reports deactivation', async () => {
  const {routes, socket, store} = await renderLiveUpdates();
  routes['GET /me'] = buildErrorResponse(403, 'user_deactivated');

  socket.emitClose(4403);
  await advanceTime(MAX_BATCH_DELAY_MS);

  expect(selectSessionEndReason(store.getState())).toBe('user_deactivated');
});

test('closes the socket and does not reconnect after sign-out', async () => {
  const {store} = await renderLiveUpdates();

  act(() => store.dispatch(sessionEnded()));
  await advanceTime(MAX_RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([
    true,
  ]);
});

test('closes the socket in the background', async () => {
  const {socket} = await renderLiveUpdates();
  const [, notifyChange] = AppState.addEventListener.mock.lastCall;

  AppState.currentState = 'background';
  act(notifyChange);

  expect(socket.isClosed).toBe(true);
});
