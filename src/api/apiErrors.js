/**
 * @typedef {object} ApiError
 * @property {number} status The HTTP status, or 0 when no response arrived.
 * @property {string} code A key under `errors` in the translations.
 * @property {{field: string, code: string}[]} [fieldErrors]
 */

/** @type {ApiError} */
export const NETWORK_ERROR = {status: 0, code: 'network_unavailable'};

/**
 * Builds the error for a response. A reverse proxy's `body` has no `code`.
 * @returns {ApiError}
 */
export const buildApiError = (status, body) => {
  if (body?.code) {
    return {...body, status};
  }
  if (status === 413) {
    return {status, code: 'payload_too_large'};
  }
  return {status, code: status >= 500 ? 'server_unavailable' : 'unknown'};
};

export const isApiError = error => typeof error?.status === 'number';

export const isNetworkError = error => error?.status === NETWORK_ERROR.status;

export const isServerUnreachable = error =>
  isNetworkError(error) || error?.code === 'server_unavailable';

export const isSessionError = error =>
  error?.status === 401 || error?.code === 'user_deactivated';
