import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import {
  getDownloadDirectory,
  getExtension,
  getPersistedDirectory,
  PERSISTED_SCHEME,
  resolvePath,
} from './paths';

const {fs} = BlobUtil;

const ensureDirectory = async path => {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
};

const deletePath = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

export const getFileSize = async uri => (await fs.stat(resolvePath(uri))).size;

export const persistFile = async uri => {
  // Image and document viewers on iOS take the file type from the extension.
  const persistedUri = PERSISTED_SCHEME + uuid.v4() + getExtension(uri);
  await ensureDirectory(getPersistedDirectory());
  await fs.cp(resolvePath(uri), resolvePath(persistedUri));
  return persistedUri;
};

export const deleteFile = uri => deletePath(resolvePath(uri));

export const clearDownloads = () => deletePath(getDownloadDirectory());
