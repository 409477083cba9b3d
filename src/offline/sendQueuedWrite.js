import {api} from '@api/api';
import {isNetworkError, isSessionError} from '@api/apiErrors';
import {commentsApi} from '@api/commentsApi';
import {tasksApi} from '@api/tasksApi';
import {selectAccountKey} from './durableList';
import {writeQueue} from './writeQueue';

const MAX_SERVER_ERROR_COUNT = 5;

const ENDPOINTS = {
  createComment: commentsApi.endpoints.createComment,
  createTask: tasksApi.endpoints.createTask,
  updateTask: tasksApi.endpoints.updateTask,
};

const getChangesAfterError = (write, error) => {
  if (isNetworkError(error) || isSessionError(error) || error.status === 429) {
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

/** Removes the writes that are sent, once the refetches after them have ended. */
export const removeSentWrites = () => async (dispatch, getState) => {
  const accountKey = selectAccountKey(getState());
  const sentWrites = writeQueue
    .selectEntries(getState())
    .filter(write => write.status === 'sent');
  while (listRunningCalls(dispatch).length > 0) {
    await Promise.all(listRunningCalls(dispatch));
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
