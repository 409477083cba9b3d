import {api} from '@api/api';
import {tasksApi} from '@api/tasksApi';
import {
  connectionChanged,
  reachabilityChanged,
} from '@redux/slices/connectivitySlice';
import {sessionEnded, sessionStarted} from '@redux/slices/sessionSlice';
import {buildUser} from '@testing/builders/users';
import {createTestStore} from '@testing/createTestStore';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import {
  discardWrite,
  enqueueWrite,
  forceWrite,
  retryWrite,
  selectQueuedWrites,
} from './writeQueue';
import {startWriteQueueReplay} from './writeQueueReplay';

// Longer than the backoff of five attempts.
const REPLAY_DURATION_MS = 120000;

let stopReplay;

beforeEach(() =>
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
);

afterEach(() => {
  stopReplay?.();
  jest.useRealTimers();
});

const advanceReplay = () => jest.advanceTimersByTimeAsync(REPLAY_DURATION_MS);

const runReplay = store => {
  stopReplay = startWriteQueueReplay(store);
  return advanceReplay();
};

const enqueueStatusChange = (store, id, status) =>
  store.dispatch(
    enqueueWrite({
      endpointName: 'updateTask',
      args: {id, status},
      recordId: id,
      text: id,
    }),
  );

const listWrites = store => selectQueuedWrites(store.getState());

const listWriteStatuses = store => listWrites(store).map(write => write.status);

const createStoreWithWrite = async () => {
  const store = createTestStore();
  await enqueueStatusChange(store, 'a', 'doing');
  return store;
};

test('writes from before a restart are sent in order and removed', async () => {
  await enqueueStatusChange(await createStoreWithWrite(), 'a', 'done');
  const calls = startFakeServer({'PATCH /tasks/a': {}});
  const restartedStore = createTestStore();

  await runReplay(restartedStore);

  expect(calls.map(call => call.body.status)).toEqual(['doing', 'done']);
  expect(listWrites(restartedStore)).toEqual([]);
});

test('nothing is sent while there is no connection', async () => {
  const store = await createStoreWithWrite();
  const calls = startFakeServer({'PATCH /tasks/a': {}});
  store.dispatch(connectionChanged(false));

  await runReplay(store);

  expect(calls).toEqual([]);
});

test('after a network failure the write is sent when the server is back', async () => {
  const store = await createStoreWithWrite();
  await runReplay(store);
  const calls = startFakeServer({'PATCH /tasks/a': {}});

  store.dispatch(reachabilityChanged(true));
  await advanceReplay();

  expect(calls).toHaveLength(1);
});

test('429 keeps the write pending', async () => {
  const store = await createStoreWithWrite();
  startFakeServer({'PATCH /tasks/a': buildErrorResponse(429, 'rate_limited')});

  await runReplay(store);

  expect(listWriteStatuses(store)).toEqual(['pending']);
});

test('the fifth server error marks the write failed', async () => {
  const store = await createStoreWithWrite();
  const calls = startFakeServer({
    'PATCH /tasks/a': buildErrorResponse(500, 'internal_error'),
  });

  await runReplay(store);

  expect(calls).toHaveLength(5);
  expect(listWriteStatuses(store)).toEqual(['failed']);
});

test('after a 401 the write is sent when the same user signs in again', async () => {
  const store = await createStoreWithWrite();
  startFakeServer({
    'PATCH /tasks/a': buildErrorResponse(401, 'invalid_session'),
  });
  await runReplay(store);
  const calls = startFakeServer({'PATCH /tasks/a': {}});

  store.dispatch(sessionStarted({token: 'new-token', user: buildUser()}));
  await advanceReplay();

  expect(calls.map(call => call.headers.authorization)).toEqual([
    'Bearer new-token',
  ]);
});

test('a write that is in flight at sign-out stays pending', async () => {
  const store = await createStoreWithWrite();
  startFakeServer({
    'PATCH /tasks/a': () => {
      store.dispatch(sessionEnded());
      store.dispatch(api.util.resetApiState());
      return buildErrorResponse(401, 'invalid_session');
    },
  });
  await runReplay(store);
  stopReplay();

  store.dispatch(sessionStarted({token: 'new-token', user: buildUser()}));

  expect(listWriteStatuses(store)).toEqual(['pending']);
});

describe('when the connection drops between a write and its refetch', () => {
  let store;

  beforeEach(async () => {
    store = await createStoreWithWrite();
    startFakeServer({'GET /tasks/a': {id: 'a', status: 'todo'}});
    await store.dispatch(tasksApi.endpoints.getTask.initiate('a'));
    startFakeServer({'PATCH /tasks/a': {}});
    await runReplay(store);
  });

  test('the sent write stays, so that screens do not show the old value', () => {
    expect(listWriteStatuses(store)).toEqual(['sent']);
  });

  test('the sent write is removed after reconnecting', async () => {
    store.dispatch(reachabilityChanged(true));
    await advanceReplay();

    expect(listWrites(store)).toEqual([]);
  });
});

test('a rejected write blocks its own record only', async () => {
  const store = await createStoreWithWrite();
  await enqueueStatusChange(store, 'a', 'done');
  await enqueueStatusChange(store, 'b', 'done');
  const calls = startFakeServer({
    'PATCH /tasks/a': buildErrorResponse(409, 'stale_edit'),
    'PATCH /tasks/b': {},
  });

  await runReplay(store);

  expect(calls.map(call => call.route)).toEqual([
    'PATCH /tasks/a',
    'PATCH /tasks/b',
  ]);
  expect(listWriteStatuses(store)).toEqual(['failed', 'pending']);
});

test('retrying a rejected write sends it again', async () => {
  const store = await createStoreWithWrite();
  startFakeServer({
    'PATCH /tasks/a': buildErrorResponse(409, 'project_archived'),
  });
  await runReplay(store);
  startFakeServer({'PATCH /tasks/a': {}});

  await store.dispatch(retryWrite(listWrites(store)[0].id));
  await advanceReplay();

  expect(listWrites(store)).toEqual([]);
});

test('forcing a stale write sends it without its expected values', async () => {
  const store = createTestStore();
  const args = {id: 'a', status: 'done', expectedValues: {status: 'todo'}};
  await store.dispatch(
    enqueueWrite({endpointName: 'updateTask', args, recordId: 'a', text: 'a'}),
  );
  const calls = startFakeServer({'PATCH /tasks/a': {}});

  await store.dispatch(forceWrite(listWrites(store)[0]));
  await runReplay(store);

  expect(calls.map(call => call.body)).toEqual([{status: 'done'}]);
});

test('discarding a new task discards the writes that depend on it', async () => {
  const store = createTestStore();
  await store.dispatch(
    enqueueWrite({
      endpointName: 'createTask',
      args: {id: 'a'},
      recordId: 'a',
      text: 'a',
    }),
  );
  await enqueueStatusChange(store, 'a', 'doing');
  await enqueueStatusChange(store, 'b', 'doing');

  await store.dispatch(discardWrite(listWrites(store)[0]));

  expect(listWrites(store).map(write => write.recordId)).toEqual(['b']);
});
