import {getDeviceState, setDeviceState} from './deviceState';
import {simulateAppSwitch} from './fakeAppState';
import FakeCameraView from './FakeCameraView';
import {fakeFiles} from './fakeFiles';
import {fakeImages} from './fakeImages';
import {fakeLocation} from './fakeLocation';
import {emitScriptedMessage, fakeNotifier, pressMessage} from './fakeNotifier';
import {fakePermissions} from './fakePermissions';
import {FakeDatePicker, FakeTimePicker} from './fakePickers';

/** @type {import('@adapters/contract').Adapters} */
export const fakeAdapters = {
  CameraView: FakeCameraView,
  DatePicker: FakeDatePicker,
  TimePicker: FakeTimePicker,
  permissions: fakePermissions,
  location: fakeLocation,
  images: fakeImages,
  files: fakeFiles,
  notifier: fakeNotifier,
};

// e2e/support/devices.js controls the fakes through this global.
window.fakeDevice = {
  getDeviceState,
  setDeviceState,
  simulateAppSwitch,
  emitScriptedMessage,
  pressMessage,
};
