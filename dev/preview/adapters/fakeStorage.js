import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';

// A temporary file is an object URL. A persisted file is a Cache Storage entry,
// which survives a page reload.
const PERSISTED_PREFIX = '/persisted/';

const openCache = () => caches.open('fakeDevice.files');

export const readBlob = async uri => {
  try {
    const response = uri.startsWith(PERSISTED_PREFIX)
      ? await (await openCache()).match(uri)
      : await fetch(uri);
    return await response.blob();
  } catch {
    throw new DeviceError(
      DEVICE_ERRORS.fileUnreadable,
      `Cannot read uri=${uri}`,
    );
  }
};

export const persistFile = async uri => {
  const persistedUri = PERSISTED_PREFIX + crypto.randomUUID();
  const cache = await openCache();
  await cache.put(persistedUri, new Response(await readBlob(uri)));
  return persistedUri;
};

export const deleteFile = async uri => {
  if (uri.startsWith(PERSISTED_PREFIX)) {
    await (await openCache()).delete(uri);
  } else {
    URL.revokeObjectURL(uri);
  }
};
