import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {permissions} from '../permissions';
import {pickDocuments, pickPhotos, takePhoto} from './picking';

jest.mock('react-native-blob-util', () => require('@testing/fakeBlobUtil'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(async () => [
    {status: 'success', localUri: 'file:///app/cache/copy'},
  ]),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('../permissions', () => ({
  permissions: {request: jest.fn(async () => 'granted')},
}));

const DOCUMENT = {
  uri: 'content://1',
  name: '报销单.pdf',
  type: null,
  size: null,
};

beforeEach(() => jest.clearAllMocks());

test('pickPhotos returns the selected assets as files', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      {uri: 'file:///a.png', fileName: 'a.png', fileSize: 9, type: 'image/png'},
    ],
  });

  await expect(pickPhotos({limit: 3})).resolves.toEqual([
    {uri: 'file:///a.png', name: 'a.png', size: 9, type: 'image/png'},
  ]);
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
  });
});

test('pickPhotos returns no files when cancelled', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await expect(pickPhotos({limit: 3})).resolves.toEqual([]);
});

test('takePhoto does not launch the camera without permission', async () => {
  permissions.request.mockResolvedValueOnce('blocked');

  await expect(takePhoto()).rejects.toHaveProperty(
    'code',
    DEVICE_ERRORS.cameraDenied,
  );
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['camera_unavailable', DEVICE_ERRORS.cameraUnavailable],
  ['permission', DEVICE_ERRORS.cameraDenied],
  ['others', DEVICE_ERRORS.fileUnreadable],
])('takePhoto maps errorCode %s to %s', async (errorCode, expectedCode) => {
  launchCamera.mockResolvedValue({errorCode});

  await expect(takePhoto()).rejects.toHaveProperty('code', expectedCode);
});

test('pickDocuments returns a local copy and fills in missing metadata', async () => {
  pick.mockResolvedValue([DOCUMENT]);

  await expect(pickDocuments()).resolves.toEqual([
    {
      uri: 'file:///app/cache/copy',
      name: '报销单.pdf',
      size: 2048,
      type: 'application/octet-stream',
    },
  ]);
});

test('pickDocuments returns no files when cancelled', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  await expect(pickDocuments()).resolves.toEqual([]);
});

test('pickDocuments maps a failed copy to fileUnreadable', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValueOnce([
    {status: 'error', copyError: 'Offline'},
  ]);

  await expect(pickDocuments()).rejects.toHaveProperty(
    'code',
    DEVICE_ERRORS.fileUnreadable,
  );
});
