import {createAccountSteps} from '../account/helpers';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {generateEmail} from '../support/testServer';

const openStaffList = (openApp, account) =>
  openApp({account, path: '/admin/staff'});

test('acceptance check 2: an invited employee signs in and sees the Workbench of the company', async ({
  server,
  openApp,
  t,
}) => {
  const admin = await server.createCompany({name: 'Harbour Works'});
  const email = generateEmail();
  const adminPage = await openApp({account: admin, path: '/me'});
  await adminPage.getByRole('button', {name: 'Staff'}).click();
  await getButton(adminPage, 'Invite staff').click();
  await adminPage.getByLabel('E-mail addresses').fill(email);
  await getButton(adminPage, 'Send invitations').click();
  await expect(adminPage.getByRole('button', {name: email})).toContainText(
    'Invited',
  );

  const page = await openApp();
  const steps = createAccountSteps(page, t);
  await steps.requestCode(email);
  await steps.enterCode();
  await steps.getField('profile.yourName').fill('Xu Jing');
  await steps.clickButton('signIn.continue');

  await expect(
    page.getByRole('tab', {name: 'Workbench', selected: true}),
  ).toBeVisible();
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await page.getByRole('tab', {name: 'Me', exact: true}).click();
  await expect(page.getByRole('button', {name: 'Harbour Works'})).toBeVisible();
});

test('a pasted list is previewed, and its invalid entry stays in the form', async ({
  server,
  openApp,
}) => {
  const admin = await server.createCompany();
  const [firstEmail, secondEmail] = [generateEmail('li'), generateEmail('wu')];
  const page = await openStaffList(openApp, admin);
  await getButton(page, 'Invite staff').click();
  const addressField = page.getByLabel('E-mail addresses');

  await addressField.fill(
    `李娜 <${firstEmail}>；${secondEmail}，he.tao@\n${secondEmail}`,
  );

  await expect(page.getByText('Not a valid e-mail address')).toBeVisible();
  await expect(page.getByText('Repeated in this list')).toBeVisible();
  await getButton(page, 'Send invitations').click();
  await expect(addressField).toHaveValue('he.tao@');
  const {items} = await admin.callApi('GET', '/users?status=invited');
  expect(items.map(member => member.name).sort()).toEqual(['wu', '李娜']);
});

test('an invitation is resent and then revoked', async ({server, openApp}) => {
  const admin = await server.createCompany();
  const email = generateEmail('xu');
  await admin.callApi('POST', '/invitations', {emails: [email]});
  const page = await openStaffList(openApp, admin);
  await page.getByRole('button', {name: email}).click();
  await getButton(page, 'Resend invitation').click();
  await expect(page.getByText('Invitation sent again')).toBeVisible();

  await getButton(page, 'Revoke invitation').click();
  await expect(page.getByText('Revoke the invitation of xu?')).toBeVisible();
  await getButton(page, 'Revoke invitation').click();

  await expect(page.getByRole('button', {name: 'Lin Mei'})).toBeVisible();
  await expect(page.getByRole('button', {name: email})).toBeHidden();
});

test('deactivation transfers open work to a colleague', async ({
  server,
  openApp,
}) => {
  const admin = await server.createCompany();
  const assignee = await server.createColleague(admin, {name: 'Gao Lei'});
  const recipient = await server.createColleague(admin, {name: 'Liu Yang'});
  const task = await admin.callApi('POST', '/tasks', {
    title: 'Call the vendor',
    assigneeId: assignee.id,
  });
  const page = await openStaffList(openApp, admin);
  await page.getByRole('button', {name: 'Gao Lei'}).click();

  await page.getByRole('button', {name: 'Deactivate'}).click();
  await page.getByRole('button', {name: 'Transfer to'}).click();
  await page.getByRole('radio', {name: 'Liu Yang'}).click();
  await expect(page.getByRole('button', {name: /: Liu Yang$/})).toBeVisible();
  await getButton(page, 'Transfer and deactivate').click();

  await expect(
    page.getByRole('button', {name: /Gao Lei.*Deactivated/}),
  ).toBeVisible();
  expect(await admin.callApi('GET', `/tasks/${task.id}`)).toMatchObject({
    assigneeId: recipient.id,
  });
});

test('a new department is assigned and then filters the list', async ({
  server,
  openApp,
}) => {
  const admin = await server.createCompany();
  await server.createColleague(admin, {name: 'Chen Jie'});
  const page = await openStaffList(openApp, admin);
  await getButton(page, 'Departments').click();
  await getButton(page, 'Add a department').click();
  await page.getByLabel('Department name').fill('Finance');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await page.getByRole('button', {name: 'Chen Jie'}).click();
  await page.getByRole('button', {name: 'Department None'}).click();
  await page.getByRole('radio', {name: 'Finance'}).click();
  await expect(
    page.getByRole('button', {name: 'Department Finance'}),
  ).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Department').click();
  await page.getByRole('radio', {name: 'Finance'}).click();

  await expect(getButton(page, 'Finance')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Chen Jie'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Lin Mei'})).toBeHidden();
});
