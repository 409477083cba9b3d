import {useSyncExternalStore} from 'react';
import {createEmitter} from '@utils/createEmitter';

// e2e/support/devices.js writes the same localStorage keys.
const KEY_PREFIX = 'fakeDevice.';

const DEFAULT_STATE = {
  camera: 'available',
  location: 'near',
  notifications: 'granted',
  displayedMessages: [],
  pendingPress: null,
  openedSettings: [],
};

const changes = createEmitter();

const readJson = name =>
  localStorage.getItem(KEY_PREFIX + name) ??
  JSON.stringify(DEFAULT_STATE[name]);

export const getDeviceState = name => JSON.parse(readJson(name));

export const setDeviceState = (name, value) => {
  localStorage.setItem(KEY_PREFIX + name, JSON.stringify(value));
  changes.emit();
};

export const useDeviceState = name =>
  JSON.parse(useSyncExternalStore(changes.subscribe, () => readJson(name)));
