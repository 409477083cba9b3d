import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from './DeviceError';

const MAX_PHOTO_SIZE = 500_000;

// Quality drops before resolution does, because a smaller face is harder to recognize.
const ENCODING_STEPS = [
  {maxEdge: 1280, quality: 0.8},
  {maxEdge: 1280, quality: 0.6},
  {maxEdge: 1280, quality: 0.4},
  {maxEdge: 960, quality: 0.4},
  {maxEdge: 640, quality: 0.4},
];

/**
 * Encodes the photo at `uri` as a JPEG within 1280 px and 500,000 bytes.
 *
 * @param {import('@adapters/contract').Images} images
 * @returns {Promise<import('@adapters/contract').EncodedImage>}
 */
export const compressPhoto = async (images, uri) => {
  for (const options of ENCODING_STEPS) {
    const photo = await images.encodeJpeg(uri, options);
    if (photo.size <= MAX_PHOTO_SIZE) {
      return photo;
    }
  }
  throw new DeviceError(
    DEVICE_ERRORS.fileUnreadable,
    `uri=${uri} exceeds ${MAX_PHOTO_SIZE} bytes at every encoding step`,
  );
};
