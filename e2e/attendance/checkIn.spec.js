import {configureDevice, getOpenedSettings} from '../support/devices';
import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {
  disconnectNetwork,
  failApiPath,
  reconnectNetwork,
  restartApp,
} from '../support/network';
import {
  createAttendanceTeam,
  listRecords,
  MONDAY,
  setLocalTime,
  takeFirstPhoto,
} from './helpers';

let employee;

test.beforeEach(async ({server, clock}) => {
  ({employee} = await createAttendanceTeam(server, clock));
  setLocalTime(clock, '08:50');
});

const expectPhotoInHistory = async page => {
  await getButton(page, 'My attendance').click();
  const photo = getButton(page, 'Check-in photo').locator('img');
  await expect
    .poll(() => photo.evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
};

test('acceptance check 3: a check-in at 09:10 from 50 m is late, and its photo is in the history', async ({
  clock,
  openApp,
  t,
}) => {
  setLocalTime(clock, '09:10');
  const page = await openApp({account: employee});
  await takeFirstPhoto(page, t);
  await expect(getText(page, '50 m from the office')).toBeVisible();

  await getButton(page, 'Check in').click();

  await expect(getText(page, 'Late')).toBeVisible();
  await expectPhotoInHistory(page);
  await expect(getText(page, /^Late 1\d min$/)).toBeVisible();
});

test('acceptance check 4: a check-in from 2 km needs a remark, and is saved as outside', async ({
  openApp,
  t,
}) => {
  const page = await openApp({account: employee});
  await configureDevice(page, {location: 'far'});
  await takeFirstPhoto(page, t);
  await getButton(page, 'Check in').click();
  await expect(getText(page, t('errors.remark_required'))).toBeVisible();
  expect(await listRecords(employee)).toEqual([]);

  await page.getByRole('textbox', {name: 'Remark'}).fill('Site visit');
  await getButton(page, 'Check in').click();

  await expect(getText(page, 'Outside')).toBeVisible();
  expect(await listRecords(employee)).toMatchObject([
    {status: 'outside', remark: 'Site visit', distanceM: 2000},
  ]);
});

test('acceptance check 5: a denied camera shows an explanation and the settings button, and creates no record', async ({
  openApp,
}) => {
  const page = await openApp({account: employee});
  await configureDevice(page, {camera: 'denied'});

  await getButton(page, 'Check in').click();
  await getButton(page, 'Open settings').click();

  await expect(getText(page, 'Allow the camera to check in')).toBeVisible();
  expect(await getOpenedSettings(page)).toEqual(['application']);
  expect(await listRecords(employee)).toEqual([]);
});

test.describe('in airplane mode', () => {
  let page;

  test.beforeEach(async ({openApp, t}) => {
    page = await openApp({account: employee});
    await expect(getButton(page, 'Check in')).toBeVisible();
    await disconnectNetwork(page);
    await expect(getText(page, 'Offline')).toBeVisible();
    await takeFirstPhoto(page, t);
    await expect(getText(page, '50 m from the office')).toBeVisible();
    await getButton(page, 'Check in').click();
    await expect(getText(page, 'Uploading')).toBeVisible();
  });

  test('acceptance check 6: a check-in shows "Uploading" until the phone reconnects', async () => {
    await reconnectNetwork(page);

    await expect(getText(page, 'Uploading')).toBeHidden();
    expect(await listRecords(employee)).toHaveLength(1);
  });

  test('a check-in survives a restart and arrives once, with its capture time and photo', async ({
    clock,
    server,
  }) => {
    setLocalTime(clock, '10:30');
    await page.context().setExtraHTTPHeaders(server.getClockHeaders());
    await page.clock.setSystemTime(Date.now() + clock.offsetMs);
    await restartApp(page);
    await expect(getText(page, 'Uploading')).toBeVisible();

    await reconnectNetwork(page);

    await expect(getText(page, 'Uploading')).toBeHidden();
    expect(await listRecords(employee)).toMatchObject([
      {
        status: 'normal',
        at: expect.stringContaining(`${MONDAY}T08:5`),
        flags: ['delayedUpload'],
      },
    ]);
    await expectPhotoInHistory(page);
  });
});

test('five failed tries end in "Upload failed — retry", and the retry works', async ({
  openApp,
  t,
}) => {
  const page = await openApp({account: employee});
  await failApiPath(page, '/media');
  let tryCount = 0;
  page.on('request', request => {
    tryCount += request.url().endsWith('/media') ? 1 : 0;
  });
  await takeFirstPhoto(page, t);
  await getButton(page, 'Check in').click();
  const retryButton = getButton(page, 'Upload failed — retry');
  await expect(async () => {
    await page.clock.fastForward(4000);
    expect(await retryButton.isVisible()).toBe(true);
  }).toPass({intervals: [100]});
  expect(tryCount).toBe(5);

  await page.unrouteAll();
  await retryButton.click();

  await expect(page.getByRole('img', {name: 'Normal'})).toBeVisible();
  expect(await listRecords(employee)).toHaveLength(1);
});
