import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';
import {getDeviceState} from './deviceState';
import {captureScene} from './fakePhotos';
import {deleteFile, persistFile, readBlob} from './fakeStorage';
import {downloadFile, uploadFile} from './fakeTransfers';

const CAMERA_ERRORS = {
  denied: DEVICE_ERRORS.cameraDenied,
  unavailable: DEVICE_ERRORS.cameraUnavailable,
};

// Fails to decode, so that <Image> calls onError as it does on a phone.
const INVALID_IMAGE_URI = 'data:image/jpeg;base64,';

const mediaUrisByUrl = new Map();

const takePhoto = async () => {
  const errorCode = CAMERA_ERRORS[getDeviceState('camera')];
  if (errorCode) {
    throw new DeviceError(errorCode);
  }
  const {uri, size} = await captureScene('back');
  return [{uri, size, name: 'photo.jpg', type: 'image/jpeg'}];
};

const convertFile = file => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  size: file.size,
  type: file.type || 'application/octet-stream',
});

const showFileChooser = accept =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const handleClose = () => {
      resolve([...input.files].map(convertFile));
      input.remove();
    };
    Object.assign(input, {
      type: 'file',
      accept,
      multiple: true,
      hidden: true,
      onchange: handleClose,
      oncancel: handleClose,
    });
    document.body.append(input);
    input.click();
  });

const getLocalSource = async uri => ({
  uri: URL.createObjectURL(await readBlob(uri)),
});

/** react-native-web's Image sends no headers, so the image is downloaded first. */
const getMediaSource = async ({url, headers}) => {
  if (!mediaUrisByUrl.get(url)) {
    const download = await downloadFile({url, headers}).catch(() => null);
    mediaUrisByUrl.set(url, download?.uri);
  }
  return {uri: mediaUrisByUrl.get(url) ?? INVALID_IMAGE_URI};
};

const saveAsDownload = async ({uri, name}) => {
  const link = document.createElement('a');
  link.href = (await getLocalSource(uri)).uri;
  link.download = name;
  link.click();
};

/** @type {import('@adapters/contract').Files} */
export const fakeFiles = {
  takePhoto,
  pickPhotos: () => showFileChooser('image/*'),
  pickDocuments: () => showFileChooser(''),
  persistFile,
  deleteFile,
  clearDownloads: async () => mediaUrisByUrl.clear(),
  uploadFile,
  downloadFile,
  getLocalSource,
  getMediaSource,
  openFile: saveAsDownload,
  shareFile: saveAsDownload,
};
