import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  token: null,
  user: null,
  /** Whether "Forgot password" still has to ask for the new password. */
  isResettingPassword: false,
  /** A language chosen on this device that the server does not have yet. */
  unsentLocale: null,
  /** The error code that ended the last session, for Sign in to explain. */
  endReason: null,
  /** The address of that session, for Sign in to prefill. */
  lastEmail: '',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: ({unsentLocale}, {payload}) => ({
      ...initialState,
      unsentLocale,
      ...payload,
    }),
    userUpdated: (state, {payload: user}) => {
      // A late response from an earlier session must not replace the user.
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
    localeChosen: (state, {payload: locale}) => {
      state.unsentLocale = locale;
    },
    localeSent: (state, {payload: locale}) => {
      if (state.unsentLocale === locale) {
        state.unsentLocale = null;
      }
    },
    passwordResetEnded: state => {
      state.isResettingPassword = false;
    },
    sessionEnded: ({user}, {payload: endReason = null}) => ({
      ...initialState,
      endReason,
      lastEmail: endReason && user ? user.email : '',
    }),
  },
  selectors: {
    selectToken: state => state.token,
    selectUser: state => state.user,
    selectIsResettingPassword: state => state.isResettingPassword,
    selectUnsentLocale: state => state.unsentLocale,
    selectSessionEndReason: state => state.endReason,
    selectLastEmail: state => state.lastEmail,
    selectTimezone: state => state.user?.company?.timezone ?? 'UTC',
  },
});

export const {
  sessionStarted,
  userUpdated,
  localeChosen,
  localeSent,
  passwordResetEnded,
  sessionEnded,
} = sessionSlice.actions;
export const {
  selectToken,
  selectUser,
  selectIsResettingPassword,
  selectUnsentLocale,
  selectSessionEndReason,
  selectLastEmail,
  selectTimezone,
} = sessionSlice.selectors;
