import AsyncStorage from '@react-native-async-storage/async-storage';
import {settingsChanged} from '@redux/slices/settingsSlice';
import {buildUser} from '@testing/builders/users';
import {createTestStore, TEST_SERVER_URL} from '@testing/createTestStore';
import {drafts} from './drafts';

const loadEntryIds = async store => {
  await store.dispatch(drafts.loadEntries());
  return drafts.selectEntries(store.getState()).map(entry => entry.id);
};

test('concurrent additions are stored in order and survive a restart', async () => {
  const store = createTestStore();

  await Promise.all(
    ['a', 'b', 'c'].map(id => store.dispatch(drafts.addEntry({id}))),
  );

  expect(await loadEntryIds(createTestStore())).toEqual(['a', 'b', 'c']);
});

test('an addition before loading keeps the stored entries', async () => {
  await createTestStore().dispatch(drafts.addEntry({id: 'a'}));

  await createTestStore().dispatch(drafts.addEntry({id: 'b'}));

  expect(await loadEntryIds(createTestStore())).toEqual(['a', 'b']);
});

test("another user does not get a user's entries", async () => {
  await createTestStore().dispatch(drafts.addEntry({id: 'a'}));

  const otherStore = createTestStore({user: buildUser({id: 'user-2'})});

  expect(await loadEntryIds(otherStore)).toEqual([]);
});

test("another server does not get a server's entries", async () => {
  const store = createTestStore();
  await store.dispatch(drafts.addEntry({id: 'a'}));

  store.dispatch(settingsChanged({serverUrl: 'https://other.example.com'}));

  expect(await loadEntryIds(store)).toEqual([]);
});

test('an entry that cannot be stored is rejected and not shown', async () => {
  const store = createTestStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await expect(store.dispatch(drafts.addEntry({id: 'a'}))).rejects.toThrow(
    'disk full',
  );

  expect(await loadEntryIds(store)).toEqual([]);
});

test('reads format version 1', async () => {
  await AsyncStorage.setItem(
    `drafts:${TEST_SERVER_URL}|user-1`,
    '{"version":1,"entries":[{"id":"a"}]}',
  );

  expect(await loadEntryIds(createTestStore())).toEqual(['a']);
});
