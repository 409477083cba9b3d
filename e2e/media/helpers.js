import {pickFiles} from '../support/devices';
import {expect} from '../support/fixtures';
import {getButton, getText} from '../support/locators';

export const MEGABYTE = 2 ** 20;

export const buildDocument = (name, size = 2048) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(size, name),
});

/** Creates a company whose admin, Lin Mei, has assigned a task to `colleague`. */
export const createAssignedTask = async (
  server,
  colleagueName = 'Zhou Wen',
) => {
  const admin = await server.createCompany();
  const colleague = await server.createColleague(admin, {name: colleagueName});
  const task = await admin.callApi('POST', '/tasks', {
    title: 'Confirm the cabling plan',
    assigneeId: colleague.id,
  });
  return {admin, colleague, path: `/tasks/${task.id}`};
};

export const openSourceSheet = (page, t) =>
  page.getByRole('button', {name: t('attachments.add')}).click();

export const attachFiles = async (page, t, files, source = 'documents') => {
  await openSourceSheet(page, t);
  await pickFiles(getText(page, t(`attachments.sources.${source}`)), files);
};

export const attachCameraPhoto = async (page, t) => {
  await openSourceSheet(page, t);
  await getButton(page, t('attachments.sources.camera')).click();
  await expect(
    getButton(page, t('attachments.openFile', {name: 'photo.jpg'})),
  ).toBeEnabled();
};

export const sendComment = async (page, t, text) => {
  await page.getByRole('textbox', {name: t('comments.placeholder')}).fill(text);
  await getButton(page, t('comments.send')).click();
};
