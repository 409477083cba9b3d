import {buildUser} from '@testing/builders/users';
import {createTestStore} from '@testing/createTestStore';
import {
  MAX_CACHE_LENGTH,
  responseCached,
  selectCachedResponse,
} from './responseCacheSlice';
import {sessionEnded, sessionStarted} from './sessionSlice';

const QUARTER_OF_CACHE = 'x'.repeat(MAX_CACHE_LENGTH / 4);

const isCached = (store, key) =>
  selectCachedResponse(store.getState(), key) !== undefined;

test('a full cache evicts the least recently stored response', () => {
  const store = createTestStore();

  for (const key of ['a', 'b', 'c', 'a', 'd']) {
    store.dispatch(responseCached({key, data: QUARTER_OF_CACHE}));
  }

  expect(['a', 'b', 'c', 'd'].filter(key => isCached(store, key))).toEqual([
    'a',
    'c',
    'd',
  ]);
});

test('an oversized response does not evict the others', () => {
  const store = createTestStore();
  store.dispatch(responseCached({key: 'small', data: 1}));

  store.dispatch(
    responseCached({key: 'large', data: 'x'.repeat(MAX_CACHE_LENGTH)}),
  );

  expect(['small', 'large'].filter(key => isCached(store, key))).toEqual([
    'small',
  ]);
});

test('the end of a session clears the cache', () => {
  const store = createTestStore();
  store.dispatch(responseCached({key: 'tasks', data: []}));

  store.dispatch(sessionEnded());

  expect(isCached(store, 'tasks')).toBe(false);
});

test('a new session does not inherit stored responses', () => {
  const store = createTestStore({user: null});
  store.dispatch(responseCached({key: 'tasks', data: []}));

  store.dispatch(sessionStarted({token: 'new-token', user: buildUser()}));

  expect(isCached(store, 'tasks')).toBe(false);
});
