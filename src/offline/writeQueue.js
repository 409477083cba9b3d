import {generateId} from '@utils/identifiers';
import {createDurableList} from './durableList';

/**
 * @typedef {object} QueuedWrite
 * @property {string} id
 * @property {'createTask' | 'updateTask' | 'createComment'} endpointName The
 *   API mutation that sends the write. With `args`, it is a stored format.
 * @property {object} args The mutation's argument. Sending it twice is safe.
 * @property {string} recordId The task. Its writes are sent in order, and a
 *   failed one blocks those after it.
 * @property {string} text What the user wrote, or the title of the task.
 * @property {object} [preview] What screens need to show the unsent write.
 * @property {'pending' | 'failed' | 'sent'} status A sent write stays until the
 *   refetched data includes it, so that screens never show the old value.
 * @property {import('@api/apiErrors').ApiError | null} error
 * @property {number} serverErrorCount
 * @property {string} createdAt
 */

export const writeQueue = createDurableList('writeQueue');

/** @type {(state: object) => QueuedWrite[]} */
export const selectQueuedWrites = writeQueue.selectEntries;

export const selectSentWrites = state =>
  selectQueuedWrites(state).filter(write => write.status === 'sent');

const INITIAL_RETRY_STATE = {
  status: 'pending',
  error: null,
  serverErrorCount: 0,
};

/** The thunk resolves once the write is stored on the device. */
export const enqueueWrite = ({endpointName, args, recordId, text, preview}) =>
  writeQueue.addEntry({
    id: generateId(),
    endpointName,
    args,
    recordId,
    text,
    preview,
    createdAt: new Date().toISOString(),
    ...INITIAL_RETRY_STATE,
  });

export const retryWrite = id => writeQueue.changeEntry(id, INITIAL_RETRY_STATE);

/** Sends a stale edit again, this time replacing the colleague's value. */
export const forceWrite = ({id, args: {expectedValues, ...args}}) =>
  writeQueue.changeEntry(id, {...INITIAL_RETRY_STATE, args});

/** Discarding a new task also discards the writes that depend on it. */
export const discardWrite = ({id, endpointName, recordId}) =>
  endpointName === 'createTask'
    ? writeQueue.updateEntries(writes =>
        writes.filter(write => write.recordId !== recordId),
      )
    : writeQueue.removeEntry(id);

/** Returns the oldest pending write that no failed write blocks. */
export const selectNextWrite = state => {
  const blockedRecordIds = new Set();
  for (const write of selectQueuedWrites(state)) {
    if (write.status === 'failed') {
      blockedRecordIds.add(write.recordId);
    }
    if (write.status === 'pending' && !blockedRecordIds.has(write.recordId)) {
      return write;
    }
  }
  return undefined;
};
