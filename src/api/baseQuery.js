import {fetchBaseQuery} from '@reduxjs/toolkit/query/react';
import {
  reachabilityChanged,
  selectIsServerReachable,
} from '@redux/slices/connectivitySlice';
import {selectToken, sessionEnded} from '@redux/slices/sessionSlice';
import {selectLocale, selectServerUrl} from '@redux/slices/settingsSlice';
import {
  buildApiError,
  isServerUnreachable,
  isSessionError,
  NETWORK_ERROR,
} from './apiErrors';

export const REQUEST_TIMEOUT_MS = 15000;

/** Omits null and empty values, and repeats the key for each array element. */
export const serializeParams = params =>
  Object.entries(params)
    .flatMap(([key, values]) => [values].flat().map(value => [key, value]))
    .filter(([, value]) => (value ?? '') !== '')
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`)
    .join('&');

const fetchJson = fetchBaseQuery({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: serializeParams,
});

const convertFetchError = error => {
  const status = error.originalStatus ?? error.status;
  // A success status with a body that is not JSON comes from a captive portal.
  return status >= 400 ? buildApiError(status, error.data) : NETWORK_ERROR;
};

/**
 * Updates connectivity and the session from the outcome of a call that was sent
 * with `token`. `error` is undefined after a success.
 */
export const recordCallOutcome =
  ({token, error}) =>
  (dispatch, getState) => {
    const isReachable = !isServerUnreachable(error);
    if (isReachable !== selectIsServerReachable(getState())) {
      dispatch(reachabilityChanged(isReachable));
    }
    if (token && token === selectToken(getState()) && isSessionError(error)) {
      dispatch(
        sessionEnded(error.status === 401 ? 'session_expired' : error.code),
      );
    }
  };

export const baseQuery = async (request, queryApi) => {
  const state = queryApi.getState();
  const token = selectToken(state);
  const {url, ...options} =
    typeof request === 'string' ? {url: request} : request;
  const headers = {
    'Accept-Language': selectLocale(state),
    Authorization: token ? `Bearer ${token}` : undefined,
  };

  const result = await fetchJson(
    {...options, headers, url: selectServerUrl(state) + url},
    queryApi,
  );

  const error = result.error && convertFetchError(result.error);
  if (!queryApi.signal.aborted) {
    queryApi.dispatch(recordCallOutcome({token, error}));
  }
  return error ? {error} : {data: result.data};
};
