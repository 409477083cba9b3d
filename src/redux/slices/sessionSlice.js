import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  token: null,
  user: null,
  /** The error code that ended the last session, for Sign in to explain. */
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, {payload: {token, user}}) => ({
      ...initialState,
      token,
      user,
    }),
    userUpdated: (state, {payload: user}) => {
      // A late response from an earlier session must not replace the user.
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
    sessionEnded: (state, {payload: endReason = null}) => ({
      ...initialState,
      endReason,
    }),
  },
  selectors: {
    selectToken: state => state.token,
    selectUser: state => state.user,
    selectSessionEndReason: state => state.endReason,
    selectTimezone: state => state.user?.company?.timezone ?? 'UTC',
  },
});

export const {sessionStarted, userUpdated, sessionEnded} = sessionSlice.actions;
export const {selectToken, selectUser, selectSessionEndReason, selectTimezone} =
  sessionSlice.selectors;
