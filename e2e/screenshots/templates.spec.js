import {buildSteps, clickRow} from '../approvals/helpers';
import {getButton, getText} from '../support/locators';
import {test} from './fixtures';

const selectTab = (page, name) => page.getByRole('tab', {name}).click();

test('list and editor', async ({server, openApp, captureScreen, t}) => {
  const account = await server.signIn('lin.mei@harbour.example');
  const page = await openApp({account, path: '/admin/templates'});
  const captureSheet = async (buttonName, name) => {
    await getButton(page, buttonName).click();
    await captureScreen(page, `templates/${name}`);
    await getButton(page.getByRole('dialog'), t('common.close')).click();
  };
  await getText(page, 'Leave').waitFor();
  await captureScreen(page, 'templates/list');
  await captureSheet(t('templates.newTemplate'), 'sheet-presets');
  for (const tab of ['allPending', 'blocked']) {
    await selectTab(page, t(`templates.tabs.${tab}`));
    await captureScreen(page, `templates/list-${tab}`);
  }
  await clickRow(page, 'Gao Lei');
  await getText(page, t('approvals.reassign.action')).waitFor();
  await captureScreen(page, 'approvals/detail-deactivated-approver');
  await page.goto('/admin/templates');
  await clickRow(page, 'Zhou Wen → Lin Mei');
  await captureScreen(page, 'templates/editor');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await getButton(page, t('templates.editor.reorder')).last().click();
  await captureScreen(page, 'templates/editor-reorder');
  await captureSheet(t('templates.editor.addField'), 'sheet-field');
  await captureSheet(t('templates.editor.preview'), 'sheet-preview');
});

test('new company', async ({server, openApp, captureScreen, t}) => {
  const account = await server.createCompany();
  const page = await openApp({account, path: '/admin/templates'});
  await getText(page, t('templates.empty.title')).waitFor();
  await captureScreen(page, 'templates/list-empty');
  await getButton(page, t('templates.empty.action')).click();
  await clickRow(page, t('templates.presets.general.name'), 'radio');
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'templates/editor-errors');

  await account.callApi('POST', '/templates', {
    name: 'Overtime',
    icon: 'overtime',
    fields: [],
    steps: buildSteps([account]),
  });
  await page.goto('/admin/templates');
  await getButton(page, t('templates.menu.open', {name: 'Overtime'})).click();
  await captureScreen(page, 'templates/sheet-menu');
  await getButton(page, t('common.delete')).click();
  await getButton(page, t('templates.delete.confirm')).waitFor();
  await captureScreen(page, 'templates/sheet-delete');
});
