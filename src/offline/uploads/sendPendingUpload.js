import {api} from '@api/api';
import {isNetworkError, isSessionError} from '@api/apiErrors';
import {uploadMedia} from '@api/fileTransfers';
import {
  selectIsConnected,
  selectIsOffline,
} from '@redux/slices/connectivitySlice';
import {selectAccountKey} from '../durableList';
import {pendingUploads, removePendingUpload} from './pendingUploads';
import {progressEvents} from './uploadProgress';

const MAX_TRY_COUNT = 5;

const isTransientError = error =>
  isNetworkError(error) || error.status === 429 || error.status >= 500;

const getChangesAfterError = (upload, error, isConnected) => {
  if (isSessionError(error) || (isNetworkError(error) && !isConnected)) {
    return {};
  }
  // The server deletes an upload that stays unattached for 7 days.
  if (error.code === 'media_not_found' && upload.key) {
    return {key: null};
  }
  const tries = upload.tries + 1;
  const canRetry = isTransientError(error) && tries < MAX_TRY_COUNT;
  const {status, code, fieldErrors} = error;
  return {
    tries,
    status: canRetry ? 'uploading' : 'failed',
    error: {status, code, fieldErrors},
  };
};

/**
 * Makes one attempt: uploads the file unless the entry has a key, and passes
 * the key to `handler`.
 */
export const sendPendingUpload =
  (upload, handler, signal) => async (dispatch, getState) => {
    const accountKey = selectAccountKey(getState());
    const changeUpload = changes =>
      dispatch(pendingUploads.changeEntry(upload.id, changes, accountKey));
    const onProgress = fraction =>
      progressEvents.emit({id: upload.id, fraction});

    try {
      const key =
        upload.key ??
        (await dispatch(uploadMedia(upload, {onProgress, signal})));
      await changeUpload({key});
      if (signal.aborted) {
        return;
      }
      await handler.submitUpload({upload, key, dispatch});
    } catch (error) {
      if (!signal.aborted) {
        const isConnected = selectIsConnected(getState());
        await changeUpload(getChangesAfterError(upload, error, isConnected));
      }
      return;
    }

    // The entry stays on screen until the refetched data includes its record.
    // If the refetch fails, the entry is submitted again after reconnecting.
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    if (!selectIsOffline(getState())) {
      await dispatch(removePendingUpload(upload, accountKey));
    }
  };
