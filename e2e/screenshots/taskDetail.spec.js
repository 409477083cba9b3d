import {randomUUID} from 'node:crypto';
import {getButton} from '../support/locators';
import {createTaskTeam, getRelativeDate, getTaskRow} from '../tasks/helpers';
import {expect, test} from './fixtures';

const LONG_TITLE =
  'Compare the three contractors’ revised quotes for the reception, kitchen and meeting rooms 并提交年度预算';

const openDemoTask = async ({server, openApp}) => {
  const account = await server.signIn('lin.mei@harbour.example');
  const page = await openApp({account, path: '/tasks'});
  await getTaskRow(page, 'Confirm the cabling plan').click();
  await page.getByText('Count the desks').waitFor();
  return page;
};

test('detail, menu and deletion', async ({
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const page = await openDemoTask({server, openApp});
  await captureScreen(page, 'tasks/detail');
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'tasks/detail-comments');
  await getButton(page, t('tasks.activity')).click();
  await page.getByRole('heading', {name: t('tasks.activity')}).waitFor();
  await captureScreen(page, 'tasks/detail-activity');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.moreActions')).click();
  await captureScreen(page, 'tasks/detail-menu');
  await getButton(page, t('tasks.deletion.action')).click();
  await getButton(page, t('common.cancel')).waitFor();
  await captureScreen(page, 'tasks/detail-delete');
});

test('editing a task and a checklist item', async ({
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const page = await openDemoTask({server, openApp});
  await getButton(page, t('common.edit')).click();
  await captureScreen(page, 'tasks/editor');
  await getButton(page, t('common.close')).click();
  await getButton(
    page,
    t('tasks.checklist.itemActions', {text: 'Count the desks'}),
  ).click();
  await getButton(page.getByRole('dialog'), t('common.edit')).click();
  await getButton(page, t('common.save')).waitFor();
  await captureScreen(page, 'tasks/editor-checklist-item');
});

test('new task', async ({server, openApp, captureScreen, t}) => {
  const page = await openApp({
    account: await server.createCompany(),
    path: '/tasks',
  });
  await getButton(page, t('tasks.newTask')).first().click();
  await captureScreen(page, 'tasks/editor-new');
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'tasks/editor-invalid');
  await getButton(page, t('tasks.pickDate')).click();
  await captureScreen(page, 'tasks/editor-date-sheet');
  await getButton(page, t('common.done')).click();
  await expect(getButton(page, t('dates.today'))).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await getButton(page, t('common.close')).click();
  await getButton(page, t('forms.discard.keepEditing')).waitFor();
  await captureScreen(page, 'tasks/editor-discard');
});

test('long content, stale edit and read-only states', async ({
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const team = await createTaskTeam(server, {
    projectName:
      'Relocation of the regional headquarters and the Hangzhou showroom',
    memberName: 'Maximiliane Featherstonehaugh-Cholmondeley',
  });
  const {id} = await team.createTask({
    title: LONG_TITLE,
    description: `${LONG_TITLE}\nhttps://files.example/${'quotes'.repeat(12)}`,
    dueDate: getRelativeDate(-120),
    priority: 'high',
  });
  await team.manager.callApi('POST', `/tasks/${id}/checklist-items`, {
    text: LONG_TITLE,
  });
  const page = await openApp({
    account: team.manager,
    path: '/tasks?segment=assignedByMe',
  });
  await getTaskRow(page, LONG_TITLE).waitFor();
  await captureScreen(page, 'tasks/list-long');
  await getTaskRow(page, LONG_TITLE).click();
  await getButton(page, t('common.edit')).waitFor();
  await captureScreen(page, 'tasks/detail-long');

  await getButton(page, t('common.edit')).click();
  await page
    .getByRole('textbox', {name: t('tasks.fields.title')})
    .fill(LONG_TITLE.slice(0, 60));
  await team.member.callApi('PATCH', `/tasks/${id}`, {
    title: 'Compare the quotes',
  });
  await getButton(page, t('common.save')).click();
  await getButton(page, t('editConflict.keepMine')).waitFor();
  await captureScreen(page, 'tasks/editor-conflict');

  await team.manager.callApi('POST', `${team.projectPath}/archive`);
  await page.goto(`/tasks/${id}`);
  await page.getByText(t('tasks.archived')).waitFor();
  await captureScreen(page, 'tasks/detail-archived');
  await page.goto(`/tasks/${randomUUID()}`);
  await page.getByText(t('states.unavailable.title')).waitFor();
  await captureScreen(page, 'tasks/detail-unavailable');
});
