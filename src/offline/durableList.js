import AsyncStorage from '@react-native-async-storage/async-storage';
import {createSlice} from '@reduxjs/toolkit';
import {selectUser} from '@redux/slices/sessionSlice';
import {selectServerUrl} from '@redux/slices/settingsSlice';

const FORMAT_VERSION = 1;
const NO_ENTRIES = [];

/** Identifies the signed-in user on one server; null when signed out. */
export const selectAccountKey = state => {
  const user = selectUser(state);
  return user ? `${selectServerUrl(state)}|${user.id}` : null;
};

/**
 * Creates a list of `{id, ...}` entries that is stored per server and user, and
 * outlives the session. Each change is written to the device before it reaches
 * the store, and its thunk rejects if that write fails.
 *
 * `name` is both the key in the root state and the storage key's prefix. The
 * thunks take an optional `accountKey` for work that can outlast its session.
 */
export const createDurableList = name => {
  const {actions, reducer} = createSlice({
    name,
    initialState: {},
    reducers: {
      entriesStored: (state, {payload: {accountKey, entries}}) => {
        state[accountKey] = entries;
      },
    },
  });

  const readEntries = async accountKey => {
    const json = await AsyncStorage.getItem(`${name}:${accountKey}`);
    return json ? JSON.parse(json).entries : NO_ENTRIES;
  };

  const writeEntries = (accountKey, entries) =>
    AsyncStorage.setItem(
      `${name}:${accountKey}`,
      JSON.stringify({version: FORMAT_VERSION, entries}),
    );

  // Updates run one at a time, so that each one sees the previous result.
  let lastUpdate = Promise.resolve();

  const updateEntries =
    (transform, explicitAccountKey) => (dispatch, getState) => {
      const accountKey = explicitAccountKey ?? selectAccountKey(getState());
      const applyUpdate = async () => {
        const previousEntries =
          getState()[name][accountKey] ?? (await readEntries(accountKey));
        const entries = transform(previousEntries);
        if (entries !== previousEntries) {
          await writeEntries(accountKey, entries);
        }
        dispatch(actions.entriesStored({accountKey, entries}));
      };
      lastUpdate = lastUpdate.then(applyUpdate, applyUpdate);
      return lastUpdate;
    };

  return {
    reducer,
    selectEntries: state => state[name][selectAccountKey(state)] ?? NO_ENTRIES,
    updateEntries,
    loadEntries: () => updateEntries(entries => entries),
    addEntry: (entry, accountKey) =>
      updateEntries(entries => [...entries, entry], accountKey),
    changeEntry: (id, changes, accountKey) =>
      updateEntries(
        entries =>
          entries.map(entry =>
            entry.id === id ? {...entry, ...changes} : entry,
          ),
        accountKey,
      ),
    removeEntry: (id, accountKey) =>
      updateEntries(
        entries => entries.filter(entry => entry.id !== id),
        accountKey,
      ),
  };
};
