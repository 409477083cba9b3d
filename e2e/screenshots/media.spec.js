import {
  attachCameraPhoto,
  attachFiles,
  buildDocument,
  createAssignedTask,
  MEGABYTE,
  openSourceSheet,
  sendComment,
} from '../media/helpers';
import {getButton} from '../support/locators';
import {disconnectNetwork, failApiPath, stallApiPath} from '../support/network';
import {expect, test} from './fixtures';
import {keepTextInView} from './scrolling';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh 欧阳娜娜';
const LONG_FILE_NAME =
  '2027 年第一季度办公室装修费用明细 final revision (signed).xlsx';

test('attachments', async ({server, openApp, captureScreen, t}) => {
  const {admin, path} = await createAssignedTask(server);
  const page = await openApp({account: admin, path});
  await attachCameraPhoto(page, t);
  await attachFiles(page, t, [
    buildDocument('Cabling plan v3.pdf', 2.5 * MEGABYTE),
    buildDocument(LONG_FILE_NAME),
    {
      name: 'sketch.png',
      mimeType: 'image/png',
      buffer: await page.screenshot(),
    },
  ]);
  await expect(
    getButton(page, t('attachments.openFile', {name: 'sketch.png'})),
  ).toBeVisible();
  await keepTextInView(page, t('attachments.add'));
  await captureScreen(page, 'media/attachments');

  await getButton(page, t('attachments.openFile', {name: 'photo.jpg'})).click();
  await captureScreen(page, 'media/photo-viewer');
  await getButton(page, t('common.close')).click();

  await openSourceSheet(page, t);
  await captureScreen(page, 'media/source-sheet');
  await getButton(page, t('common.close')).click();

  await failApiPath(page, '/media', {status: 413, code: 'payload_too_large'});
  await attachFiles(page, t, [buildDocument('Drawings.zip')]);
  await getButton(page, t('offline.review')).click();
  await captureScreen(page, 'media/failed-uploads-sheet');
  await getButton(page, t('common.close')).click();

  await stallApiPath(page, '/media');
  await attachFiles(page, t, [
    buildDocument('Kick-off.pptx'),
    buildDocument('Site survey.pdf', 21 * MEGABYTE),
  ]);
  await keepTextInView(page, 'Kick-off.pptx');
  await captureScreen(page, 'media/pending-uploads');

  await getButton(page, t('common.edit')).click();
  await keepTextInView(page, t('attachments.count', {current: 4, max: 9}));
  await captureScreen(page, 'media/field');

  await failApiPath(page, '/media');
  await attachFiles(page, t, [buildDocument('Quote.docx')]);
  await expect(
    getButton(page, t('attachments.retryFile', {name: 'Quote.docx'})),
  ).toBeVisible();
  await stallApiPath(page, '/media');
  await attachFiles(page, t, [buildDocument('Minutes.docx')]);
  await keepTextInView(page, 'Minutes.docx');
  await captureScreen(page, 'media/field-uploads');
});

test('comments', async ({server, openApp, captureScreen, t}) => {
  const {admin, colleague, path} = await createAssignedTask(server, LONG_NAME);
  await colleague.callApi('POST', `${path}/comments`, {
    text: `@Lin Mei the second quote is 8% lower. 第二家报价包含地插和六类网线，工期两周。\nhttps://example.com/${'quotation'.repeat(8)}`,
    mentionedUserIds: [admin.id],
  });
  const page = await openApp({account: admin, path});
  await sendComment(page, t, 'Good, go ahead.');
  await getButton(page, t('comments.delete.action')).click();
  await captureScreen(page, 'media/delete-comment');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('comments.mention')).click();
  await expect(page.getByRole('dialog').getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'media/mention-picker');
  await page.getByRole('dialog').getByText(LONG_NAME).click();
  await expect(getButton(page, t('comments.send'))).toBeEnabled();
  await keepTextInView(page, 'Good, go ahead.');
  await captureScreen(page, 'media/comments');

  await failApiPath(page, `${path}/comments`, {
    status: 422,
    code: 'invalid_mention',
  });
  await getButton(page, t('comments.send')).click();
  await expect(
    getButton(page, t('comments.sendWithoutMentions')),
  ).toBeVisible();
  await disconnectNetwork(page);
  await sendComment(page, t, 'I will sign it tomorrow.');
  await keepTextInView(page, t('offline.waitingToSend'));
  await captureScreen(page, 'media/comments-unsent');
});
