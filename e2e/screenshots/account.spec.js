import {createAccountSteps} from '../account/helpers';
import {PREVIEW_URL} from '../support/environment';
import {disconnectNetwork} from '../support/network';
import {generateEmail} from '../support/testServer';
import {expect, test as screenshotTest} from './fixtures';

const test = screenshotTest.extend({
  /** Opens the app. `captureState(name, key)` first waits for the text of `key`. */
  openFlow: ({openApp, captureScreen, t}, provide) =>
    provide(async options => {
      const page = await openApp(options);
      const captureState = async (name, key) => {
        const text = page.getByText(t(key)).filter({visible: true});
        await expect(text.last()).toBeVisible();
        await captureScreen(page, `account/${name}`);
      };
      return {page, captureState, ...createAccountSteps(page, t)};
    }),
});

const presetStorage = (key, value) => page =>
  page.addInitScript(
    entry => localStorage.setItem(...entry),
    [key, JSON.stringify(value)],
  );

test('sign in', async ({openFlow, t}) => {
  const flow = await openFlow();
  await flow.captureState('sign-in', 'signIn.tagline');
  await flow.submitPassword('lin.mei', '');
  await flow.captureState('sign-in-invalid', 'password.required');
  await flow.submitPassword('lin.mei@harbour.example', 'wrong password');
  await flow.captureState('sign-in-rejected', 'errors.invalid_credentials');
  await flow.submitPassword('gao.lei@harbour.example', 'tongban-demo');
  await flow.captureState('sign-in-deactivated', 'errors.user_deactivated');
  await flow.page.getByRole('radio', {name: t('signIn.methods.code')}).click();
  await flow.captureState('sign-in-code', 'signIn.codeHint');
  await disconnectNetwork(flow.page);
  await flow.clickButton('signIn.sendCode');
  await flow.captureState('sign-in-offline', 'errors.network_unavailable');
});

test('server address', async ({openFlow}) => {
  const flow = await openFlow({
    beforeLoad: presetStorage('persist:settings', {serverUrl: '""'}),
  });
  await flow.captureState('server-missing', 'serverAddress.setupTitle');
  await flow.clickButton('serverAddress.enter');
  await flow.captureState('server-sheet', 'serverAddress.hint');
  await flow.getField('serverAddress.label').fill(PREVIEW_URL);
  await flow.clickButton('serverAddress.connect');
  await flow.captureState('server-rejected', 'errors.server_not_tongban');
});

test('forgot password', async ({server, openFlow}) => {
  const account = await server.createCompany();
  const flow = await openFlow({
    account,
    beforeLoad: () => account.callApi('POST', '/auth/sign-out'),
  });
  await flow.captureState('session-expired', 'errors.session_expired');
  await flow.clickButton('forgotPassword.link');
  await flow.captureState('forgot-password', 'forgotPassword.message');
  await flow.clickButton('signIn.sendCode');
  await flow.enterCode('048');
  await flow.captureState('code', 'verifyCode.hint');
  await flow.enterCode('213');
  await flow.captureState('code-rejected', 'errors.invalid_code');
  await flow.enterCode();
  await flow.captureState('reset-password', 'forgotPassword.skip');
});

test('first sign-in', async ({server, openFlow}) => {
  const admin = await server.createCompany({name: 'Harbour Design'});
  const email = generateEmail('Song Jia');
  const flow = await openFlow({account: await server.signIn(email)});
  await flow.captureState('await-invitation', 'awaitInvitation.title');
  await admin.callApi('POST', '/invitations', {
    emails: [email],
    role: 'employee',
  });
  await flow.captureState('complete-profile', 'completeProfile.title');
});

test('create a company', async ({server, openFlow, t}) => {
  const account = await server.signIn(await server.createAdmin());
  const flow = await openFlow({account});
  await flow.captureState('create-company', 'createCompany.message');
  await flow.clickButton('createCompany.submit');
  await flow.captureState('create-company-invalid', 'profile.nameRequired');
  await flow.clickRow(t('timezones.label'));
  await flow.captureState('timezones', 'timezones.cities.Asia/Hong_Kong');
});

test('me', async ({server, openFlow, t}) => {
  const account = await server.signIn('lin.mei@harbour.example');
  const flow = await openFlow({account, path: '/me'});
  await expect(flow.page.getByText('09:00')).toBeVisible();
  await flow.captureState('me', 'me.appearance');
  await flow.clickRow(t('me.language'));
  await flow.captureState('language', 'languages.zh');
  await flow.clickButton('common.close');
  await flow.clickRow(t('me.appearance'));
  await flow.captureState('appearance', 'me.appearances.dark');
  await flow.clickButton('common.close');
  await flow.clickRow('Harbour Design');
  await flow.captureState('profile', 'profile.managedByAdmin');
  await flow.clickRow(t('profile.name'));
  await flow.captureState('edit-name', 'profile.nameHint');
  await flow.clickButton('common.close');
  await flow.clickRow(t('password.label'));
  await flow.captureState('change-password', 'password.currentHint');
});

test('me, offline with a long name and an unsent change', async ({
  server,
  openFlow,
  t,
}) => {
  const admin = await server.createCompany({
    name: 'Harbour Design and Construction Consulting (Shanghai) Co., Ltd.',
  });
  const account = await server.createColleague(admin, {
    name: 'Alexandria Montgomery-Featherstonehaugh',
    role: 'manager',
  });
  const title = 'Book the fire inspection';
  await account.callApi('POST', '/tasks', {title, assigneeId: account.id});
  const flow = await openFlow({account, path: '/tasks'});
  await expect(flow.page.getByText(title)).toBeVisible();
  await disconnectNetwork(flow.page);
  await flow.clickRow(t('tasks.advanceFrom.todo', {title}));
  await flow.page
    .getByRole('tab', {name: t('tabs.me'), exact: true})
    .last()
    .click();
  await flow.captureState('me-offline', 'me.appearance');
  await flow.clickButton('signOut.action');
  await flow.captureState('sign-out-unsent', 'signOut.anyway');
});
