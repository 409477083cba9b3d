import {pickDate} from '../support/devices';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {
  createTaskTeam,
  dragTaskRow,
  getRelativeDate,
  getTaskRow,
} from './helpers';

test('acceptance check 10: a task due yesterday appears in the Overdue segment of its assignee', async ({
  server,
  openApp,
}) => {
  const {manager, member} = await createTaskTeam(server);
  const page = await openApp({account: manager, path: '/tasks'});

  await getButton(page, 'New task').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Book the inspection');
  await getButton(page, 'Project: None').click();
  await page.getByRole('radio', {name: 'Office fit-out'}).click();
  await expect(getButton(page, 'Project: Office fit-out')).toBeVisible();
  await getButton(page, 'Assignee: Zhou Wen').click();
  await page.getByRole('radio', {name: 'Chen Jie'}).click();
  await expect(getButton(page, 'Assignee: Chen Jie')).toBeVisible();
  await getButton(page, 'Date').click();
  await pickDate(page, getRelativeDate(-1));
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Date')).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Task created')).toBeVisible();

  const memberPage = await openApp({account: member, path: '/tasks'});
  await memberPage.getByRole('tab', {name: 'Overdue 1'}).click();
  await expect(getButton(memberPage, 'Mine 1')).toBeVisible();
  await expect(getTaskRow(memberPage, 'Book the inspection')).toContainText(
    'Yesterday',
  );
});

test('a swipe advances the status, and Undo restores it', async ({
  server,
  openApp,
}) => {
  const team = await createTaskTeam(server);
  await team.createTask({title: 'Order chairs'});
  const page = await openApp({account: team.member, path: '/tasks'});

  await dragTaskRow(page, 'Order chairs', 140);
  await page.mouse.up();
  await getButton(page, 'Undo').click();

  const listStatusChanges = async () => {
    const {items} = await team.member.callApi(
      'GET',
      `${team.projectPath}/activity`,
    );
    return items
      .filter(({field}) => field === 'status')
      .map(({newValue}) => newValue);
  };
  await expect.poll(listStatusChanges).toEqual(['todo', 'doing']);
  await expect(getButton(page, 'Start: Order chairs')).toBeVisible();
});

test('a row still opens its task after a swipe to the left', async ({
  server,
  openApp,
}) => {
  const team = await createTaskTeam(server);
  await team.createTask({title: 'Order chairs', status: 'doing'});
  const page = await openApp({account: team.member, path: team.projectPath});

  await dragTaskRow(page, 'Order chairs', -140);
  await page.mouse.up();
  await expect(getButton(page, 'To do 1')).toBeVisible();
  await getTaskRow(page, 'Order chairs').click();

  await expect(page.getByRole('radio', {name: 'To do'})).toBeChecked();
});

test('the assigner sees when the assignee has opened the task', async ({
  server,
  openApp,
}) => {
  const team = await createTaskTeam(server);
  const path = `/tasks/${(await team.createTask({title: 'Order chairs'})).id}`;
  const page = await openApp({account: team.manager, path});
  await expect(page.getByText('Not yet', {exact: true})).toBeVisible();

  await openApp({account: team.member, path});

  await expect(page.getByText(/^Today \d\d:\d\d$/)).toBeVisible();
});

test('a stale edit keeps the draft and shows both values', async ({
  server,
  openApp,
}) => {
  const team = await createTaskTeam(server);
  const path = `/tasks/${(await team.createTask({title: 'Order chairs'})).id}`;
  const page = await openApp({account: team.member, path});
  await getButton(page, 'Edit').click();
  const titleInput = page.getByRole('textbox', {name: 'Title'});
  await titleInput.fill('Order 12 chairs');
  await team.manager.callApi('PATCH', path, {
    title: 'Order 18 chairs',
    priority: 'high',
  });

  await getButton(page, 'Save').click();

  await expect(page.getByText('Their versionOrder 18 chairs')).toBeVisible();
  await expect(titleInput).toHaveValue('Order 12 chairs');
  await getButton(page, 'Keep mine').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(team.listTasks)
    .toMatchObject([{title: 'Order 12 chairs', priority: 'high'}]);
});

test('deleting a task returns to the list without it', async ({
  server,
  openApp,
}) => {
  const team = await createTaskTeam(server);
  await team.createTask({title: 'Order chairs'});
  const page = await openApp({account: team.manager, path: team.projectPath});
  await getTaskRow(page, 'Order chairs').click();
  await expect(getButton(page, 'Edit')).toBeVisible();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete task').click();
  await expect(page.getByText('Delete “Order chairs”?')).toBeVisible();
  await getButton(page, 'Delete task').click();

  await expect(
    page.getByRole('heading', {name: 'No tasks in this project'}),
  ).toBeVisible();
});
