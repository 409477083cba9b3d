import {NativeModules} from 'react-native';
import {getDefaultServerUrl} from './getDefaultServerUrl';

const mockScriptUrl = scriptURL =>
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['http://10.0.2.2:8081/index.bundle?dev=true', 'http://10.0.2.2:8000'],
  ['http://localhost:8081/index.bundle', 'http://localhost:8000'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
  ['file:///Tongban.app/main.jsbundle', ''],
])('a debug build loaded from %s uses "%s"', (scriptUrl, expectedUrl) => {
  mockScriptUrl(scriptUrl);

  expect(getDefaultServerUrl()).toBe(expectedUrl);
});

test('a release build has no default', () => {
  mockScriptUrl('http://localhost:8081/index.bundle');
  jest.replaceProperty(global, '__DEV__', false);

  expect(getDefaultServerUrl()).toBe('');
});
