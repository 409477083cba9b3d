import {getButton, getHeading} from '../support/locators';
import {
  disconnectNetwork,
  failApiPath,
  reconnectNetwork,
  stallApiPath,
} from '../support/network';
import {
  createTaskTeam,
  dragTaskRow,
  getRelativeDate,
  getTaskRow,
  openInlineAdd,
  selectTask,
} from '../tasks/helpers';
import {expect, test} from './fixtures';

const DEMO_EMAIL = 'lin.mei@harbour.example';

const openSegment = (page, t, segment) =>
  page.getByRole('tab', {name: t(`tasks.segments.${segment}`)}).click();

test('segments, swipe and search', async ({
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const page = await openApp({
    account: await server.signIn(DEMO_EMAIL),
    path: '/tasks',
  });
  await getTaskRow(page, 'Choose a photographer').waitFor();
  await captureScreen(page, 'tasks/list-mine');
  await openSegment(page, t, 'assignedByMe');
  await getTaskRow(page, 'Draft the seating plan').waitFor();
  await captureScreen(page, 'tasks/list-assigned');
  await openSegment(page, t, 'overdue');
  await getTaskRow(page, 'Send the vendor contract').waitFor();
  await captureScreen(page, 'tasks/list-overdue');

  await openSegment(page, t, 'mine');
  await getButton(page, t('common.search')).click();
  await page.getByRole('searchbox').fill('piano');
  await getHeading(page, t('states.noResults.title')).waitFor();
  await captureScreen(page, 'tasks/list-no-results');
  await getButton(page, t('common.cancel')).click();

  // Offline, so that the demo data stays unchanged.
  await disconnectNetwork(page);
  await getButton(
    page,
    t('tasks.advanceFrom.todo', {title: 'Collect Q4 invoices'}),
  ).click();
  await dragTaskRow(page, 'Review launch copy', 130);
  await captureScreen(page, 'tasks/list-offline-swipe');
});

test('empty, loading and failed lists', async ({
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const options = {account: await server.createCompany(), path: '/tasks'};
  const page = await openApp(options);
  for (const segment of ['mine', 'assignedByMe', 'overdue']) {
    await openSegment(page, t, segment);
    await getHeading(page, t(`tasks.empty.${segment}.title`)).waitFor();
    await captureScreen(page, `tasks/list-empty-${segment}`);
  }

  const loadingPage = await openApp({
    ...options,
    beforeLoad: newPage => stallApiPath(newPage, '/tasks'),
  });
  await getHeading(loadingPage, t('tabs.tasks')).waitFor();
  await captureScreen(loadingPage, 'tasks/list-loading');

  const failedPage = await openApp({
    ...options,
    beforeLoad: newPage => failApiPath(newPage, '/tasks'),
  });
  await getHeading(failedPage, t('states.loadFailed')).waitFor();
  await captureScreen(failedPage, 'tasks/list-error');
});

test('a rejected status change', async ({
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const team = await createTaskTeam(server);
  const {id, title} = await team.createTask({
    title: 'Order chairs',
    dueDate: getRelativeDate(2),
  });
  const page = await openApp({account: team.member, path: `/tasks/${id}`});
  await getHeading(page, title).waitFor();
  await disconnectNetwork(page);
  await page.getByRole('radio', {name: t('tasks.statuses.done')}).click();
  await captureScreen(page, 'tasks/detail-offline');
  await team.manager.callApi('PATCH', `/tasks/${id}`, {status: 'doing'});
  await reconnectNetwork(page);
  await getButton(page, t('offline.review')).click();
  await captureScreen(page, 'tasks/detail-rejected');
});

test('project tasks, filters and bulk changes', async ({
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const page = await openApp({
    account: await server.signIn(DEMO_EMAIL),
    path: '/projects',
  });
  await page.getByRole('button', {name: 'Office fit-out'}).click();
  await getTaskRow(page, 'Book the fire inspection').waitFor();
  await captureScreen(page, 'tasks/project');

  await getButton(page, t('common.filter')).click();
  await getButton(page, t('tasks.priorities.high')).click();
  await captureScreen(page, 'tasks/project-filter-sheet');
  await getButton(page, t('common.apply')).click();
  await getTaskRow(page, 'Sign the lease').waitFor();
  await captureScreen(page, 'tasks/project-filtered');
  await getButton(page, t('tasks.filters.mine')).click();
  await getButton(page, `${t('tasks.filters.due.overdue')} 2`).click();
  await getHeading(page, t('tasks.empty.filtered.title')).waitFor();
  await captureScreen(page, 'tasks/project-no-matches');
  await getButton(page, t('tasks.filters.clear')).click();

  await selectTask(page, 'Book the fire inspection');
  await captureScreen(page, 'tasks/selection');
  await getButton(page, t('tasks.selection.selectAll')).first().click();
  for (const action of ['status', 'assign', 'shift', 'move', 'delete']) {
    await getButton(page, t(`tasks.selection.actions.${action}`)).click();
    await captureScreen(page, `tasks/selection-${action}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('inline add and paste', async ({server, openApp, captureScreen, t}) => {
  const team = await createTaskTeam(server);
  const page = await openApp({account: team.manager, path: team.projectPath});
  await getHeading(page, t('tasks.empty.project.title')).waitFor();
  await captureScreen(page, 'tasks/project-empty');

  const input = await openInlineAdd(page, t);
  await input.fill('Measure the floor\n');
  await getTaskRow(page, 'Measure the floor').waitFor();
  await captureScreen(page, 'tasks/project-inline-add');

  await input.fill(
    `1. Order desks\n2. ${'Compare the quotes. '.repeat(6)}\n3. 确认布线方案`,
  );
  await captureScreen(page, 'tasks/paste-invalid');
  await getButton(page, t('tasks.paste.removeLine', {number: 2})).click();
  await captureScreen(page, 'tasks/paste');
});
