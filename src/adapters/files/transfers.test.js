import BlobUtil from 'react-native-blob-util';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {downloadFile, uploadFile} from './transfers';

jest.mock('react-native-blob-util', () => require('@testing/fakeBlobUtil'));
jest.mock('react-native-uuid', () => ({v4: () => 'id'}));

const REQUEST = {
  url: 'https://server.example/media',
  headers: {Authorization: 'Bearer token'},
};
const FILE = {
  uri: 'persisted://id.pdf',
  name: '报销单 1月.pdf',
  type: 'application/pdf',
};

/** A blob-util task is a promise with chainable progress methods. */
const mockTask = ({status = 200, text = ''} = {}) => {
  const task = new Promise(resolve =>
    setImmediate(resolve, {info: () => ({status}), text: () => text}),
  );
  const createProgressMethod = byteCount => listener => {
    queueMicrotask(() => listener(byteCount, 100));
    return task;
  };
  Object.assign(task, {
    uploadProgress: createProgressMethod(25),
    progress: createProgressMethod(75),
    cancel: jest.fn(),
  });
  const fetch = jest.fn(() => task);
  BlobUtil.config.mockReturnValue({fetch});
  return {task, fetch};
};

describe('uploadFile', () => {
  test('posts the multipart part "file" with its Chinese name', async () => {
    const {fetch} = mockTask();

    await uploadFile({...REQUEST, file: FILE});

    expect(fetch).toHaveBeenCalledWith(
      'POST',
      REQUEST.url,
      {...REQUEST.headers, 'Content-Type': 'multipart/form-data'},
      [
        {
          name: 'file',
          filename: '报销单 1月.pdf',
          type: 'application/pdf',
          data: 'ReactNativeBlobUtil-file:///app/documents/uploads/id.pdf',
        },
      ],
    );
  });

  test('escapes quotes and line breaks in the file name', async () => {
    const {fetch} = mockTask();

    await uploadFile({...REQUEST, file: {...FILE, name: '27"\r\nscreen.pdf'}});

    expect(fetch.mock.lastCall[3][0].filename).toBe('27\\" screen.pdf');
  });

  test.each([
    [201, '{"key": "abc"}', {key: 'abc'}],
    [413, '<html>Too large</html>', null],
  ])('resolves with status %i and the body', async (status, text, body) => {
    mockTask({status, text});

    await expect(uploadFile({...REQUEST, file: FILE})).resolves.toEqual({
      status,
      body,
    });
  });

  test('rejects a missing file without a request', async () => {
    const {fetch} = mockTask();
    BlobUtil.fs.exists.mockResolvedValueOnce(false);

    await expect(uploadFile({...REQUEST, file: FILE})).rejects.toHaveProperty(
      'code',
      DEVICE_ERRORS.fileUnreadable,
    );
    expect(fetch).not.toHaveBeenCalled();
  });

  test('cancels the native task when the signal aborts', async () => {
    const {task} = mockTask();
    const controller = new AbortController();

    const upload = uploadFile({
      ...REQUEST,
      file: FILE,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(upload).rejects.toHaveProperty(
      'code',
      DEVICE_ERRORS.transferCancelled,
    );
    expect(task.cancel).toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  test('saves the file under its name in the download directory', async () => {
    mockTask();

    const {uri} = await downloadFile({...REQUEST, name: 'Q1 plan.xlsx'});

    expect(BlobUtil.config).toHaveBeenLastCalledWith({
      timeout: 300000,
      path: '/app/cache/downloads/id/Q1 plan.xlsx',
    });
    expect(uri).toBe('file:///app/cache/downloads/id/Q1%20plan.xlsx');
  });

  test('returns an error body and deletes its file', async () => {
    mockTask({status: 404});
    BlobUtil.fs.readFile.mockResolvedValueOnce('{"code": "not_found"}');

    const result = await downloadFile({...REQUEST, name: 'a.pdf'});

    expect(result).toEqual({status: 404, uri: null, body: {code: 'not_found'}});
    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(
      '/app/cache/downloads/id/a.pdf',
    );
  });
});

test.each([
  ['uploadFile', uploadFile, {file: FILE}, 0.25],
  ['downloadFile', downloadFile, {name: 'a.pdf'}, 0.75],
])(
  '%s reports progress',
  async (_name, transferFile, options, expectedFraction) => {
    const onProgress = jest.fn();
    mockTask();

    await transferFile({...REQUEST, ...options, onProgress});

    expect(onProgress.mock.calls).toEqual([[expectedFraction]]);
  },
);
