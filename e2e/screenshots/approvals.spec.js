import {buildSteps, clickRow, createApprovalTeam} from '../approvals/helpers';
import {getButton, getText} from '../support/locators';
import {disconnectNetwork, failApiPath, stallApiPath} from '../support/network';
import {test} from './fixtures';

const SEGMENTS = ['toMe', 'submitted', 'cc', 'done'];
const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh 欧阳慕容';
const LONG_TEXT =
  'Regional trade fair travel and accommodation 华东区年度行业展会差旅及住宿费用报销';

const waitForText = (page, text) => getText(page, text).first().waitFor();

test('lists and decisions', async ({server, openApp, captureScreen, t}) => {
  const account = await server.signIn('lin.mei@harbour.example');
  const page = await openApp({account, path: '/approvals'});
  for (const segment of SEGMENTS) {
    await page.goto(`/approvals?segment=${segment}`);
    await waitForText(page, /^(Leave|Business trip)$/);
    await captureScreen(page, `approvals/list-${segment}`);
  }
  await getButton(page, t('common.search')).click();
  await page.getByPlaceholder(t('approvals.searchPlaceholder')).fill('piano');
  await waitForText(page, t('states.noResults.title'));
  await captureScreen(page, 'approvals/list-no-results');

  for (const [name, rowText] of [
    ['expense', 'Client visit'],
    ['leave', 'Travelling home'],
  ]) {
    await page.goto('/approvals');
    await clickRow(page, rowText);
    await waitForText(page, t('approvals.detail.progress'));
    await captureScreen(page, `approvals/detail-${name}`);
  }
  await getButton(page, t('approvals.detail.addComment')).click();
  await captureScreen(page, 'approvals/detail-comments');
  await getButton(page, t('approvals.actions.approve.label')).click();
  await captureScreen(page, 'approvals/sheet-approve');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('approvals.actions.reject.label')).click();
  await getButton(page, t('approvals.actions.reject.confirm')).click();
  await captureScreen(page, 'approvals/sheet-reject');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('approvals.reassign.title')).click();
  await captureScreen(page, 'approvals/sheet-reassign');
});

test('new request', async ({server, openApp, captureScreen, t}) => {
  const account = await server.signIn('chen.jie@harbour.example');
  const page = await openApp({account, path: '/approvals'});
  const switchTemplate = async name => {
    await getButton(page, t('common.close')).click();
    await clickRow(page, name);
  };
  await getButton(page, t('approvals.newRequest')).click();
  await waitForText(page, '用印申请');
  await captureScreen(page, 'approvals/picker');
  await clickRow(page, 'Leave');
  await getButton(page, t('approvals.form.submit')).click();
  await captureScreen(page, 'approvals/form-errors');
  await page.getByLabel('Reason').fill('Moving house.');
  await clickRow(page, t('approvals.form.bounds.start'));
  await getButton(page, t('common.done')).click();
  await page.getByText(t('forms.checkFields')).waitFor({state: 'hidden'});
  await captureScreen(page, 'approvals/form');
  await switchTemplate('Expense claim');
  await page.getByLabel('Amount').fill('1,28');
  await getButton(page, t('approvals.form.submit')).click();
  await captureScreen(page, 'approvals/form-ambiguous-number');
  await switchTemplate('用印申请');
  await captureScreen(page, 'approvals/form-deactivated-approver');
  await disconnectNetwork(page);
  await switchTemplate('Leave');
  await captureScreen(page, 'approvals/form-offline-draft');
});

test('list states', async ({server, openApp, captureScreen, t}) => {
  const page = await openApp({
    account: await server.createCompany(),
    beforeLoad: app => stallApiPath(app, '/requests'),
    path: '/approvals',
  });
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'approvals/list-loading');
  await failApiPath(page, '/requests');
  await page.reload();
  await waitForText(page, t('states.loadFailed'));
  await captureScreen(page, 'approvals/list-error');
  await page.unrouteAll();
  for (const segment of SEGMENTS) {
    await page.goto(`/approvals?segment=${segment}`);
    await waitForText(page, t(`approvals.empty.${segment}.title`));
    await captureScreen(page, `approvals/list-empty-${segment}`);
  }
  await getButton(page, t('approvals.newRequest')).click();
  await waitForText(page, t('templates.empty.title'));
  await captureScreen(page, 'approvals/picker-empty');
});

