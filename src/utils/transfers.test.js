import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {IDLE_TIMEOUT_MS, runTransfer} from './transfers';

const startFakeTransfer = (options = {}) => {
  const transfer = {cancel: jest.fn()};
  const result = new Promise((resolve, reject) =>
    Object.assign(transfer, {resolve, reject}),
  );
  transfer.outcome = runTransfer(reportProgress => {
    transfer.reportProgress = reportProgress;
    return {result, cancel: transfer.cancel};
  }, options);
  return transfer;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('cancels a transfer that makes no progress', async () => {
  const transfer = startFakeTransfer();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  await expect(transfer.outcome).rejects.toHaveProperty(
    'code',
    DEVICE_ERRORS.transferTimeout,
  );
  expect(transfer.cancel).toHaveBeenCalledTimes(1);
});

test('lets a slow transfer finish while it makes progress', async () => {
  const transfer = startFakeTransfer();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  transfer.reportProgress(1, 2);
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  transfer.resolve('response');

  await expect(transfer.outcome).resolves.toBe('response');
  expect(jest.getTimerCount()).toBe(0);
});

test('firstByteTimeoutMs applies until the first progress event', async () => {
  const transfer = startFakeTransfer({
    firstByteTimeoutMs: 10 * IDLE_TIMEOUT_MS,
  });
  jest.advanceTimersByTime(2 * IDLE_TIMEOUT_MS);
  expect(transfer.cancel).not.toHaveBeenCalled();

  transfer.reportProgress(1, 2);
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  await expect(transfer.outcome).rejects.toHaveProperty(
    'code',
    DEVICE_ERRORS.transferTimeout,
  );
});

test('reports a fraction only when the total size is known', () => {
  const onProgress = jest.fn();
  const transfer = startFakeTransfer({onProgress});

  transfer.reportProgress(10, -1);
  transfer.reportProgress(25, 100);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('cancels the transfer when the signal aborts', async () => {
  const controller = new AbortController();
  const transfer = startFakeTransfer({signal: controller.signal});

  controller.abort();

  await expect(transfer.outcome).rejects.toHaveProperty(
    'code',
    DEVICE_ERRORS.transferCancelled,
  );
  expect(transfer.cancel).toHaveBeenCalledTimes(1);
});

test('does not start with an aborted signal', async () => {
  const startTransfer = jest.fn();

  const outcome = runTransfer(startTransfer, {signal: AbortSignal.abort()});

  await expect(outcome).rejects.toHaveProperty(
    'code',
    DEVICE_ERRORS.transferCancelled,
  );
  expect(startTransfer).not.toHaveBeenCalled();
});

test('maps a network error to transferFailed', async () => {
  const transfer = startFakeTransfer();

  transfer.reject(new Error('Connection reset'));

  await expect(transfer.outcome).rejects.toHaveProperty(
    'code',
    DEVICE_ERRORS.transferFailed,
  );
});

test('ignores progress after completion', async () => {
  const onProgress = jest.fn();
  const transfer = startFakeTransfer({onProgress});
  transfer.resolve();
  await transfer.outcome;

  transfer.reportProgress(99, 100);

  expect(onProgress).not.toHaveBeenCalled();
});
