import {
  localeChosen,
  localeSent,
  selectToken,
  selectUnsentLocale,
  sessionEnded,
  sessionStarted,
  userUpdated,
} from '@redux/slices/sessionSlice';
import {selectServerUrl, settingsChanged} from '@redux/slices/settingsSlice';
import {api} from './api';

/** Builds an `onQueryStarted` that dispatches `createAction(response)`. */
const dispatchOnSuccess =
  createAction =>
  (_, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) => dispatch(createAction(data)),
      // The caller of the endpoint handles its error.
      () => {},
    );

const sendUnsentLocale = () => async (dispatch, getState) => {
  const locale = selectUnsentLocale(getState());
  if (locale && selectToken(getState())) {
    const {error} = await dispatch(
      accountApi.endpoints.updateMe.initiate({locale}, {track: false}),
    );
    if (!error) {
      dispatch(localeSent(locale));
    }
  }
};

const synchronizeUser = user => dispatch => {
  dispatch(userUpdated(user));
  dispatch(sendUnsentLocale());
};

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    signInWithPassword: build.mutation({
      /** @param {import('./generated/schema').PasswordSignIn} body */
      query: body => ({url: '/auth/password', method: 'POST', body}),
    }),
    requestCode: build.mutation({
      /** @param {import('./generated/schema').CodeRequest} body */
      query: body => ({url: '/auth/code/request', method: 'POST', body}),
    }),
    signInWithCode: build.mutation({
      /** @param {import('./generated/schema').CodeSignIn} body */
      query: body => ({url: '/auth/code/verify', method: 'POST', body}),
    }),
    /** @returns {import('./generated/schema').ProfileResponse} */
    getMe: build.query({
      query: () => '/me',
      providesTags: ['Me'],
      onQueryStarted: dispatchOnSuccess(synchronizeUser),
    }),
    updateMe: build.mutation({
      /** @param {import('./generated/schema').ProfileUpdate} body */
      query: body => ({url: '/me', method: 'PATCH', body}),
      invalidatesTags: (user, _error, {name}) => (user && name ? ['User'] : []),
      onQueryStarted: dispatchOnSuccess(userUpdated),
    }),
    createCompany: build.mutation({
      /** @param {import('./generated/schema').CompanyCreate} body */
      query: body => ({url: '/companies', method: 'POST', body}),
      invalidatesTags: ['Me'],
    }),
  }),
});

/**
 * Starts the session in the account's language, unless the user has just chosen one.
 * @param {import('./generated/schema').SignInResponse} response
 */
export const startSession =
  ({token, user}, {isResettingPassword = false} = {}) =>
  (dispatch, getState) => {
    const locale = selectUnsentLocale(getState()) ?? user.locale;
    dispatch(settingsChanged({locale}));
    dispatch(sessionStarted({token, user, isResettingPassword}));
  };

/** Applies `locale` at once, and sends it to the server when it is reachable. */
export const changeLocale = locale => dispatch => {
  dispatch(settingsChanged({locale}));
  dispatch(localeChosen(locale));
  dispatch(sendUnsentLocale());
};

/** Ends the session on this device without waiting for the server. */
export const signOut = () => (dispatch, getState) => {
  // Not an endpoint, because the end of a session aborts RTK Query's requests.
  fetch(`${selectServerUrl(getState())}/auth/sign-out`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${selectToken(getState())}`},
  }).catch(() => {
    // Offline, the deleted token is not revoked and expires unused.
  });
  dispatch(sessionEnded());
};
