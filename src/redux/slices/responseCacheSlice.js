import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {sessionEnded, sessionStarted} from './sessionSlice';

// Android reads about 2 MB an entry, and a character takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 600000;
const MAX_ENTRY_LENGTH = MAX_CACHE_LENGTH / 3;

const initialState = {entries: {}};

const evictOldestEntries = entries => {
  const keys = Object.keys(entries);
  let totalLength = keys.reduce((sum, key) => sum + entries[key].length, 0);
  while (totalLength > MAX_CACHE_LENGTH) {
    const oldestKey = keys.shift();
    totalLength -= entries[oldestKey].length;
    delete entries[oldestKey];
  }
};

/**
 * The last response of each recently shown query, in order of use. RTK Query
 * drops an invalidated result that no screen is showing; this copy remains for
 * offline use and for the first render after a restart.
 */
export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    responseCached: ({entries}, {payload: {key, data}}) => {
      const length = key.length + JSON.stringify(data).length;
      delete entries[key];
      if (length <= MAX_ENTRY_LENGTH) {
        entries[key] = {data, length};
        evictOldestEntries(entries);
      }
    },
    responseEvicted: ({entries}, {payload: key}) => {
      delete entries[key];
    },
    responseCacheCleared: () => initialState,
  },
  extraReducers: builder => {
    // The app can be terminated before it has stored the cleared cache.
    builder.addMatcher(
      isAnyOf(sessionEnded, sessionStarted),
      () => initialState,
    );
  },
  selectors: {
    selectCachedResponse: (state, key) => state.entries[key]?.data,
  },
});

export const {responseCached, responseEvicted, responseCacheCleared} =
  responseCacheSlice.actions;
export const {selectCachedResponse} = responseCacheSlice.selectors;
