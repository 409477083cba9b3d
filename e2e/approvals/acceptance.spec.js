import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {approveRequest, clickRow, createApprovalTeam} from './helpers';

test('acceptance check 7: a request passes two approvers and is approved', async ({
  server,
  openApp,
}) => {
  const team = await createApprovalTeam(server);
  const submitterPage = await openApp({
    account: team.submitter,
    path: '/approvals',
  });
  await getButton(submitterPage, 'New request').click();
  await clickRow(submitterPage, 'Expense claim');
  await submitterPage.getByLabel('Amount').fill('1,280.50');
  await submitterPage.getByLabel('Purpose').fill('Client visit');
  await getButton(submitterPage, 'Submit').click();
  await expect(getButton(submitterPage, 'Withdraw')).toBeVisible();
  await getButton(submitterPage, 'Back').click();
  const submittedRow = submitterPage.getByRole('button', {
    name: '1,280.50 · Client visit',
  });

  const firstPage = await openApp({
    account: team.firstApprover,
    path: '/approvals',
  });
  await expect(firstPage.getByRole('tab', {name: 'Approvals'})).toContainText(
    '1',
  );
  await clickRow(firstPage, 'step 1 of 2');
  await approveRequest(firstPage);
  await expect(submittedRow).toContainText('waiting for Wang Fang');

  const secondPage = await openApp({
    account: team.secondApprover,
    path: '/notifications',
  });
  await clickRow(secondPage, 'A request needs your approval');
  await approveRequest(secondPage);

  await expect(submittedRow).toContainText('Approved');
});

test("acceptance check 8: the submitter's read list shows a CC user's first view", async ({
  server,
  openApp,
}) => {
  const team = await createApprovalTeam(server);
  const path = await team.submitRequest();
  const ccPage = await openApp({account: team.ccUser, path: '/approvals'});
  await ccPage.getByRole('tab', {name: 'CC’d'}).click();
  await expect(ccPage.getByLabel('Unread', {exact: true})).toBeVisible();
  const submitterPage = await openApp({account: team.submitter, path});
  const readStatus = submitterPage
    .getByRole('listitem')
    .filter({hasText: 'Sun Yi'});
  await expect(readStatus).toContainText('Unread');

  await clickRow(ccPage, 'Expense claim');

  await expect(readStatus).toContainText(/Read .*\d\d:\d\d/);
  await expect(submitterPage.getByText('1 of 3 read')).toBeVisible();
});

test('acceptance check 9: a rejection removes the Approve and Withdraw buttons', async ({
  server,
  openApp,
}) => {
  const team = await createApprovalTeam(server);
  const path = await team.submitRequest();
  const submitterPage = await openApp({account: team.submitter, path});
  await expect(getButton(submitterPage, 'Withdraw')).toBeVisible();
  const approverPage = await openApp({account: team.firstApprover, path});

  await getButton(approverPage, 'Reject').click();
  await approverPage.getByLabel('Reason').fill('The receipt is missing.');
  await getButton(approverPage, 'Reject request').click();

  await expect(approverPage.getByLabel('Reason')).toBeHidden();
  for (const page of [approverPage, submitterPage]) {
    await expect(getText(page, 'Rejected')).toHaveCount(2);
    await expect(getText(page, 'The receipt is missing.')).toBeVisible();
    await expect(getButton(page, /^(Approve|Withdraw)$/)).toHaveCount(0);
  }
});
