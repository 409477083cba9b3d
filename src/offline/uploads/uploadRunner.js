import {selectIsConnected} from '@redux/slices/connectivitySlice';
import {writeQueue} from '../writeQueue';
import {pendingUploads} from './pendingUploads';
import {sendPendingUpload} from './sendPendingUpload';
import {UPLOAD_HANDLERS} from './uploadHandlers';

const FIRST_RETRY_DELAY_MS = 2000;

/**
 * Loads the signed-in user's pending uploads and sends them while the phone is
 * connected. Each target type has one attempt in flight, so that a check-in
 * never waits for attachments. Returns the function that stops the runner.
 */
export const startPendingUploads = (store, handlers = UPLOAD_HANDLERS) => {
  const attemptsByTargetType = new Map();
  const retryTimersById = new Map();
  let isStopped = false;

  const listActiveUploads = () =>
    isStopped
      ? []
      : pendingUploads
          .selectEntries(store.getState())
          .filter(upload => upload.status === 'uploading');

  const isActive = id => listActiveUploads().some(upload => upload.id === id);

  const scheduleRetry = ({id, tries}) => {
    const resumeUpload = () => {
      retryTimersById.delete(id);
      updateAttempts();
    };
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** tries;
    retryTimersById.set(id, setTimeout(resumeUpload, delayMs));
  };

  const runAttempt = async upload => {
    const {id, targetType} = upload;
    const controller = new AbortController();
    attemptsByTargetType.set(targetType, {id, controller});
    try {
      await store.dispatch(
        sendPendingUpload(upload, handlers[targetType], controller.signal),
      );
    } catch (error) {
      console.error(`Cannot store the outcome of upload id=${id}`, error);
    }
    attemptsByTargetType.delete(targetType);
    if (isActive(id)) {
      scheduleRetry(upload);
    }
    updateAttempts();
  };

  const canStartAttempt = upload =>
    selectIsConnected(store.getState()) &&
    !attemptsByTargetType.has(upload.targetType) &&
    !retryTimersById.has(upload.id) &&
    !handlers[upload.targetType].isBlocked?.(store.getState(), upload);

  const updateAttempts = () => {
    for (const {id, controller} of attemptsByTargetType.values()) {
      if (!isActive(id)) {
        controller.abort();
      }
    }
    for (const upload of listActiveUploads()) {
      if (canStartAttempt(upload)) {
        runAttempt(upload);
      }
    }
  };

  const unsubscribe = store.subscribe(updateAttempts);
  // The write queue loads first, because it can block an upload.
  store
    .dispatch(writeQueue.loadEntries())
    .then(() => store.dispatch(pendingUploads.loadEntries()));

  return () => {
    isStopped = true;
    unsubscribe();
    retryTimersById.forEach(timer => clearTimeout(timer));
    updateAttempts();
  };
};
