import {pickDate} from '../support/devices';
import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {clickRow, createApprovalTeam} from './helpers';

test('an admin creates the Leave preset and an employee requests leave', async ({
  server,
  openApp,
  clock,
}) => {
  clock.setTime('2027-03-10T10:00:00+08:00');
  const admin = await server.createCompany();
  const employee = await server.createColleague(admin, {name: 'Chen Jie'});
  const adminPage = await openApp({account: admin, path: '/admin/templates'});
  await getButton(adminPage, 'Create a template').click();
  await clickRow(adminPage, 'Leave', 'radio');
  await getButton(adminPage, 'Add an approver').click();
  await clickRow(adminPage, 'Lin Mei', 'radio');
  await expect(getText(adminPage, 'Step 1')).toBeVisible();
  await getButton(adminPage, 'Save').click();
  await expect(getButton(adminPage, 'More actions for Leave')).toBeVisible();

  const page = await openApp({account: employee, path: '/approvals'});
  await getButton(page, 'New request').click();
  await clickRow(page, 'Leave');
  for (const [name, date] of [
    ['Start date', '2027-03-12'],
    ['End date', '2027-03-15'],
  ]) {
    await clickRow(page, name);
    await pickDate(page, date);
    await getButton(page, 'Done').click();
  }
  await expect(getText(page, '2 working days')).toBeVisible();
  await page.getByLabel('Reason').fill('Moving house');
  await getButton(page, 'Submit').click();

  await expect(getText(page, '12 Mar – 15 Mar · 4 days')).toBeVisible();
});

test("an admin follows the warning and reassigns a deactivated approver's step", async ({
  server,
  openApp,
}) => {
  const team = await createApprovalTeam(server);
  await team.submitRequest();
  await team.admin.callApi('PATCH', `/users/${team.firstApprover.id}`, {
    active: false,
  });
  const page = await openApp({account: team.admin, path: '/me'});
  await clickRow(page, '2 need an approver');
  await page.getByRole('tab', {name: 'Stuck'}).click();
  await clickRow(page, 'waiting for Zhou Wen');

  await getButton(page, 'Reassign').click();
  await clickRow(page, 'Sun Yi', 'radio');

  await expect(
    page.getByText('Lin Mei reassigned this from Zhou Wen to Sun Yi'),
  ).toBeVisible();
  await expect(getButton(page, 'Reassign')).toBeHidden();
});
