import {buildRecordUpload} from '@testing/builders/attendance';
import {MONDAY, setLocalTime} from '@testing/clock';
import {createTestStore} from '@testing/createTestStore';
import {buildErrorResponse, startFakeServer} from '@testing/fakeServer';
import attendanceHandler from './attendanceHandler';

const upload = buildRecordUpload('in', `${MONDAY} 08:55`);

const submitCheckIn = () =>
  attendanceHandler.submitUpload({
    upload,
    key: 'photo-key',
    dispatch: createTestStore().dispatch,
  });

beforeEach(() => setLocalTime(`${MONDAY} 10:30`));
afterEach(() => jest.useRealTimers());

test('sends the capture time with the time of this attempt', async () => {
  const calls = startFakeServer({'POST /attendance': {}});

  await submitCheckIn();

  expect(calls[0].body).toEqual({
    ...upload.payload,
    photoKey: 'photo-key',
    sentAt: `${MONDAY}T02:30:00.000Z`,
  });
});

test('finishes when the server has an earlier check-in', async () => {
  startFakeServer({
    'POST /attendance': buildErrorResponse(409, 'already_checked_in'),
  });

  await expect(submitCheckIn()).resolves.toBeUndefined();
});

test('rejects with any other error, so that the record is kept', async () => {
  startFakeServer({
    'POST /attendance': buildErrorResponse(422, 'remark_required'),
  });

  await expect(submitCheckIn()).rejects.toMatchObject({
    code: 'remark_required',
  });
});
