import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';
import {permissions} from '../permissions';
import {sanitizeFileName} from './paths';
import {getFileSize} from './storage';

const IMAGE_PICKER_ERRORS = {
  camera_unavailable: DEVICE_ERRORS.cameraUnavailable,
  permission: DEVICE_ERRORS.cameraDenied,
  others: DEVICE_ERRORS.fileUnreadable,
};

const convertImageResponse = ({assets = [], errorCode, errorMessage}) => {
  if (errorCode) {
    throw new DeviceError(IMAGE_PICKER_ERRORS[errorCode], errorMessage);
  }
  return assets.map(({uri, fileName, fileSize, type}) => ({
    uri,
    name: fileName,
    size: fileSize,
    type,
  }));
};

export const takePhoto = async () => {
  // An app that declares CAMERA must hold it to launch Android's camera app.
  if ((await permissions.request('camera')) !== 'granted') {
    throw new DeviceError(DEVICE_ERRORS.cameraDenied);
  }
  return convertImageResponse(await launchCamera({mediaType: 'photo'}));
};

export const pickPhotos = async ({limit}) =>
  convertImageResponse(
    await launchImageLibrary({mediaType: 'photo', selectionLimit: limit}),
  );

/** Access to a picked URI is temporary, and its metadata is optional. */
const copyDocument = async ({uri, name, type}) => {
  const fileName = sanitizeFileName(name ?? '');
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return {
    uri: copy.localUri,
    name: name ?? fileName,
    size: await getFileSize(copy.localUri),
    type: type ?? 'application/octet-stream',
  };
};

export const pickDocuments = async () => {
  try {
    const documents = await pick({allowMultiSelection: true});
    return await Promise.all(documents.map(copyDocument));
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw new DeviceError(DEVICE_ERRORS.fileUnreadable, error.message);
  }
};
