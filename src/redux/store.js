import AsyncStorage from '@react-native-async-storage/async-storage';
import {configureStore} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, persistReducer} from 'redux-persist';
import {api} from '@api/api';
import {drafts} from '@offline/drafts';
import {pendingUploads} from '@offline/uploads/pendingUploads';
import {writeQueue} from '@offline/writeQueue';
import {connectivitySlice} from './slices/connectivitySlice';
import {responseCacheSlice} from './slices/responseCacheSlice';
import {sessionSlice} from './slices/sessionSlice';
import {settingsSlice} from './slices/settingsSlice';

const STORAGE_VERSION = 1;
const CACHE_WRITE_INTERVAL_MS = 250;
// The development-only state checks would walk these on every action.
const LARGE_STATE_PATHS = [api.reducerPath, responseCacheSlice.name];

const persistSlice = (slice, options) =>
  persistReducer(
    {
      key: slice.name,
      storage: AsyncStorage,
      version: STORAGE_VERSION,
      // By default a slow read is abandoned, and the stored state overwritten.
      timeout: 0,
      ...options,
    },
    slice.reducer,
  );

/**
 * Thunks receive `adapters` as their third argument. Stored state replaces
 * `preloadedState` once the store is persisted. `stateCheckOptions` go to the
 * development-only immutability and serializability checks.
 */
export const createStore = ({adapters, preloadedState, stateCheckOptions}) =>
  configureStore({
    preloadedState,
    reducer: {
      api: api.reducer,
      connectivity: connectivitySlice.reducer,
      drafts: drafts.reducer,
      pendingUploads: pendingUploads.reducer,
      responseCache: persistSlice(responseCacheSlice, {
        throttle: CACHE_WRITE_INTERVAL_MS,
      }),
      session: persistSlice(sessionSlice),
      settings: persistSlice(settingsSlice),
      writeQueue: writeQueue.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: adapters},
        immutableCheck: {ignoredPaths: LARGE_STATE_PATHS, ...stateCheckOptions},
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST],
          ignoredPaths: LARGE_STATE_PATHS,
          ...stateCheckOptions,
        },
      }).concat(api.middleware),
    // Animation frames, the default for batching, stop in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
