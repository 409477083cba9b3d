import BlobUtil from 'react-native-blob-util';
import {resolvePath} from './paths';
import {clearDownloads, deleteFile, persistFile} from './storage';

jest.mock('react-native-blob-util', () => require('@testing/fakeBlobUtil'));
jest.mock('react-native-uuid', () => ({v4: () => 'id'}));

const {fs} = BlobUtil;

beforeEach(() => jest.clearAllMocks());

test('persistFile copies the decoded path into the documents directory', async () => {
  await persistFile('file:///app/cache/%E5%9B%BE%201.jpg');

  expect(fs.cp).toHaveBeenCalledWith(
    '/app/cache/图 1.jpg',
    '/app/documents/uploads/id.jpg',
  );
});

test('a persisted URI resolves after the app container moves', async () => {
  const uri = await persistFile('file:///app/cache/a.jpg');

  const property = jest.replaceProperty(fs.dirs, 'DocumentDir', '/moved');
  const path = resolvePath(uri);
  property.restore();

  expect(path).toBe('/moved/uploads/id.jpg');
});

test('persistFile accepts an existing directory', async () => {
  fs.mkdir.mockRejectedValueOnce({code: 'EEXIST'});

  await expect(persistFile('file:///a.jpg')).resolves.toBe(
    'persisted://id.jpg',
  );
});

test('persistFile rejects when the directory cannot be created', async () => {
  fs.mkdir.mockRejectedValueOnce(new Error('No space left'));

  await expect(persistFile('file:///a.jpg')).rejects.toThrow('No space left');
});

test('deleteFile removes a persisted file', async () => {
  await deleteFile('persisted://id.jpg');

  expect(fs.unlink).toHaveBeenCalledWith('/app/documents/uploads/id.jpg');
});

test('deleteFile ignores a missing file', async () => {
  fs.exists.mockResolvedValueOnce(false);

  await deleteFile('persisted://id.jpg');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test('clearDownloads removes only the download directory', async () => {
  await clearDownloads();

  expect(fs.unlink.mock.calls).toEqual([['/app/cache/downloads']]);
});