test('detail states', async ({server, openApp, captureScreen, t}) => {
  const team = await createApprovalTeam(server);
  const path = await team.submitRequest();
  const approverPage = await openApp({account: team.firstApprover, path});
  await getButton(approverPage, t('approvals.actions.approve.label')).click();
  const page = await openApp({account: team.submitter, path});
  await getButton(page, t('approvals.remind.label')).click();
  await captureScreen(page, 'approvals/detail-reminded');
  await getButton(page, t('approvals.actions.withdraw.label')).click();
  await captureScreen(page, 'approvals/sheet-withdraw');
  await getButton(page, t('approvals.actions.withdraw.confirm')).click();
  await waitForText(page, t('approvals.detail.resubmit'));
  await captureScreen(page, 'approvals/detail-withdrawn');
  await getButton(approverPage, t('approvals.actions.approve.confirm')).click();
  await approverPage.getByRole('dialog').waitFor({state: 'hidden'});
  await captureScreen(approverPage, 'approvals/detail-conflict');

  await team.submitRequest();
  await approverPage.goto(await team.submitRequest());
  await getButton(approverPage, t('approvals.actions.reject.label')).click();
  await approverPage.getByRole('textbox').fill('Please attach the invoice.');
  await getButton(approverPage, t('approvals.actions.reject.confirm')).click();
  await waitForText(approverPage, t('approvals.detail.nextRequest'));
  await captureScreen(approverPage, 'approvals/detail-next-request');
  await getButton(approverPage, t('approvals.detail.nextRequest')).click();
  await waitForText(approverPage, t('comments.empty'));
  await disconnectNetwork(approverPage);
  await captureScreen(approverPage, 'approvals/detail-offline');

  await page.goto(`/requests/${team.template.id}`);
  await waitForText(page, t('states.unavailable.title'));
  await captureScreen(page, 'approvals/detail-unavailable');
});

test('long content', async ({server, openApp, captureScreen, t}) => {
  const team = await createApprovalTeam(server);
  const {admin, submitter, firstApprover} = team;
  for (const account of [submitter, firstApprover, team.ccUser]) {
    await account.callApi('PATCH', '/me', {name: LONG_NAME});
  }
  await admin.callApi('PATCH', `/templates/${team.template.id}`, {
    name: LONG_TEXT,
    fields: team.template.fields.map(field => ({...field, label: LONG_TEXT})),
    steps: buildSteps([submitter, ...Array(9).fill(firstApprover)]),
  });
  const path = await team.submitRequest({
    amount: '999999999999999.999999',
    purpose: LONG_TEXT.repeat(2),
  });
  await admin.callApi('POST', `${path}/reassign`, {
    step: 2,
    approverId: team.ccUser.id,
  });

  const page = await openApp({account: submitter, path: '/approvals'});
  await waitForText(page, LONG_TEXT);
  await captureScreen(page, 'approvals/long-list');
  await getButton(page, t('approvals.newRequest')).click();
  await clickRow(page, '→');
  await captureScreen(page, 'approvals/long-form');
  await page.goto(path);
  await waitForText(page, t('comments.empty'));
  await captureScreen(page, 'approvals/long-detail');
  await page.getByText(t('comments.empty')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'approvals/long-read-status');

  const adminPage = await openApp({account: admin, path: '/admin/templates'});
  await waitForText(adminPage, LONG_TEXT);
  await captureScreen(adminPage, 'templates/long-list');
  await clickRow(adminPage, LONG_TEXT);
  await captureScreen(adminPage, 'templates/long-editor');
});
