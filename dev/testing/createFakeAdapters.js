import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {TextInput, View} from 'react-native';
import {createEmitter} from '@utils/createEmitter';
import {FAKE_POSITIONS} from '../preview/adapters/fakePositions';

const FakeCameraView = ({ref, onReady, ...props}) => {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => ({uri: 'file:///cache/capture.jpg'}),
  }));
  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    reportReady();
  }, []);
  return <View testID="camera-view" {...props} />;
};

const createFakePicker =
  testID =>
  ({onChange, ...props}) => (
    <TextInput testID={testID} onChangeText={onChange} {...props} />
  );

const createFakeFiles = () => ({
  takePhoto: jest.fn(async () => []),
  pickPhotos: jest.fn(async () => []),
  pickDocuments: jest.fn(async () => []),
  persistFile: jest.fn(async uri => `persisted://${uri.split('/').pop()}`),
  deleteFile: jest.fn(async () => {}),
  clearDownloads: jest.fn(async () => {}),
  uploadFile: jest.fn(async () => ({status: 201, body: {key: 'media-key'}})),
  downloadFile: jest.fn(async ({name}) => ({
    status: 200,
    uri: `file:///cache/${name}`,
    body: null,
  })),
  getLocalSource: jest.fn(async uri => ({uri})),
  getMediaSource: jest.fn(async ({url, headers}) => ({uri: url, headers})),
  openFile: jest.fn(async () => {}),
  shareFile: jest.fn(async () => {}),
});

const createFakeNotifier = () => {
  const messages = createEmitter();
  const presses = createEmitter();
  return {
    register: jest.fn(async () => true),
    checkPermission: jest.fn(async () => true),
    displayMessage: jest.fn(async message => messages.emit(message)),
    onMessage: jest.fn(messages.subscribe),
    onPress: jest.fn(presses.subscribe),
    clearMessages: jest.fn(async () => {}),
    emitMessage: messages.emit,
    emitPress: presses.emit,
  };
};

/**
 * Adapters for screen tests. Every method is a `jest.fn` that succeeds:
 * permissions are granted, the phone is 50 m from the demo office, and file
 * pickers are cancelled.
 *
 * - `fireEvent.changeText(getByTestId('date-picker'), '2027-03-12')` picks a
 *   date; `time-picker` takes `HH:mm`.
 * - `fireEvent(getByTestId('camera-view'), 'unavailable')` fails the camera.
 * - `notifier.emitMessage` and `notifier.emitPress` call the listeners.
 *
 * @returns {import('@adapters/contract').Adapters}
 */
export const createFakeAdapters = () => ({
  CameraView: FakeCameraView,
  DatePicker: createFakePicker('date-picker'),
  TimePicker: createFakePicker('time-picker'),
  permissions: {
    check: jest.fn(async () => 'granted'),
    request: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
  },
  location: {
    getCurrentPosition: jest.fn(async () => ({
      ...FAKE_POSITIONS.near,
      timestamp: Date.now(),
    })),
    openSettings: jest.fn(async () => {}),
  },
  images: {
    encodeJpeg: jest.fn(async (uri, {maxEdge}) => ({
      uri: `${uri}.encoded.jpg`,
      width: maxEdge * 0.75,
      height: maxEdge,
      size: 200000,
    })),
  },
  files: createFakeFiles(),
  notifier: createFakeNotifier(),
});
