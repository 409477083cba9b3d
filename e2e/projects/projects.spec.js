import {readFile} from 'node:fs/promises';
import {pickDate, receiveFile} from '../support/devices';
import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {chooseMenuItem, createProjectTeam} from './helpers';

test('acceptance check 11: one done task of four shows 25%', async ({
  server,
  openApp,
}) => {
  const {member, tasks} = await createProjectTeam(server);
  await member.callApi('PATCH', `/tasks/${tasks[0].id}`, {status: 'done'});
  const page = await openApp({account: member});

  await page.getByRole('button', {name: 'Office fit-out 25%'}).click();

  await expect(page.getByText('1 of 4 done')).toBeVisible();
  await expect(getText(page, '25%')).toBeVisible();
});

test('a manager creates a project with a member found by search', async ({
  server,
  openApp,
}) => {
  const admin = await server.createCompany();
  const manager = await server.createColleague(admin, {
    name: 'Zhou Wen',
    role: 'manager',
  });
  const member = await server.createColleague(admin, {name: '王芳'});
  const page = await openApp({account: manager, path: '/projects'});

  await getButton(page, 'Create a project').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Spring launch');
  await getButton(page, 'Add members').click();
  await page.getByRole('searchbox').fill('芳');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', {name: '王芳'}).click();
  await getButton(page, 'Done (1)').click();
  await expect(getButton(page, 'Remove 王芳')).toBeVisible();
  await getButton(page, 'Create project').click();

  await expect(getButton(page, '2 members')).toBeVisible();
  const {items} = await member.callApi('GET', '/projects');
  expect(items.map(({name}) => name)).toEqual(['Spring launch']);
});

test('a new member takes over the open tasks of a removed one', async ({
  server,
  openApp,
}) => {
  const {admin, path} = await createProjectTeam(server);
  await server.createColleague(admin, {name: 'He Tao'});
  const page = await openApp({account: admin, path});
  await page.getByRole('tab', {name: 'Members'}).click();
  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox', {name: 'He Tao'}).click();
  await getButton(page, 'Done (1)').click();
  await expect(getButton(page, 'He Tao No open tasks')).toBeVisible();

  await getButton(page, 'Chen Jie 4 open tasks').click();
  await getButton(page, 'Remove from project').click();
  await getButton(page, 'Reassign to: Lin Mei').click();
  await page.getByRole('radio', {name: 'He Tao'}).click();
  await expect(getButton(page, 'Reassign to: He Tao')).toBeVisible();
  await getButton(page, 'Reassign and remove').click();

  await expect(getButton(page, 'He Tao 4 open tasks')).toBeVisible();
  await page.getByRole('tab', {name: 'Activity'}).click();
  await expect(page.getByText('Lin Mei removed a member')).toBeVisible();
});

test('a stale edit shows both values and saves the chosen one', async ({
  server,
  openApp,
  t,
}) => {
  const {admin, path} = await createProjectTeam(server);
  const page = await openApp({account: admin, path});
  await chooseMenuItem(page, t, 'projects.editor.editTitle');
  await page.getByRole('textbox', {name: 'Name'}).fill('Office move');
  await admin.callApi('PATCH', path, {name: 'New office'});

  await getButton(page, 'Save').click();
  await expect(getText(page, 'New office')).toBeVisible();
  await getButton(page, t('editConflict.keepMine')).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: 'Office move'})).toBeVisible();
});

test('an archived project is read-only until it is unarchived', async ({
  server,
  openApp,
  t,
}) => {
  const {admin, path} = await createProjectTeam(server);
  const page = await openApp({account: admin, path});
  await page.getByRole('tab', {name: 'Members'}).click();

  await chooseMenuItem(page, t, 'projects.archive.action');
  await getButton(page, 'Archive project').click();
  await expect(page.getByText('Archived · Read-only')).toBeVisible();
  await expect(getButton(page, 'Add members')).toBeHidden();

  await getButton(page, 'Unarchive').click();
  await expect(getButton(page, 'Add members')).toBeVisible();
});

test('deleting states the task count and closes the project for everyone', async ({
  server,
  openApp,
  t,
}) => {
  const {admin, member, path} = await createProjectTeam(server);
  const memberPage = await openApp({account: member, path});
  await expect(memberPage.getByText('0 of 4 done')).toBeVisible();
  const page = await openApp({account: admin, path});

  await chooseMenuItem(page, t, 'common.delete');
  await expect(page.getByText('Its 4 tasks')).toBeVisible();
  await getButton(page, 'Delete project').click();

  await expect(page.getByText('No active projects')).toBeVisible();
  await expect(memberPage.getByText('No longer available')).toBeVisible();
});

test('a duplicate has shifted dates and reset statuses', async ({
  server,
  openApp,
  clock,
  t,
}) => {
  clock.setTime('2027-03-10T02:00:00Z');
  const {admin, tasks, path} = await createProjectTeam(server, {
    dueDate: '2027-03-31',
  });
  await admin.callApi('PATCH', `/tasks/${tasks[0].id}`, {
    status: 'done',
    dueDate: '2027-03-15',
  });
  const page = await openApp({account: admin, path});

  await chooseMenuItem(page, t, 'projects.duplicate.title');
  await page.getByRole('button', {name: 'New due date'}).click();
  await pickDate(page, '2027-04-10');
  await getButton(page, 'Done').click();
  await expect(
    page.getByText('Every task is due 10 days later.'),
  ).toBeVisible();
  await getButton(page, 'Create copy').click();

  await expect(page.getByText('0 of 4 done · due 10 Apr')).toBeVisible();
  await expect(page.getByText('25 Mar')).toBeVisible();
});

test('a workload row shows only the tasks of that member', async ({
  server,
  openApp,
}) => {
  const {admin, tasks, path} = await createProjectTeam(server);
  await admin.callApi('PATCH', `/tasks/${tasks[0].id}`, {assigneeId: admin.id});
  const page = await openApp({account: admin, path});
  await expect(page.getByText(tasks[1].title)).toBeVisible();

  await page.getByRole('tab', {name: 'Overview'}).click();
  await getButton(page, 'Lin Mei 1 open').click();

  await expect(page.getByText(tasks[1].title)).toBeHidden();
  await expect(page.getByText(tasks[0].title)).toBeInViewport();
});

test('a member shares the tasks as an XLSX file', async ({server, openApp}) => {
  const {member, path} = await createProjectTeam(server);
  const page = await openApp({account: member, path});
  await getButton(page, 'More actions').click();

  const file = await receiveFile(getButton(page, 'Export tasks to Excel'));

  expect(file.name).toBe('Office fit-out.xlsx');
  expect(await readFile(file.path, 'latin1')).toContain('xl/workbook.xml');
});
