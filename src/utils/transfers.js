import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from './DeviceError';

export const IDLE_TIMEOUT_MS = 15000;

/**
 * Runs a file transfer, and cancels it when `signal` aborts or after
 * `IDLE_TIMEOUT_MS` without progress. The total duration is unlimited.
 *
 * @template Result
 * @param {(reportProgress: (byteCount: number, totalByteCount: number) => void)
 *   => {result: Promise<Result>, cancel: () => void}} startTransfer
 * @param {{signal?: AbortSignal, onProgress?: (fraction: number) => void}} options
 * @returns {Promise<Result>}
 */
export const runTransfer = (startTransfer, {signal, onProgress}) =>
  new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(new DeviceError(DEVICE_ERRORS.transferCancelled));
      return;
    }

    let idleTimer;
    let isSettled = false;
    const removeWatchers = () => {
      isSettled = true;
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', handleAbort);
    };
    const cancelTransfer = code => {
      removeWatchers();
      reject(new DeviceError(code));
      transfer.cancel();
    };
    const handleAbort = () => cancelTransfer(DEVICE_ERRORS.transferCancelled);
    const handleTimeout = () => cancelTransfer(DEVICE_ERRORS.transferTimeout);
    const restartIdleTimer = () => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(handleTimeout, IDLE_TIMEOUT_MS);
    };

    const transfer = startTransfer((byteCount, totalByteCount) => {
      // Native progress events can arrive after completion or cancellation.
      if (isSettled) {
        return;
      }
      restartIdleTimer();
      if (totalByteCount > 0) {
        onProgress?.(Math.min(byteCount / totalByteCount, 1));
      }
    });
    restartIdleTimer();
    signal?.addEventListener('abort', handleAbort);
    transfer.result
      .finally(removeWatchers)
      .then(resolve, error =>
        reject(new DeviceError(DEVICE_ERRORS.transferFailed, error.message)),
      );
  });

/** Returns null when `text` is not JSON, such as a proxy's error page. */
export const parseResponseBody = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};
