import {selectIsOffline} from '@redux/slices/connectivitySlice';
import {removeSentWrites, sendQueuedWrite} from './sendQueuedWrite';
import {selectNextWrite, selectSentWrites, writeQueue} from './writeQueue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30000;

/**
 * Loads the signed-in user's write queue and sends its entries, one at a time,
 * whenever the app is online. Returns the function that stops the replay.
 */
export const startWriteQueueReplay = store => {
  let isStopped = false;
  let isBusy = false;
  let isRemoving = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;

  const resumeReplay = () => {
    isBusy = false;
    sendNextWrite();
  };

  const sendNextWrite = async () => {
    const state = store.getState();
    const write = selectNextWrite(state);
    if (!write || isBusy || isStopped || selectIsOffline(state)) {
      return;
    }
    isBusy = true;
    // If the outcome cannot be stored, the write stays pending and is resent.
    const status = await store
      .dispatch(sendQueuedWrite(write))
      .catch(() => 'pending');
    if (status === 'pending') {
      retryTimer = setTimeout(resumeReplay, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      return;
    }
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    resumeReplay();
  };

  const startRemoval = async () => {
    const state = store.getState();
    const canRemove = !isRemoving && !isStopped && !selectIsOffline(state);
    if (!canRemove || selectSentWrites(state).length === 0) {
      return;
    }
    isRemoving = true;
    try {
      await store.dispatch(removeSentWrites());
    } finally {
      isRemoving = false;
    }
    // Further writes may have been sent in the meantime.
    startRemoval();
  };

  const unsubscribe = store.subscribe(() => {
    sendNextWrite();
    startRemoval();
  });
  store.dispatch(writeQueue.loadEntries());

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
};
