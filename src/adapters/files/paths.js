import BlobUtil from 'react-native-blob-util';

// iOS moves the app container on updates, so a stored URI holds no absolute path.
export const PERSISTED_SCHEME = 'persisted://';
const FILE_SCHEME = 'file://';

export const getPersistedDirectory = () =>
  `${BlobUtil.fs.dirs.DocumentDir}/uploads`;

export const getDownloadDirectory = () =>
  `${BlobUtil.fs.dirs.CacheDir}/downloads`;

/** Converts a persisted or `file://` URI to the decoded path that blob-util expects. */
export const resolvePath = uri =>
  uri.startsWith(PERSISTED_SCHEME)
    ? `${getPersistedDirectory()}/${uri.slice(PERSISTED_SCHEME.length)}`
    : decodeURIComponent(uri.slice(FILE_SCHEME.length));

export const buildFileUri = path =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const getExtension = name => name.match(/\.[a-z0-9]{1,10}$/i)?.[0] ?? '';

// File systems allow 255 bytes in a name, and a code point takes up to 4.
const MAX_STEM_LENGTH = 60;

/** Makes a user-supplied `name` usable as one path segment. */
export const sanitizeFileName = name => {
  const extension = getExtension(name);
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[/\\:*?"<>|\t\r\n]|^\.+/g, '_');
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('') || '_') + extension;
};
