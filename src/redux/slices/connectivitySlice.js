import {createSlice} from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    /** NetInfo's `isConnected`. */
    isConnected: true,
    /** Whether the most recent call reached the server. */
    isServerReachable: true,
  },
  reducers: {
    connectionChanged: (state, {payload: isConnected}) => {
      state.isConnected = isConnected;
    },
    reachabilityChanged: (state, {payload: isServerReachable}) => {
      state.isServerReachable = isServerReachable;
    },
  },
  selectors: {
    selectIsConnected: state => state.isConnected,
    selectIsServerReachable: state => state.isServerReachable,
    selectIsOffline: state => !state.isConnected || !state.isServerReachable,
  },
});

export const {connectionChanged, reachabilityChanged} =
  connectivitySlice.actions;
export const {selectIsConnected, selectIsServerReachable, selectIsOffline} =
  connectivitySlice.selectors;
