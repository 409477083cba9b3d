import {api} from '@api/api';
import {isNetworkError, isSessionError} from '@api/apiErrors';
import {commentsApi} from '@api/commentsApi';
import {tasksApi} from '@api/tasksApi';
import {selectIsOffline} from '@redux/slices/connectivitySlice';
import {selectAccountKey} from './durableList';
import {selectSentWrites, writeQueue} from './writeQueue';

const MAX_SERVER_ERROR_COUNT = 5;

const ENDPOINTS = {
  createComment: commentsApi.endpoints.createComment,
  createTask: tasksApi.endpoints.createTask,
  updateTask: tasksApi.endpoints.updateTask,
};

const getChangesAfterError = (write, error) => {
  // The end of a session aborts the calls in flight.
  const hasSessionEnded = isSessionError(error) || error.name === 'AbortError';
  if (hasSessionEnded || isNetworkError(error) || error.status === 429) {
    return {status: 'pending'};
  }
  const serverErrorCount = write.serverErrorCount + 1;
  if (error.status >= 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
    return {status: 'pending', serverErrorCount};
  }
  return {status: 'failed', error};
};

const listRunningCalls = dispatch => [
  ...dispatch(api.util.getRunningQueriesThunk()),
  ...dispatch(api.util.getRunningMutationsThunk()),
];

/**
 * Removes the writes that are sent, once the refetches after them have ended.
 * If the app is offline by then, they stay: the stored responses predate them.
 */
export const removeSentWrites = () => async (dispatch, getState) => {
  const accountKey = selectAccountKey(getState());
  const sentWrites = selectSentWrites(getState());
  while (listRunningCalls(dispatch).length > 0) {
    await Promise.all(listRunningCalls(dispatch));
  }
  if (selectIsOffline(getState())) {
    return;
  }
  await dispatch(
    writeQueue.updateEntries(
      writes => writes.filter(write => !sentWrites.includes(write)),
      accountKey,
    ),
  );
};

/** Sends `write` once. The thunk resolves to the write's new status. */
export const sendQueuedWrite = write => async (dispatch, getState) => {
  const accountKey = selectAccountKey(getState());
  const call = dispatch(ENDPOINTS[write.endpointName].initiate(write.args));
  const {error} = await call;
  call.reset();
  const changes = error ? getChangesAfterError(write, error) : {status: 'sent'};
  await dispatch(writeQueue.changeEntry(write.id, changes, accountKey));
  return changes.status;
};
