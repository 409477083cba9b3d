import {getButton} from '../support/locators';
import {disconnectNetwork, failApiPath, stallApiPath} from '../support/network';
import {test} from './fixtures';
import {createLongProject, signInDemoAdmin} from './projectsData';

test('in use', async ({server, openApp, captureScreen, t}) => {
  const page = await openApp({account: await signInDemoAdmin(server)});
  await getButton(page, t('workbench.recentProjects.all')).waitFor();
  await captureScreen(page, 'workbench/home');
  await disconnectNetwork(page);
  await page.getByText(t('offline.updatesPaused')).waitFor();
  await captureScreen(page, 'workbench/offline');
});

test('new company', async ({server, openApp, captureScreen, t}) => {
  const admin = await server.createCompany();
  const employee = await server.createColleague(admin, {name: '王芳'});
  for (const [state, account] of Object.entries({
    setup: admin,
    empty: employee,
  })) {
    const page = await openApp({account});
    await page.getByText(t('workbench.dueToday.emptyTitle')).waitFor();
    await captureScreen(page, `workbench/${state}`);
  }
});

test('without data', async ({server, openApp, captureScreen, t}) => {
  const account = await server.createCompany();
  const loadingPage = await openApp({
    account,
    beforeLoad: page => stallApiPath(page, '/workbench'),
  });
  await loadingPage.getByLabel(t('common.loading')).waitFor();
  await captureScreen(loadingPage, 'workbench/loading');
  const failedPage = await openApp({
    account,
    beforeLoad: page => failApiPath(page, '/workbench'),
  });
  await failedPage.getByText(t('states.loadFailed')).waitFor();
  await captureScreen(failedPage, 'workbench/error');
});

test('search', async ({server, openApp, captureScreen, t}) => {
  const page = await openApp({account: await signInDemoAdmin(server)});
  await getButton(page, t('search.placeholder')).click();
  await captureScreen(page, 'workbench/search-start');
  await page.getByRole('searchbox').fill('au');
  await page
    .getByRole('heading', {name: t('projects.title'), exact: true})
    .waitFor();
  await captureScreen(page, 'workbench/search');
  await page.getByRole('searchbox').fill('Zeppelin');
  await page.getByText(t('states.noResults.title'), {exact: true}).waitFor();
  await captureScreen(page, 'workbench/search-no-results');
});

test('long content', async ({server, openApp, appLocale, captureScreen, t}) => {
  const {account, name} = await createLongProject(server, appLocale);
  const page = await openApp({account});
  await getButton(page, t('workbench.setup.hide')).click();
  await captureScreen(page, 'workbench/long-home');
  await getButton(page, t('search.placeholder')).click();
  await page.getByRole('searchbox').fill(name);
  await getButton(page, t('search.showAll')).click();
  await page.getByRole('button', {name}).first().waitFor();
  await captureScreen(page, 'workbench/long-search-tasks');
});
