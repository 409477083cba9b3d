import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';

const loadImage = async uri => {
  const image = new Image();
  image.src = uri;
  try {
    await image.decode();
  } catch (error) {
    throw new DeviceError(DEVICE_ERRORS.fileUnreadable, error.message);
  }
  return image;
};

const encodeJpeg = async (uri, {maxEdge, quality}) => {
  const image = await loadImage(uri);
  const scale = Math.min(maxEdge / Math.max(image.width, image.height), 1);
  const width = Math.max(Math.round(image.width * scale), 1);
  const height = Math.max(Math.round(image.height * scale), 1);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
  return {uri: URL.createObjectURL(blob), width, height, size: blob.size};
};

/** @type {import('@adapters/contract').Images} */
export const fakeImages = {encodeJpeg};
