import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import DeviceError from '@utils/DeviceError';
import {getFileSize} from './files/storage';

const encodeJpeg = async (sourceUri, {maxEdge, quality}) => {
  const context = ImageManipulator.manipulate(sourceUri);
  const sharedObjects = [context];
  try {
    // The first render applies the EXIF orientation and gives the upright size.
    let image = await context.renderAsync();
    sharedObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdge) {
      context.resize(
        image.width >= image.height ? {width: maxEdge} : {height: maxEdge},
      );
      image = await context.renderAsync();
      sharedObjects.push(image);
    }
    const {uri, width, height} = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return {uri, width, height, size: await getFileSize(uri)};
  } catch (error) {
    throw new DeviceError(DEVICE_ERRORS.fileUnreadable, error.message);
  } finally {
    sharedObjects.forEach(sharedObject => sharedObject.release());
  }
};

/** @type {import('./contract').Images} */
export const images = {encodeJpeg};
