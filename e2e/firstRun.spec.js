import {createAccountSteps} from './account/helpers';
import {approveRequest, clickRow} from './approvals/helpers';
import {setLocalTime, takeFirstPhoto} from './attendance/helpers';
import {expect, test} from './support/fixtures';
import {getButton, getText, getTextbox} from './support/locators';
import {generateEmail} from './support/testServer';

const selectTab = (page, name) => page.getByRole('tab', {name}).click();

const signInWithCode = async (page, t, {email, name}) => {
  const {requestCode, enterCode} = createAccountSteps(page, t);
  await requestCode(email);
  await enterCode();
  await getTextbox(page, 'Your name').fill(name);
};

const inviteColleague = async (page, {email, role}) => {
  await getTextbox(page, 'E-mail addresses').fill(email);
  await clickRow(page, 'Role:');
  await clickRow(page, role, 'radio');
  await expect(getButton(page, `Role: ${role}`)).toBeVisible();
  await getButton(page, 'Send invitations').click();
  await expect(getTextbox(page, 'E-mail addresses')).toBeHidden();
};

test('a new company is set up and used in each role through the app alone', async ({
  server,
  clock,
  openApp,
  t,
}) => {
  test.slow();
  setLocalTime(clock, '08:30');
  const admin = {email: await server.createAdmin(), name: 'Lin Mei'};
  const manager = {email: generateEmail(), name: 'Zhou Wen', role: 'Manager'};
  const employee = {email: generateEmail(), name: 'He Tao', role: 'Employee'};
  const adminPage = await openApp();
  const managerPage = await openApp();
  const employeePage = await openApp();

  await test.step('the admin creates the company and invites staff', async () => {
    await signInWithCode(adminPage, t, admin);
    await getTextbox(adminPage, 'Company name').fill('Harbour Works');
    await getButton(adminPage, 'Create company').click();
    await clickRow(adminPage, 'Invite your staff');
    await inviteColleague(adminPage, manager);
    await selectTab(adminPage, /^Me$/);
    await clickRow(adminPage, /^Staff/);
    await getButton(adminPage, 'Invite staff').click();
    await inviteColleague(adminPage, employee);
    await getButton(adminPage, 'Back').click();
    await selectTab(adminPage, 'Workbench');
    await expect(getText(adminPage, '1 of 4 steps done')).toBeVisible();
  });

  await test.step('the invited staff sign in and see their company', async () => {
    for (const [page, user] of [
      [managerPage, manager],
      [employeePage, employee],
    ]) {
      await signInWithCode(page, t, user);
      await getButton(page, 'Continue').click();
      await selectTab(page, /^Me$/);
      await expect(getText(page, 'Harbour Works')).toBeVisible();
      await selectTab(page, 'Workbench');
    }
  });

  await test.step('the admin completes the set-up guide', async () => {
    await clickRow(adminPage, 'Set attendance rules');
    await getButton(adminPage, 'Use my current location').click();
    await getButton(adminPage, 'Save').click();
    await expect(getText(adminPage, '2 of 4 steps done')).toBeVisible();

    await clickRow(adminPage, 'Add a template');
    await getButton(adminPage, 'Create a template').click();
    await clickRow(adminPage, 'Purchase', 'radio');
    await getButton(adminPage, 'Add an approver').click();
    await clickRow(adminPage, manager.name, 'radio');
    await expect(getText(adminPage, 'Step 1')).toBeVisible();
    await getButton(adminPage, 'Save').click();
    await getButton(adminPage, 'Back').click();
    await expect(getText(adminPage, '3 of 4 steps done')).toBeVisible();

    await clickRow(adminPage, 'Start a project');
    await getTextbox(adminPage, 'Name').fill('Office move');
    await getButton(adminPage, 'Add members').click();
    await clickRow(adminPage, manager.name, 'checkbox');
    await clickRow(adminPage, employee.name, 'checkbox');
    await getButton(adminPage, 'Done (2)').click();
    await expect(getButton(adminPage, 'Remove He Tao')).toBeVisible();
    await getButton(adminPage, 'Create project').click();
    await getButton(adminPage, 'Back').click();
    await expect(getButton(adminPage, 'Office move 0%')).toBeVisible();
    await expect(getText(adminPage, 'Set up your company')).toBeHidden();
  });

  await test.step('the manager assigns a task', async () => {
    await selectTab(managerPage, 'Tasks');
    await getButton(managerPage, 'New task').click();
    await getTextbox(managerPage, 'Title').fill('Order chairs');
    await getButton(managerPage, 'Project: None').click();
    await clickRow(managerPage, 'Office move', 'radio');
    await clickRow(managerPage, 'Assignee');
    await clickRow(managerPage, employee.name, 'radio');
    await expect(getButton(managerPage, 'Assignee: He Tao')).toBeVisible();
    await getButton(managerPage, 'Save').click();
    await expect(getText(managerPage, 'Task created')).toBeVisible();
  });

  await test.step('the employee checks in, completes the task and submits a request', async () => {
    await takeFirstPhoto(employeePage, t);
    await getButton(employeePage, 'Check in').click();
    await expect(getButton(employeePage, 'Check out')).toBeVisible();

    await selectTab(employeePage, 'Tasks');
    await getButton(employeePage, 'Start: Order chairs').click();
    await getButton(employeePage, 'Complete: Order chairs').click();
    await expect(getButton(adminPage, 'Office move 100%')).toBeVisible();

    await selectTab(employeePage, 'Approvals');
    await getButton(employeePage, 'New request').click();
    await clickRow(employeePage, 'Purchase');
    await getTextbox(employeePage, 'Items').fill('12 chairs');
    await getTextbox(employeePage, 'Total cost').fill('18,400');
    await getTextbox(employeePage, 'Reason').fill('New meeting room');
    await getButton(employeePage, 'Submit').click();
    await expect(getButton(employeePage, 'Withdraw')).toBeVisible();
  });

  await test.step('the manager approves the request', async () => {
    await selectTab(managerPage, 'Approvals');
    await clickRow(managerPage, 'Purchase');
    await approveRequest(managerPage);
    await expect(getText(employeePage, 'Approved').first()).toBeVisible();
  });
});
