import {viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';
import {buildFileUri, resolvePath} from './paths';

const resolveFileUri = uri => buildFileUri(resolvePath(uri));

export const getLocalSource = async uri => ({uri: resolveFileUri(uri)});

/** On Android, `Image` sends a source's headers only if it is in an array. */
export const getMediaSource = async ({url, headers}) => [{uri: url, headers}];

export const openFile = async ({uri, name, type}) => {
  try {
    await viewDocument({
      uri: resolveFileUri(uri),
      headerTitle: name,
      mimeType: type,
    });
  } catch (error) {
    throw new DeviceError(DEVICE_ERRORS.viewerUnavailable, error.message);
  }
};

export const shareFile = async ({uri, type}) => {
  // No `filename` option: Android would append it to the path of a local file.
  await Share.open({url: resolveFileUri(uri), type, failOnCancel: false});
};
