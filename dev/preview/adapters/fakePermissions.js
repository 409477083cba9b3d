import {getDeviceState, setDeviceState} from './deviceState';

export const recordOpenedSettings = async pageName =>
  setDeviceState('openedSettings', [
    ...getDeviceState('openedSettings'),
    pageName,
  ]);

const getStatus = async name =>
  getDeviceState(name) === 'denied' ? 'blocked' : 'granted';

/** @type {import('@adapters/contract').Permissions} */
export const fakePermissions = {
  check: getStatus,
  request: getStatus,
  openSettings: () => recordOpenedSettings('application'),
};
