import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {compressPhoto} from './compressPhoto';

const SOURCE_URI = 'file:///capture.jpg';

/** The output has `fullSize` bytes at 1280 px and quality 1, and scales with both. */
const createFakeImages = fullSize => ({
  encodeJpeg: jest.fn(async (uri, {maxEdge, quality}) => ({
    uri: `file:///${maxEdge}-${quality}.jpg`,
    width: maxEdge,
    height: maxEdge * 0.75,
    size: Math.round(fullSize * quality * (maxEdge / 1280) ** 2),
  })),
});

test('encodes once when the first result has exactly 500,000 bytes', async () => {
  const images = createFakeImages(625_000);

  const photo = await compressPhoto(images, SOURCE_URI);

  expect(photo).toMatchObject({width: 1280, size: 500_000});
  expect(images.encodeJpeg).toHaveBeenCalledTimes(1);
});

test('lowers the quality first when the result is one byte over', async () => {
  const photo = await compressPhoto(createFakeImages(625_001), SOURCE_URI);

  expect(photo).toMatchObject({width: 1280, size: 375_001});
});

test('lowers the resolution when the lowest quality is too large', async () => {
  const photo = await compressPhoto(createFakeImages(2_000_000), SOURCE_URI);

  expect(photo).toMatchObject({width: 960, size: 450_000});
});

test('encodes the source at every step, never an earlier result', async () => {
  const images = createFakeImages(2_000_000);

  await compressPhoto(images, SOURCE_URI);

  const inputUris = images.encodeJpeg.mock.calls.map(([uri]) => uri);
  expect(new Set(inputUris)).toEqual(new Set([SOURCE_URI]));
});

test('rejects when no step is within the limit', async () => {
  await expect(
    compressPhoto(createFakeImages(100_000_000), SOURCE_URI),
  ).rejects.toMatchObject({code: DEVICE_ERRORS.fileUnreadable});
});
