import CameraView from './CameraView';
import {files} from './files';
import {images} from './images';
import {location} from './location';
import {createNotifier} from './notifier';
import {permissions} from './permissions';
import {DatePicker, TimePicker} from './pickers';

/** @type {import('./contract').Adapters} */
export const nativeAdapters = {
  CameraView,
  DatePicker,
  TimePicker,
  permissions,
  location,
  images,
  files,
  notifier: createNotifier(),
};
