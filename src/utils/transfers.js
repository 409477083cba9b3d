import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from './DeviceError';

export const IDLE_TIMEOUT_MS = 15000;
// The server sends nothing until it has written the whole spreadsheet.
export const EXPORT_TIMEOUT_MS = 300000;

/**
 * Runs a file transfer, and cancels it when `signal` aborts or after
 * `IDLE_TIMEOUT_MS` without progress. The total duration is unlimited.
 * `firstByteTimeoutMs` replaces that timeout until the first progress event.
 *
 * @template Result
 * @param {(reportProgress: (byteCount: number, totalByteCount: number) => void)
 *   => {result: Promise<Result>, cancel: () => void}} startTransfer
 * @param {{signal?: AbortSignal, onProgress?: (fraction: number) => void,
 *   firstByteTimeoutMs?: number}} options
 * @returns {Promise<Result>}
 */
export const runTransfer = (
  startTransfer,
  {signal, onProgress, firstByteTimeoutMs = IDLE_TIMEOUT_MS},
) =>
  new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(new DeviceError(DEVICE_ERRORS.transferCancelled));
      return;
    }

    let idleTimer;
    let isSettled = false;
    const removeTimerAndListener = () => {
      isSettled = true;
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', handleAbort);
    };
    const cancelTransfer = code => {
      removeTimerAndListener();
      reject(new DeviceError(code));
      transfer.cancel();
    };
    const handleAbort = () => cancelTransfer(DEVICE_ERRORS.transferCancelled);
    const handleTimeout = () => cancelTransfer(DEVICE_ERRORS.transferTimeout);
    const restartIdleTimer = timeoutMs => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(handleTimeout, timeoutMs);
    };

    const transfer = startTransfer((byteCount, totalByteCount) => {
      // Native progress events can arrive after completion or cancellation.
      if (isSettled) {
        return;
      }
      restartIdleTimer(IDLE_TIMEOUT_MS);
      if (totalByteCount > 0) {
        onProgress?.(Math.min(byteCount / totalByteCount, 1));
      }
    });
    restartIdleTimer(firstByteTimeoutMs);
    signal?.addEventListener('abort', handleAbort);
    transfer.result
      .finally(removeTimerAndListener)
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
