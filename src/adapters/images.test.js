import {ImageManipulator} from 'expo-image-manipulator';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {images} from './images';

jest.mock('react-native-blob-util', () => require('@testing/fakeBlobUtil'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const SAVED_IMAGE = {uri: 'file:///app/cache/a.jpg', width: 960, height: 1280};

const mockSourceImage = (width, height) => {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => SAVED_IMAGE),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return {context, image};
};

const encodeSource = () =>
  images.encodeJpeg('file:///source.heic', {maxEdge: 1280, quality: 0.7});

test.each([
  [4000, 3000, [[{width: 1280}]]],
  [3000, 4000, [[{height: 1280}]]],
  [1280, 720, []],
])(
  'a %i by %i image has the resize calls %j',
  async (width, height, expectedCalls) => {
    const {context} = mockSourceImage(width, height);

    await encodeSource();

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

test('saves a JPEG and reports its size', async () => {
  const {image} = mockSourceImage(3000, 4000);

  await expect(encodeSource()).resolves.toEqual({...SAVED_IMAGE, size: 2048});
  expect(image.saveAsync).toHaveBeenCalledWith({format: 'jpeg', compress: 0.7});
});

test('releases the context and both rendered bitmaps', async () => {
  const {context, image} = mockSourceImage(3000, 4000);

  await encodeSource();

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});

test('maps a decoding failure to fileUnreadable', async () => {
  const {context} = mockSourceImage(0, 0);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(encodeSource()).rejects.toHaveProperty(
    'code',
    DEVICE_ERRORS.fileUnreadable,
  );
});
