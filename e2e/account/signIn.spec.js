import {API_PORT} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {restartApp} from '../support/network';
import {generateEmail} from '../support/testServer';
import {createAccountSteps} from './helpers';

const getWorkbenchTab = page => page.getByRole('tab', {name: 'Workbench'});

test('acceptance check 1: a new admin creates "Test Co" and sees an empty Workbench', async ({
  server,
  openApp,
  t,
}) => {
  const email = await server.createAdmin();
  const page = await openApp();
  const steps = createAccountSteps(page, t);

  await steps.requestCode(email);
  await steps.enterCode();
  await steps.getField('createCompany.name').fill('Test Co');
  await steps.getField('profile.yourName').fill('Qian Yu');
  await steps.clickButton('createCompany.submit');

  await expect(page.getByText('Nothing due today')).toBeVisible();
  await expect(page.getByText('No active projects')).toBeVisible();
  await expect(page.getByRole('button', {name: '0 To approve'})).toBeVisible();
  const admin = await server.signIn(email);
  expect(await admin.callApi('GET', '/me')).toMatchObject({
    name: 'Qian Yu',
    company: {name: 'Test Co', timezone: 'Asia/Shanghai'},
  });
});

test('a waiting user moves on when invited, and completes the profile', async ({
  server,
  openApp,
  t,
}) => {
  const admin = await server.createCompany();
  const email = generateEmail();
  const page = await openApp();
  const steps = createAccountSteps(page, t);
  await steps.requestCode(email);
  await steps.enterCode();
  await expect(page.getByText('Waiting for an invitation.')).toBeVisible();

  await admin.callApi('POST', '/invitations', {
    emails: [email],
    role: 'employee',
  });
  await steps.getField('profile.yourName').fill('Song Jia');
  await steps.getField('password.label').fill('first password');
  await steps.clickButton('signIn.continue');

  await expect(getWorkbenchTab(page)).toBeVisible();
  const {user} = await server.callApi('POST', '/auth/password', {
    email,
    password: 'first password',
  });
  expect(user.name).toBe('Song Jia');
});

test('a forgotten password is replaced after a code sign-in', async ({
  server,
  openApp,
  t,
}) => {
  const {email, callApi} = await server.createCompany();
  await callApi('PATCH', '/me', {password: 'old password', locale: 'en'});
  const page = await openApp();
  const steps = createAccountSteps(page, t);
  await steps.submitPassword(email, 'wrong password');
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();

  await steps.clickButton('forgotPassword.link');
  await steps.clickButton('signIn.sendCode');
  await steps.enterCode('000000');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await steps.enterCode();
  await steps.getField('password.new').fill('new password');
  await steps.clickButton('password.save');

  await expect(getWorkbenchTab(page)).toBeVisible();
  await expect(
    server.callApi('POST', '/auth/password', {email, password: 'new password'}),
  ).resolves.toHaveProperty('token');
});

test('a session on a changed server address survives a restart', async ({
  openApp,
  t,
}) => {
  const page = await openApp();
  const steps = createAccountSteps(page, t);
  await steps.clickRow('Change the server address');
  await steps.getField('serverAddress.label').fill(` LOCALHOST:${API_PORT}/ `);
  await steps.clickButton('serverAddress.connect');
  await expect(page.getByText('Connected to')).toBeVisible();
  await steps.submitPassword('newcomer@harbour.example', 'tongban-demo');
  await expect(getButton(page, 'Sign in')).toBeHidden();

  const profileResponse = page.waitForResponse(
    `http://localhost:${API_PORT}/me`,
  );
  await restartApp(page);

  expect((await profileResponse).status()).toBe(200);
  await expect(page.getByText('newcomer@harbour.example')).toBeVisible();
});

test('deactivation returns an open app to Sign in with a message', async ({
  server,
  openApp,
  t,
}) => {
  const admin = await server.createCompany();
  const employee = await server.createColleague(admin, {name: 'Chen Jie'});
  const page = await openApp({account: employee});
  await expect(page.getByText('Nothing due today')).toBeVisible();

  await admin.callApi('PATCH', `/users/${employee.id}`, {active: false});

  await expect(page.getByText(t('errors.user_deactivated'))).toBeVisible();
  await expect(page.getByLabel('Work e-mail')).toHaveValue(employee.email);
});
