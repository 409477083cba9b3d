import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';
import {
  EXPORT_TIMEOUT_MS,
  parseResponseBody,
  runTransfer,
} from '@utils/transfers';
import {
  buildFileUri,
  getDownloadDirectory,
  resolvePath,
  sanitizeFileName,
} from './paths';
import {deleteFile} from './storage';

/** blob-util writes `filename` into the part header as UTF-8, unescaped. */
const escapeHeaderParameter = value =>
  value.replace(/[\r\n]+/g, ' ').replace(/["\\]/g, '\\$&');

const wrapTask = task => ({result: task, cancel: () => task.cancel()});

export const uploadFile = async ({url, headers, file, ...options}) => {
  const path = resolvePath(file.uri);
  // On Android, blob-util would send a missing file as an empty part.
  if (!(await BlobUtil.fs.exists(path))) {
    throw new DeviceError(
      DEVICE_ERRORS.fileUnreadable,
      `No file exists at uri=${file.uri}`,
    );
  }
  const part = {
    name: 'file',
    filename: escapeHeaderParameter(file.name),
    type: file.type,
    data: BlobUtil.wrap(path),
  };
  const formHeaders = {...headers, 'Content-Type': 'multipart/form-data'};
  const response = await runTransfer(
    reportProgress =>
      wrapTask(
        BlobUtil.config({})
          .fetch('POST', url, formHeaders, [part])
          .uploadProgress(reportProgress),
      ),
    options,
  );
  return {
    status: response.info().status,
    body: parseResponseBody(await response.text()),
  };
};

export const downloadFile = async ({url, headers, name, ...options}) => {
  // One directory per download keeps the name that viewers and recipients see.
  const path = `${getDownloadDirectory()}/${uuid.v4()}/${sanitizeFileName(name)}`;
  const uri = buildFileUri(path);
  const response = await runTransfer(
    reportProgress =>
      wrapTask(
        // iOS would otherwise end a download after 60 s without data.
        BlobUtil.config({path, timeout: EXPORT_TIMEOUT_MS})
          .fetch('GET', url, headers)
          .progress(reportProgress),
      ),
    options,
  );
  const {status} = response.info();
  if (status === 200) {
    return {status, uri, body: null};
  }
  const body = parseResponseBody(await BlobUtil.fs.readFile(path, 'utf8'));
  await deleteFile(uri);
  return {status, uri: null, body};
};
