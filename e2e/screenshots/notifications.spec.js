import {configureDevice} from '../support/devices';
import {disconnectNetwork, failApiPath, stallApiPath} from '../support/network';
import {expect, test} from './fixtures';

const INBOX_PATH = '/notifications';
const LONG_TEXT =
  '杭州展厅第三季度装修预算 and the revised schedule of every contractor on the second floor';

test('inbox and settings', async ({server, openApp, captureScreen, t}) => {
  const account = await server.signIn('lin.mei@harbour.example');
  const page = await openApp({account, path: INBOX_PATH});
  await expect(
    page.getByRole('img', {name: t('notifications.unread')}).first(),
  ).toBeVisible();
  await captureScreen(page, 'notifications/inbox');

  await page
    .getByRole('button', {name: t('notifications.settings.title')})
    .click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await captureScreen(page, 'notifications/settings');

  await page.getByRole('button', {name: t('common.back')}).click();
  await disconnectNetwork(page);
  await captureScreen(page, 'notifications/inbox-offline');
});

test('empty inbox, long content and denied permission', async ({
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const admin = await server.createCompany({
    adminName: 'Alexandria Montgomery-Featherstonehaugh',
  });
  const account = await server.createColleague(admin, {name: 'Chen Jie'});
  const page = await openApp({
    account,
    path: INBOX_PATH,
    beforeLoad: newPage => configureDevice(newPage, {notifications: 'denied'}),
  });
  await expect(
    page.getByText(t('notifications.empty.all.title')),
  ).toBeVisible();
  await captureScreen(page, 'notifications/inbox-empty');

  await page.getByRole('tab', {name: t('notifications.unread')}).click();
  await expect(
    page.getByText(t('notifications.empty.unread.title')),
  ).toBeVisible();
  await captureScreen(page, 'notifications/unread-empty');

  const task = await admin.callApi('POST', '/tasks', {
    title: LONG_TEXT,
    assigneeId: account.id,
  });
  await admin.callApi('POST', `/tasks/${task.id}/comments`, {
    text: LONG_TEXT.repeat(3),
  });
  await expect(page.getByRole('tab', {name: '2'})).toBeVisible();
  await captureScreen(page, 'notifications/unread-long');

  await page
    .getByRole('button', {name: t('notifications.settings.title')})
    .click();
  await expect(
    page.getByText(t('notifications.settings.permissionDenied')),
  ).toBeVisible();
  await captureScreen(page, 'notifications/settings-denied');
});

for (const [state, interceptPath] of Object.entries({
  loading: stallApiPath,
  error: failApiPath,
})) {
  test(`inbox ${state}`, async ({server, openApp, captureScreen, t}) => {
    const page = await openApp({
      account: await server.createCompany(),
      path: INBOX_PATH,
      beforeLoad: newPage => interceptPath(newPage, '/notifications'),
    });
    await expect(
      page.getByRole('tab', {name: t('notifications.unread')}),
    ).toBeVisible();
    await captureScreen(page, `notifications/inbox-${state}`);
  });
}
