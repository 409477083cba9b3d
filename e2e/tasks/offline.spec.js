import {API_URL} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {
  disconnectNetwork,
  reconnectNetwork,
  restartApp,
} from '../support/network';
import {createTaskTeam, getTaskRow, openInlineAdd} from './helpers';

/**
 * Lets the server process the first write to each route and drops its response.
 * Returns the set of those routes.
 */
const dropFirstResponses = async page => {
  const droppedRoutes = new Set();
  await page.route(
    url => url.href.startsWith(`${API_URL}/tasks`),
    async route => {
      const request = route.request();
      const routeName = `${request.method()} ${request.url()}`;
      if (request.method() === 'GET' || droppedRoutes.has(routeName)) {
        return route.fallback();
      }
      droppedRoutes.add(routeName);
      await route.fetch();
      return route.abort();
    },
  );
  return droppedRoutes;
};

test('offline writes survive a restart and arrive once despite dropped responses', async ({
  server,
  openApp,
  t,
}) => {
  const team = await createTaskTeam(server);
  const page = await openApp({account: team.member, path: team.projectPath});
  const input = await openInlineAdd(page, t);
  await disconnectNetwork(page);

  await input.fill('Order chairs');
  await input.press('Enter');
  await getTaskRow(page, 'Order chairs').click();
  await page.getByRole('textbox', {name: 'comment'}).fill('Twelve of them');
  await getButton(page, t('comments.send')).click();
  await page.getByRole('radio', {name: 'Doing'}).click();
  await expect(page.getByRole('radio', {name: 'Doing'})).toBeChecked();
  await page.getByRole('radio', {name: 'Done'}).click();
  await expect(page.getByRole('radio', {name: 'Done'})).toBeChecked();
  await restartApp(page);
  await page.getByRole('tab', {name: 'Tasks'}).click();
  await expect(getTaskRow(page, 'Order chairs')).toContainText(
    'Waiting to send',
  );
  const droppedRoutes = await dropFirstResponses(page);
  await reconnectNetwork(page);

  await expect
    .poll(team.listTasks, {timeout: 60000})
    .toMatchObject([{title: 'Order chairs', status: 'done', commentCount: 1}]);
  const [task] = await team.listTasks();
  const activity = await team.member.callApi(
    'GET',
    `/tasks/${task.id}/activity`,
  );
  expect(activity.items).toMatchObject([
    {newValue: 'done'},
    {newValue: 'doing'},
    {kind: 'taskCreated'},
  ]);
  expect(droppedRoutes.size).toBe(3);
  await expect(getButton(page, 'Done 1')).toBeVisible();
});

test('a queued status change does not overwrite a newer one, and the user is told', async ({
  server,
  openApp,
}) => {
  const team = await createTaskTeam(server);
  const task = await team.createTask({title: 'Order chairs'});
  const page = await openApp({account: team.member, path: '/tasks'});
  await expect(getTaskRow(page, 'Order chairs')).toBeVisible();
  await disconnectNetwork(page);
  await getButton(page, 'Start: Order chairs').click();
  await team.manager.callApi('PATCH', `/tasks/${task.id}`, {status: 'done'});

  await reconnectNetwork(page);

  await getButton(page, 'Review').click();
  await expect(page.getByText('Order chairs → Doing')).toBeVisible();
  await expect(
    page.getByText('A colleague changed this in the meantime'),
  ).toBeVisible();
  expect(await team.listTasks()).toMatchObject([{status: 'done'}]);
});
