import {viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {getLocalSource, getMediaSource, openFile, shareFile} from './viewing';

jest.mock('react-native-blob-util', () => require('@testing/fakeBlobUtil'));
jest.mock('@react-native-documents/viewer', () => ({viewDocument: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  uri: 'file:///app/cache/a%20b.pdf',
  name: 'a b.pdf',
  type: 'application/pdf',
};

test('getLocalSource resolves a persisted URI', async () => {
  await expect(getLocalSource('persisted://id.jpg')).resolves.toEqual({
    uri: 'file:///app/documents/uploads/id.jpg',
  });
});

test('getMediaSource keeps the token in a header', async () => {
  const url = 'https://server.example/media/abc';
  const headers = {Authorization: 'Bearer token'};

  await expect(getMediaSource({url, headers})).resolves.toEqual([
    {
      uri: url,
      headers,
    },
  ]);
});

test('openFile passes the URI, title and type to the system viewer', async () => {
  await openFile(FILE);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: FILE.uri,
    headerTitle: FILE.name,
    mimeType: FILE.type,
  });
});

test('openFile maps an unsupported type to viewerUnavailable', async () => {
  viewDocument.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(openFile(FILE)).rejects.toHaveProperty(
    'code',
    DEVICE_ERRORS.viewerUnavailable,
  );
});

test('shareFile does not treat a dismissed sheet as a failure', async () => {
  await shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: FILE.uri,
    type: FILE.type,
    failOnCancel: false,
  });
});
