import {NETWORK_ERROR} from '@api/apiErrors';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {connectionChanged} from '@redux/slices/connectivitySlice';
import {selectToken} from '@redux/slices/sessionSlice';
import {buildUser} from '@testing/builders/users';
import {createFakeAdapters} from '@testing/createFakeAdapters';
import {createTestStore} from '@testing/createTestStore';
import DeviceError from '@utils/DeviceError';
import {
  addPendingUpload,
  discardPendingUpload,
  pendingUploads,
  retryPendingUpload,
} from './pendingUploads';
import {startPendingUploads} from './uploadRunner';

const PHOTO = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
  size: 1000,
};
const ONE_HOUR_MS = 3600000;

let adapters;
let files;
let submitUpload;
let store;
let stopRunner;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

const getUploads = () => pendingUploads.selectEntries(store.getState());

/** Each call is an app start: only the device storage carries over. */
const startApp = async user => {
  stopRunner?.();
  store = createTestStore({adapters, user});
  stopRunner = startPendingUploads(store, {
    attendance: {submitUpload},
    task: {submitUpload},
  });
  await advanceTime();
};

const addUpload = async (targetType = 'attendance') => {
  await store.dispatch(
    addPendingUpload({
      file: PHOTO,
      targetType,
      targetId: 'record-1',
      payload: {kind: 'in'},
    }),
  );
  await advanceTime();
};

const setConnection = isConnected => {
  store.dispatch(connectionChanged(isConnected));
  return advanceTime();
};

const failTransfers = () =>
  files.uploadFile.mockRejectedValue(
    new DeviceError(DEVICE_ERRORS.transferTimeout),
  );

const stallNextTransfer = () =>
  files.uploadFile.mockReturnValueOnce(new Promise(() => {}));

beforeEach(async () => {
  jest.useFakeTimers();
  adapters = createFakeAdapters();
  files = adapters.files;
  submitUpload = jest.fn(async () => {});
  await startApp();
});

afterEach(() => {
  stopRunner();
  jest.useRealTimers();
});

test('stores the entry and a durable file before the first attempt', async () => {
  stallNextTransfer();

  await addUpload();

  expect(getUploads()).toMatchObject([
    {
      localUri: 'persisted://photo.jpg',
      payload: {kind: 'in'},
      tries: 0,
      status: 'uploading',
    },
  ]);
});

test('submits the key, then deletes the entry and its file', async () => {
  await addUpload();

  expect(submitUpload.mock.calls).toMatchObject([[{key: 'media-key'}]]);
  expect(getUploads()).toEqual([]);
  expect(files.deleteFile).toHaveBeenCalledWith('persisted://photo.jpg');
});

test('keeps a submitted entry until its record can be refetched', async () => {
  submitUpload.mockImplementationOnce(async () => {
    store.dispatch(connectionChanged(false));
  });
  await addUpload();
  expect(getUploads()).toHaveLength(1);

  await setConnection(true);
  await advanceTime(ONE_HOUR_MS);

  expect(getUploads()).toEqual([]);
});

test('retries after 2, 4, 8 and 16 seconds', async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  submitUpload.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw NETWORK_ERROR;
  });

  await addUpload();
  await advanceTime(ONE_HOUR_MS);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30]);
});

test('marks the entry failed after 5 tries', async () => {
  failTransfers();

  await addUpload();
  await advanceTime(ONE_HOUR_MS);

  expect(getUploads()).toMatchObject([{status: 'failed', tries: 5}]);
});

test('a retry grants 5 more tries', async () => {
  failTransfers();
  await addUpload();
  await advanceTime(ONE_HOUR_MS);

  await store.dispatch(retryPendingUpload(getUploads()[0].id));
  await advanceTime(ONE_HOUR_MS);

  expect(files.uploadFile).toHaveBeenCalledTimes(10);
});

test('airplane mode uses no tries', async () => {
  failTransfers();
  await setConnection(false);

  await addUpload();
  await advanceTime(ONE_HOUR_MS);

  expect(getUploads()).toMatchObject([{status: 'uploading', tries: 0}]);
});

test('a connection that drops during the transfer uses no try', async () => {
  files.uploadFile.mockImplementationOnce(async () => {
    store.dispatch(connectionChanged(false));
    throw new DeviceError(DEVICE_ERRORS.transferFailed);
  });

  await addUpload();

  expect(getUploads()).toMatchObject([{tries: 0}]);
});

test('sends the entry on reconnection', async () => {
  await setConnection(false);
  await addUpload();

  await setConnection(true);

  expect(submitUpload).toHaveBeenCalledTimes(1);
});

test('sends the entry with its payload after a restart', async () => {
  await setConnection(false);
  await addUpload();

  await startApp();

  expect(submitUpload.mock.calls).toMatchObject([
    [{upload: {payload: {kind: 'in'}}}],
  ]);
});

test("does not send another user's entry", async () => {
  await setConnection(false);
  await addUpload();

  await startApp(buildUser({id: 'user-2'}));

  expect(files.uploadFile).not.toHaveBeenCalled();
});

test('reuses the key after a lost response and a restart', async () => {
  submitUpload.mockRejectedValueOnce(NETWORK_ERROR);
  await addUpload();

  await startApp();

  expect(submitUpload).toHaveBeenCalledTimes(2);
  expect(files.uploadFile).toHaveBeenCalledTimes(1);
});

test('uploads again when the stored key has expired', async () => {
  submitUpload
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockRejectedValueOnce({status: 422, code: 'media_not_found'});

  await addUpload();
  await advanceTime(ONE_HOUR_MS);

  expect(files.uploadFile).toHaveBeenCalledTimes(2);
  expect(getUploads()).toEqual([]);
});

test('a rejection fails the entry at once, with its reason', async () => {
  submitUpload.mockRejectedValue({status: 422, code: 'remark_required'});

  await addUpload();

  expect(getUploads()).toMatchObject([
    {status: 'failed', error: {code: 'remark_required'}},
  ]);
});

test('a retry merges its changes into the payload', async () => {
  submitUpload.mockRejectedValueOnce({status: 422, code: 'remark_required'});
  await addUpload();

  await store.dispatch(
    retryPendingUpload(getUploads()[0].id, {remark: 'Client visit'}),
  );
  await advanceTime();

  expect(submitUpload.mock.lastCall[0].upload.payload).toEqual({
    kind: 'in',
    remark: 'Client visit',
  });
});

test('401 ends the session and keeps the entry for the next one', async () => {
  files.uploadFile.mockResolvedValueOnce({
    status: 401,
    body: {code: 'invalid_session'},
  });
  await addUpload();
  expect(selectToken(store.getState())).toBeNull();

  await startApp();

  expect(submitUpload.mock.calls).toMatchObject([[{upload: {tries: 0}}]]);
});

test('discarding an entry cancels its transfer and deletes its file', async () => {
  stallNextTransfer();
  await addUpload();

  await store.dispatch(discardPendingUpload(getUploads()[0].id));

  expect(files.uploadFile.mock.lastCall[0].signal.aborted).toBe(true);
  expect(files.deleteFile).toHaveBeenCalledWith('persisted://photo.jpg');
});

test('a stalled attachment does not delay a check-in', async () => {
  stallNextTransfer();
  await addUpload('task');

  await addUpload('attendance');

  expect(getUploads()).toMatchObject([{targetType: 'task'}]);
});
