import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import CameraView from './CameraView';

jest.mock('react-native-blob-util', () => require('@testing/fakeBlobUtil'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const mockCameras = positions =>
  getDefaultCameraDevice.mockImplementation(async position =>
    positions.includes(position) ? {position} : undefined,
  );

const renderCamera = async props => {
  render(<CameraView facing="front" isActive {...props} />);
  await act(async () => {});
};

const getCameraProps = () => Camera.mock.lastCall[0];

beforeEach(() => mockCameras(['front', 'back']));

test('opens the requested camera', async () => {
  await renderCamera({facing: 'back', isActive: false});

  expect(getCameraProps()).toMatchObject({
    device: {position: 'back'},
    isActive: false,
  });
});

test('uses the other camera when the requested one is missing', async () => {
  mockCameras(['back']);

  await renderCamera({facing: 'front'});

  expect(getCameraProps().device).toEqual({position: 'back'});
});

test('calls onUnavailable when the phone has no camera', async () => {
  const onUnavailable = jest.fn();
  mockCameras([]);

  await renderCamera({onUnavailable});

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('does not call onUnavailable while the cameras are loading', async () => {
  const onUnavailable = jest.fn();
  getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

  await renderCamera({onUnavailable});

  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  ['onStarted', 'onReady'],
  ['onError', 'onUnavailable'],
])('forwards %s to %s', async (libraryProp, adapterProp) => {
  const listener = jest.fn();
  await renderCamera({[adapterProp]: listener});

  getCameraProps()[libraryProp]();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('capturePhoto converts the file path to a URI', async () => {
  const ref = createRef();
  const capturePhotoToFile = jest.fn(async () => ({filePath: '/tmp/a.jpg'}));
  usePhotoOutput.mockReturnValue({capturePhotoToFile});
  await renderCamera({ref});

  const photo = await ref.current.capturePhoto();

  expect(photo).toEqual({uri: 'file:///tmp/a.jpg'});
  expect(capturePhotoToFile).toHaveBeenCalledWith({flashMode: 'off'}, {});
});
