import {getDisplayedMessages, pressMessage} from '../support/devices';
import {expect, test} from '../support/fixtures';
import {getButton, getHeading, getText} from '../support/locators';

const TASK_TITLE = 'Order meeting room chairs';

const createNotificationTeam = async server => {
  const admin = await server.createCompany();
  const colleague = await server.createColleague(admin, {name: 'Chen Jie'});
  const assignTask = (fields = {}) =>
    admin.callApi('POST', '/tasks', {
      title: TASK_TITLE,
      assigneeId: colleague.id,
      ...fields,
    });
  return {admin, colleague, assignTask};
};

/** Opens the app and returns it with the frames of its socket, once that is ready. */
const openConnectedApp = async (openApp, options) => {
  const frames = [];
  let firstResponse;
  const page = await openApp({
    ...options,
    beforeLoad: newPage => {
      firstResponse = newPage.waitForResponse(/\/notifications\?limit/);
      newPage.on('websocket', socket =>
        socket.on('framereceived', ({payload}) =>
          frames.push(JSON.parse(payload)),
        ),
      );
    },
  });
  await firstResponse;
  await expect.poll(() => frames).toContainEqual({type: 'ready'});
  return {page, frames};
};

const waitForMessage = async page => {
  await expect.poll(() => getDisplayedMessages(page)).toHaveLength(1);
  return (await getDisplayedMessages(page))[0];
};

test('a second client shows a new task and the new progress without a refresh', async ({
  server,
  openApp,
}) => {
  const {admin, colleague, assignTask} = await createNotificationTeam(server);
  const project = await admin.callApi('POST', '/projects', {
    name: 'Office fit-out',
    memberIds: [colleague.id],
  });
  const firstTask = await assignTask({
    title: 'Measure the rooms',
    projectId: project.id,
  });
  const {page, frames} = await openConnectedApp(openApp, {
    account: colleague,
    path: `/projects/${project.id}`,
  });

  await assignTask({projectId: project.id});
  await admin.callApi('PATCH', `/tasks/${firstTask.id}`, {status: 'done'});

  await expect(getText(page, TASK_TITLE)).toBeVisible();
  await expect(getText(page, '50%')).toBeVisible();
  await expect
    .poll(() => frames.flatMap(frame => frame.tags))
    .toContain(`Project:${project.id}`);
});

test('pressing an alert opens its task from a cold start', async ({
  server,
  openApp,
}) => {
  const {colleague, assignTask} = await createNotificationTeam(server);
  const {page} = await openConnectedApp(openApp, {account: colleague});
  await assignTask();
  const message = await waitForMessage(page);
  expect(message.title).toBe('Lin Mei assigned you a task');

  await pressMessage(page, message, {isColdStart: true});

  await expect(getHeading(page, TASK_TITLE)).toBeVisible();
  await expect
    .poll(() => colleague.callApi('GET', '/notifications/unread-count'))
    .toEqual({count: 0});
});

test('opening a task marks its notification as read', async ({
  server,
  openApp,
}) => {
  const {colleague, assignTask} = await createNotificationTeam(server);
  const task = await assignTask();

  await openApp({account: colleague, path: `/tasks/${task.id}`});

  await expect
    .poll(() => colleague.callApi('GET', '/notifications/unread-count'))
    .toEqual({count: 0});
});

test('marking all as read clears the badge', async ({server, openApp}) => {
  const {colleague, assignTask} = await createNotificationTeam(server);
  await assignTask();
  await assignTask({title: 'Measure the rooms'});
  const page = await openApp({account: colleague});
  await page.getByRole('button', {name: 'Notifications, 2 unread'}).click();
  await expect(page.getByRole('img', {name: 'Unread'})).toHaveCount(2);

  await getButton(page, 'Mark all as read').click();

  await expect(page.getByRole('img', {name: 'Unread'})).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('the notification of a deleted task opens "No longer available"', async ({
  server,
  openApp,
}) => {
  const {admin, colleague, assignTask} = await createNotificationTeam(server);
  const task = await assignTask();
  await admin.callApi('DELETE', `/tasks/${task.id}`);
  const page = await openApp({account: colleague, path: '/notifications'});

  await page.getByRole('button', {name: TASK_TITLE}).click();

  await expect(getHeading(page, 'No longer available')).toBeVisible();
});

test('deactivation ends an open session and clears its alerts', async ({
  server,
  openApp,
  t,
}) => {
  const {admin, colleague, assignTask} = await createNotificationTeam(server);
  const {page} = await openConnectedApp(openApp, {account: colleague});
  await assignTask();
  await waitForMessage(page);

  await admin.callApi('PATCH', `/users/${colleague.id}`, {active: false});

  await expect(page.getByText(t('errors.user_deactivated'))).toBeVisible();
  await expect.poll(() => getDisplayedMessages(page)).toEqual([]);
});
