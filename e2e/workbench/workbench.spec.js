import {createProjectTeam} from '../projects/helpers';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';

test('the set-up guide leads to a step and records it', async ({
  server,
  openApp,
}) => {
  const page = await openApp({account: await server.createCompany()});
  await expect(page.getByText('0 of 4 steps done')).toBeVisible();

  await page.getByRole('button', {name: 'Start a project'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Office move');
  await getButton(page, 'Create project').click();
  await expect(page.getByRole('heading', {name: 'Office move'})).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByText('1 of 4 steps done')).toBeVisible();
});

test('the overdue tile opens the Overdue segment', async ({
  server,
  openApp,
  clock,
}) => {
  clock.setTime('2027-03-10T02:00:00Z');
  const {member, tasks} = await createProjectTeam(server);
  await member.callApi('PATCH', `/tasks/${tasks[0].id}`, {
    dueDate: '2027-03-10',
  });
  await member.callApi('PATCH', `/tasks/${tasks[1].id}`, {
    dueDate: '2027-03-09',
  });
  const page = await openApp({account: member});
  await expect(page.getByText('Good morning, Chen Jie')).toBeVisible();
  await expect(page.getByText(tasks[0].title)).toBeVisible();

  await getButton(page, '1 Overdue task').click();

  await expect(
    page.getByRole('tab', {name: 'Overdue', selected: true}),
  ).toBeVisible();
});

test('search finds a project and a task by two Chinese characters', async ({
  server,
  openApp,
}) => {
  const {member, tasks} = await createProjectTeam(server, {name: '年度预算'});
  await member.callApi('PATCH', `/tasks/${tasks[0].id}`, {
    title: '提交年度预算报告',
  });
  const page = await openApp({account: member});

  await getButton(page, 'Search projects and tasks').click();
  await page.getByRole('searchbox').fill('预算');

  await expect(page.getByText('提交年度预算报告')).toBeVisible();
  await getButton(page, '年度预算 0%').click();
  await expect(page.getByRole('heading', {name: '年度预算'})).toBeVisible();
});
