import {readFile} from 'node:fs/promises';
import {receiveFile} from '../support/devices';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {
  disconnectNetwork,
  failApiPath,
  reconnectNetwork,
} from '../support/network';
import {
  attachCameraPhoto,
  attachFiles,
  buildDocument,
  createAssignedTask,
  MEGABYTE,
} from './helpers';

test('a document and photos attached in the editor open from the task', async ({
  server,
  openApp,
  t,
}) => {
  const {admin, path} = await createAssignedTask(server);
  const page = await openApp({account: admin, path});
  const receipt = buildDocument('报销单 1月.pdf');
  await getButton(page, 'Edit').click();
  await attachFiles(page, t, [receipt]);
  await attachCameraPhoto(page, t);
  const buffer = await page.screenshot();
  await attachFiles(
    page,
    t,
    [{name: 'sketch.png', mimeType: 'image/png', buffer}],
    'gallery',
  );
  await expect(getButton(page, 'Remove sketch.jpg')).toBeVisible();
  await getButton(page, 'Save').click();

  const openedFile = await receiveFile(getButton(page, /^报销单 1月.pdf/));
  expect(openedFile.name).toBe(receipt.name);
  expect(await readFile(openedFile.path)).toEqual(receipt.buffer);

  await getButton(page, 'Open photo.jpg').click();
  await page.getByRole('img', {name: 'photo.jpg'}).hover();
  await page.mouse.down();
  await page.mouse.move(20, 400, {steps: 8});
  await page.mouse.up();
  await expect(page.getByRole('img', {name: 'sketch.jpg'})).toBeVisible();
  await expect(page.getByText('2 / 2')).toBeVisible();
});

test('a 21 MB file and a tenth attachment get clear messages', async ({
  server,
  openApp,
  t,
}) => {
  const {admin, path} = await createAssignedTask(server);
  const page = await openApp({account: admin, path});

  await attachFiles(page, t, [buildDocument('scan.pdf', 21 * MEGABYTE)]);
  await expect(page.getByText('“scan.pdf” is larger than 20 MB')).toBeVisible();

  const names = Array.from({length: 10}, (_, index) => `page ${index + 1}.pdf`);
  await attachFiles(
    page,
    t,
    names.map(name => buildDocument(name)),
  );
  await expect(page.getByText('You can attach up to 9 files')).toBeVisible();

  await expect(getButton(page, /^page 9.pdf/)).toBeVisible();
  const {attachments} = await admin.callApi('GET', path);
  expect(attachments.map(({name}) => name)).toEqual(names.slice(0, 9));
});

test('an upload that fails in the editor stays with the task until a retry succeeds', async ({
  server,
  openApp,
  t,
}) => {
  const {admin, path} = await createAssignedTask(server);
  const page = await openApp({account: admin, path});
  // A reverse proxy with a low body limit; the app does not retry a 413 by itself.
  await failApiPath(page, '/media', {status: 413, code: 'payload_too_large'});
  await getButton(page, 'Edit').click();
  await attachFiles(page, t, [buildDocument('plan.pdf')]);
  await expect(page.getByText('Upload failed — retry')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Comments'})).toBeVisible();
  await expect(
    page.getByRole('alert').getByText('1 attachment wasn’t uploaded'),
  ).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry uploading plan.pdf').click();

  await expect(getButton(page, /^plan.pdf/)).toBeVisible();
  await expect(page.getByText('Upload failed — retry')).toBeHidden();
});

test('a file attached offline survives a restart and arrives once', async ({
  server,
  openApp,
  t,
}) => {
  const {admin, path} = await createAssignedTask(server);
  const page = await openApp({account: admin, path});
  await expect(getButton(page, 'Add attachment')).toBeVisible();
  await disconnectNetwork(page);
  await attachFiles(page, t, [buildDocument('plan.pdf')]);
  await expect(page.getByText('Uploading')).toBeVisible();

  await page.reload();
  await expect(page.getByText('1 change will be sent').last()).toBeVisible();
  await reconnectNetwork(page);

  await expect(getButton(page, /^plan.pdf/)).toBeVisible();
  expect((await admin.callApi('GET', path)).attachments).toHaveLength(1);
});
