import {
  attachCameraPhoto,
  attachFiles,
  buildDocument,
  createAssignedTask,
} from '../media/helpers';
import {API_URL} from '../support/environment';
import {getButton, getText, getTextbox} from '../support/locators';
import {disconnectNetwork, failApiPath, stallApiPath} from '../support/network';
import {test} from './fixtures';
import {keepTextInView} from './scrolling';

test('comments without data', async ({server, openApp, captureScreen, t}) => {
  const {admin: account, path} = await createAssignedTask(server);
  const loadingPage = await openApp({
    account,
    path,
    beforeLoad: page => stallApiPath(page, `${path}/comments`),
  });
  await keepTextInView(loadingPage, t('comments.title'));
  await captureScreen(loadingPage, 'failures/comments-loading');

  const failedPage = await openApp({
    account,
    path,
    beforeLoad: page => failApiPath(page, `${path}/comments`),
  });
  await keepTextInView(failedPage, t('comments.loadFailed'));
  await captureScreen(failedPage, 'failures/comments-error');
});

test('downloads', async ({server, openApp, captureScreen, t}) => {
  const {admin, colleague, path} = await createAssignedTask(server);
  const adminPage = await openApp({account: admin, path});
  await attachFiles(adminPage, t, [buildDocument('Cabling plan v3.pdf')]);
  await attachCameraPhoto(adminPage, t);
  const {attachments} = await admin.callApi('GET', path);
  const [document, photo] = attachments;
  const page = await openApp({account: colleague, path});

  await stallApiPath(page, `/media/${document.key}`);
  await getText(page, document.name).click();
  await keepTextInView(page, t('attachments.downloading', {percent: 0}));
  await captureScreen(page, 'failures/download-progress');

  await failApiPath(page, `/media/${photo.key}`);
  await getButton(page, t('attachments.openFile', {name: photo.name})).click();
  await getText(page, t('attachments.viewer.loadFailed')).waitFor();
  await captureScreen(page, 'failures/photo-error');
});

test('a failed save', async ({server, openApp, captureScreen, t}) => {
  const account = await server.createCompany();
  const page = await openApp({account, path: '/projects'});
  await getButton(page, t('projects.create')).click();
  await getTextbox(page, t('projects.fields.name')).fill('Office move');
  await failApiPath(page, '/projects');
  await getButton(page, t('projects.editor.create')).click();
  await getText(page, t('errors.internal_error')).waitFor();
  await captureScreen(page, 'failures/save-error');
});

test('offline with no cached data', async ({
  server,
  openApp,
  captureScreen,
  t,
}) => {
  const {colleague: account} = await createAssignedTask(server);
  const page = await openApp({account});
  await getText(page, t('workbench.dueToday.emptyTitle')).waitFor();
  await disconnectNetwork(page);
  await getButton(page, t('workbench.recentProjects.all')).click();
  await getText(page, t('states.offline.title')).waitFor();
  await captureScreen(page, 'failures/offline-without-cache');
});

test('a render error', async ({server, openApp, captureScreen, t}) => {
  const account = await server.createCompany();
  const workbench = await account.callApi('GET', '/workbench');
  const failedPage = await openApp({
    account,
    beforeLoad: page => {
      // React logs the expected error, which would otherwise fail the test.
      page.removeAllListeners('console');
      return page.route(`${API_URL}/workbench`, route =>
        route.fulfill({json: {...workbench, recentProjects: [{name: {}}]}}),
      );
    },
  });
  await getText(failedPage, t('states.renderError.title')).waitFor();
  await captureScreen(failedPage, 'failures/render-error');
});
