import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {selectToken} from '@redux/slices/sessionSlice';
import {selectServerUrl} from '@redux/slices/settingsSlice';
import {buildApiError, isApiError, NETWORK_ERROR} from './apiErrors';
import {recordCallOutcome} from './baseQuery';

const NETWORK_ERROR_CODES = [
  DEVICE_ERRORS.transferFailed,
  DEVICE_ERRORS.transferTimeout,
];

export const getMediaPath = key => `/media/${key}`;

export const getThumbnailPath = key => `${getMediaPath(key)}/thumbnail`;

const buildRequest = (state, path) => ({
  url: selectServerUrl(state) + path,
  headers: {Authorization: `Bearer ${selectToken(state)}`},
});

/**
 * Handles a transfer's outcome as `baseQuery` handles a JSON call's. The thunk
 * rejects with an API error, or with a `DeviceError` when the transfer is
 * cancelled or the file is unreadable.
 */
const sendTransfer =
  (path, startTransfer) =>
  async (dispatch, getState, {files}) => {
    const token = selectToken(getState());
    try {
      const result = await startTransfer(files, buildRequest(getState(), path));
      if (result.status >= 400) {
        throw buildApiError(result.status, result.body);
      }
      // A success status without a file or JSON comes from a captive portal.
      if (!result.uri && !result.body) {
        throw NETWORK_ERROR;
      }
      dispatch(recordCallOutcome({token}));
      return result;
    } catch (cause) {
      const error = NETWORK_ERROR_CODES.includes(cause.code)
        ? NETWORK_ERROR
        : cause;
      if (isApiError(error)) {
        dispatch(recordCallOutcome({token, error}));
      }
      throw error;
    }
  };

/** The thunk resolves to the media key. `options` are `onProgress` and `signal`. */
export const uploadMedia =
  ({localUri, name, contentType}, options) =>
  async dispatch => {
    const file = {uri: localUri, name, type: contentType};
    const {body} = await dispatch(
      sendTransfer('/media', (files, request) =>
        files.uploadFile({...request, ...options, file}),
      ),
    );
    return body.key;
  };

/** The thunk resolves to the URI of a temporary file that is called `name`. */
export const downloadFile =
  ({path, name}, options) =>
  async dispatch => {
    const {uri} = await dispatch(
      sendTransfer(path, (files, request) =>
        files.downloadFile({...request, ...options, name}),
      ),
    );
    return uri;
  };

/** The thunk resolves to an `Image` source for `localUri`, or else for `path`. */
export const loadImageSource =
  ({localUri, path}) =>
  (dispatch, getState, {files}) =>
    localUri
      ? files.getLocalSource(localUri)
      : files.getMediaSource(buildRequest(getState(), path));
