import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {createAccountSteps} from './helpers';

test('acceptance check 12: switching to English relabels all tabs without a restart', async ({
  server,
  openApp,
}) => {
  const account = await server.createCompany();
  const page = await openApp({account, path: '/me', locale: 'zh'});
  const tabs = page.getByRole('tab');
  await expect(tabs).toHaveText(['工作台', '审批', '任务', '我的']);
  const getLoadTime = () => page.evaluate('performance.timeOrigin');
  const loadTime = await getLoadTime();

  await page.getByRole('button', {name: '语言'}).click();
  await page.getByRole('radio', {name: 'English'}).click();

  await expect(tabs).toHaveText(['Workbench', 'Approvals', 'Tasks', 'Me']);
  expect(await getLoadTime()).toBe(loadTime);
  await expect
    .poll(() => account.callApi('GET', '/me'))
    .toMatchObject({locale: 'en'});
});

test('a changed name appears on Me', async ({server, openApp, t}) => {
  const account = await server.createCompany();
  const page = await openApp({account, path: '/me'});
  const steps = createAccountSteps(page, t);

  await steps.clickRow('Test Co');
  await steps.clickRow('Name');
  await steps.getField('profile.yourName').fill(' 林梅 ');
  await steps.clickButton('common.save');
  await steps.clickButton('common.back');

  await expect(page.getByRole('button', {name: 'Test Co'})).toContainText(
    '林梅',
  );
});

test('a password change needs the current one and signs out the other device', async ({
  server,
  openApp,
  t,
}) => {
  const account = await server.createCompany();
  await account.callApi('PATCH', '/me', {password: 'old password'});
  const otherPage = await openApp({
    account: await server.signIn(account.email),
  });
  const page = await openApp({account, path: '/me'});
  const steps = createAccountSteps(page, t);
  await steps.clickRow('Test Co');
  await steps.clickRow('Password');

  await steps.getField('password.current').fill('wrong password');
  await steps.getField('password.new').fill('new password');
  await steps.clickButton('password.save');
  await expect(page.getByText(t('errors.incorrect_password'))).toBeVisible();
  await steps.getField('password.current').fill('old password');
  await steps.clickButton('password.save');

  await expect(page.getByRole('heading', {name: 'Profile'})).toBeVisible();
  await expect(otherPage.getByText(t('errors.session_expired'))).toBeVisible();
});

test('signing out opens Sign in and revokes the token', async ({
  server,
  openApp,
  t,
}) => {
  const account = await server.createCompany();
  const page = await openApp({account, path: '/me'});
  const steps = createAccountSteps(page, t);

  await steps.clickButton('signOut.action');
  await expect(page.getByText('Sign out?')).toBeVisible();
  await steps.clickButton('signOut.action');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(() =>
    expect(account.callApi('GET', '/me')).rejects.toThrow('401'),
  ).toPass();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
