import {randomUUID} from 'node:crypto';
import {chooseMenuItem} from '../projects/helpers';
import {getButton} from '../support/locators';
import {disconnectNetwork, failApiPath, stallApiPath} from '../support/network';
import {test as screenshotTest} from './fixtures';
import {createLongProject, signInDemoAdmin} from './projectsData';

const test = screenshotTest.extend({
  /** `captureState(page, name, text)` captures once `text` is visible. */
  captureState: ({captureScreen}, provide) =>
    provide(async (page, name, text) => {
      await page.getByText(text).filter({visible: true}).first().waitFor();
      await captureScreen(page, `projects/${name}`);
    }),

  openDemoProject: ({server, openApp}, provide) =>
    provide(async name => {
      const account = await signInDemoAdmin(server);
      const {items} = await account.callApi('GET', `/projects?query=${name}`);
      return openApp({account, path: `/projects/${items[0].id}`});
    }),
});

const selectTab = (page, name) => page.getByRole('tab', {name}).click();

test('list', async ({server, openApp, captureState, t}) => {
  const page = await openApp({
    account: await signInDemoAdmin(server),
    path: '/projects',
  });
  await captureState(page, 'list', 'Website refresh');
  await getButton(page, t('common.sort')).click();
  await captureState(page, 'list-sort', t('projects.sort.recent'));
  await getButton(page, t('common.close')).click();
  await selectTab(page, t('projects.statuses.archived'));
  await captureState(page, 'list-archived', 'Trade fair');
  await getButton(page, t('common.search')).click();
  await page.getByRole('searchbox').fill('Warehouse');
  await captureState(page, 'list-no-results', t('states.noResults.title'));
  await getButton(page, t('common.cancel')).click();
  await selectTab(page, t('projects.statuses.active'));
  await disconnectNetwork(page);
  await captureState(page, 'list-offline', t('offline.updatesPaused'));
});

test('list without data', async ({server, openApp, captureState, t}) => {
  const options = {account: await server.createCompany(), path: '/projects'};
  const page = await openApp(options);
  await captureState(page, 'list-empty', t('projects.empty.title'));
  await selectTab(page, t('projects.statuses.archived'));
  await captureState(
    page,
    'list-archived-empty',
    t('projects.emptyArchive.title'),
  );
  const loadingPage = await openApp({
    ...options,
    beforeLoad: newPage => stallApiPath(newPage, '/projects'),
  });
  await captureState(
    loadingPage,
    'list-loading',
    t('projects.statuses.archived'),
  );
  const failedPage = await openApp({
    ...options,
    beforeLoad: newPage => failApiPath(newPage, '/projects'),
  });
  await captureState(failedPage, 'list-error', t('states.loadFailed'));
  await page.goto(`/projects/${randomUUID()}`);
  await captureState(page, 'detail-unavailable', t('states.unavailable.title'));
});

test('editor', async ({server, openApp, captureState, t}) => {
  const page = await openApp({
    account: await signInDemoAdmin(server),
    path: '/projects',
  });
  await getButton(page, t('projects.create')).click();
  await getButton(page, t('projects.editor.create')).click();
  await captureState(page, 'editor-invalid', t('projects.editor.nameRequired'));
  await page
    .getByRole('textbox', {name: t('projects.fields.name')})
    .fill('Summer catalogue');
  await getButton(page, t('projects.members.add')).click();
  await page.getByRole('checkbox', {name: 'Chen Jie'}).click();
  await page.getByRole('checkbox', {name: 'He Tao'}).click();
  await captureState(page, 'editor-member-picker', 'He Tao');
  await getButton(page, t('people.doneWithCount', {count: 2})).click();
  await getButton(
    page,
    t('projects.editor.removeMember', {name: 'He Tao'}),
  ).waitFor();
  await captureState(page, 'editor', 'He Tao');
});

test('detail', async ({openDemoProject, captureState, t}) => {
  const page = await openDemoProject('Office fit-out');
  await captureState(page, 'detail-tasks', 'Book the fire inspection');
  await getButton(page, t('common.moreActions')).click();
  await captureState(page, 'detail-menu', t('projects.export'));
  await getButton(page, t('common.delete')).click();
  await captureState(page, 'detail-delete', t('projects.delete.confirm'));
  await getButton(page, t('common.cancel')).click();
  await chooseMenuItem(page, t, 'projects.archive.action');
  await captureState(page, 'detail-archive', t('projects.archive.confirm'));
  await getButton(page, t('common.cancel')).click();
  await selectTab(page, t('projects.tabs.overview'));
  await captureState(page, 'overview', t('projects.overview.workload'));
  await selectTab(page, t('projects.tabs.activity'));
  await captureState(page, 'activity', t('activity.fields.status'));
  await chooseMenuItem(page, t, 'projects.duplicate.title');
  await getButton(page, t('projects.duplicate.weeksLater', {count: 4})).click();
  await captureState(page, 'duplicate', t('projects.duplicate.submit'));
});

test('members', async ({openDemoProject, captureState, t}) => {
  const page = await openDemoProject('Office fit-out');
  const memberRow = page.getByRole('button', {name: /^Zhou Wen/});
  await selectTab(page, t('projects.tabs.members'));
  await captureState(page, 'members', t('projects.members.add'));
  await memberRow.click();
  await captureState(page, 'members-menu', t('projects.members.showTasks'));
  await getButton(page, t('projects.changeManager.action')).click();
  await captureState(
    page,
    'members-manager',
    t('projects.changeManager.confirm'),
  );
  await getButton(page, t('common.cancel')).click();
  await memberRow.click();
  await getButton(page, t('projects.removeMember.action')).click();
  await captureState(
    page,
    'members-remove',
    t('projects.removeMember.recipient'),
  );
});

test('overview variants', async ({openDemoProject, captureState, t}) => {
  for (const [state, name] of Object.entries({
    'at-risk': '杭州展厅筹备',
    'no-forecast': 'Spring launch',
    empty: 'Website refresh',
    archived: 'Trade fair',
  })) {
    const page = await openDemoProject(name);
    await selectTab(page, t('projects.tabs.overview'));
    await captureState(page, `overview-${state}`, t('projects.overview.about'));
  }
});

test('long content', async ({server, openApp, appLocale, captureState, t}) => {
  const {account, member, name, path} = await createLongProject(
    server,
    appLocale,
  );
  const page = await openApp({account, path: '/projects'});
  await captureState(page, 'long-list', name);
  await page.getByRole('button', {name}).click();
  await selectTab(page, t('projects.tabs.overview'));
  await captureState(page, 'long-overview', t('projects.overview.workload'));
  await selectTab(page, t('projects.tabs.activity'));
  await captureState(page, 'long-activity', t('activity.kinds.taskCreated'));
  await selectTab(page, t('projects.tabs.members'));
  await captureState(page, 'long-members', t('projects.members.add'));
  await page.getByRole('button', {name: member.name}).click();
  await getButton(page, t('projects.removeMember.action')).click();
  await captureState(page, 'long-remove', t('projects.removeMember.recipient'));
  await getButton(page, t('common.cancel')).click();
  await chooseMenuItem(page, t, 'common.delete');
  await captureState(page, 'long-delete', t('projects.delete.confirm'));
  await getButton(page, t('common.cancel')).click();
  await chooseMenuItem(page, t, 'projects.editor.editTitle');
  await page
    .getByRole('textbox', {name: t('projects.fields.name')})
    .fill(`${name} 2`);
  await account.callApi('PATCH', path, {name: 'Relocation'});
  await getButton(page, t('common.save')).click();
  await captureState(page, 'long-editor-conflict', t('editConflict.keepMine'));
});
