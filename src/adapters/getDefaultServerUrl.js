import {NativeModules} from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/**
 * A debug build reaches the API at the host that served its JavaScript:
 * 10.0.2.2 in an emulator, localhost in a simulator or over adb, and the
 * computer's LAN address on an iPhone. A release build has no default.
 */
export const getDefaultServerUrl = () => {
  if (!__DEV__) {
    return '';
  }
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  const host = scriptURL?.match(/^https?:\/\/(\[.+?\]|[^:/]+)/)?.[1];
  return host ? `http://${host}:${DEVELOPMENT_API_PORT}` : '';
};
