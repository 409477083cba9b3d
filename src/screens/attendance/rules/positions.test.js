import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {buildPosition} from '@testing/builders/attendance';
import {createFakeAdapters} from '@testing/createFakeAdapters';
import DeviceError from '@utils/DeviceError';
import {readCurrentPosition} from './positions';

test('a timeout retries once with forceLocationManager', async () => {
  const {location} = createFakeAdapters();
  const timeoutError = new DeviceError(DEVICE_ERRORS.locationTimeout);
  location.getCurrentPosition.mockRejectedValue(timeoutError);

  await expect(readCurrentPosition(location)).rejects.toBe(timeoutError);

  expect(location.getCurrentPosition.mock.calls).toEqual([
    [{forceLocationManager: false}],
    [{forceLocationManager: true}],
  ]);
});

test('an error other than a timeout is not retried', async () => {
  const {location} = createFakeAdapters();
  const deniedError = new DeviceError(DEVICE_ERRORS.locationDenied);
  location.getCurrentPosition.mockRejectedValueOnce(deniedError);

  await expect(readCurrentPosition(location)).rejects.toBe(deniedError);
});

test('a position older than 60 s is discarded', async () => {
  const {location} = createFakeAdapters();
  location.getCurrentPosition.mockResolvedValueOnce({
    ...buildPosition('far'),
    timestamp: Date.now() - 60001,
  });

  const position = await readCurrentPosition(location);

  expect(position.lat).toBe(buildPosition('near').lat);
});
