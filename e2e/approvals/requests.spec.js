import {pickFiles} from '../support/devices';
import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {disconnectNetwork, reconnectNetwork} from '../support/network';
import {approveRequest, clickRow, createApprovalTeam} from './helpers';

const RECEIPT = {
  name: '报销单 1月.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
};

const fillExpenseClaim = async page => {
  await clickRow(page, 'Expense claim');
  await page.getByLabel('Amount').fill('86');
  await page.getByLabel('Purpose').fill('Taxi');
};

test('an approver goes from a decision to the next request', async ({
  server,
  openApp,
}) => {
  const team = await createApprovalTeam(server);
  const path = await team.submitRequest();
  await team.submitRequest({purpose: 'Trade fair'});
  const page = await openApp({account: team.firstApprover, path});
  await approveRequest(page);

  await getButton(page, 'Next request').click();

  await expect(getText(page, 'Trade fair')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeEnabled();
});

test('a form filled offline survives a restart and can then be submitted', async ({
  server,
  openApp,
}) => {
  const team = await createApprovalTeam(server);
  const page = await openApp({account: team.submitter, path: '/approvals'});
  await getButton(page, 'New request').click();
  await expect(getText(page, 'Expense claim')).toBeVisible();
  await disconnectNetwork(page);
  await fillExpenseClaim(page);
  await expect(page.getByText('Your draft is saved')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();

  await reconnectNetwork(page);
  await page.goto('/approvals');
  await getButton(page, 'New request').click();
  await clickRow(page, 'Draft');
  await getButton(page, 'Submit').click();

  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await expect(getText(page, 'Taxi')).toBeVisible();
});

test('a withdrawn request is resubmitted with its attachment', async ({
  server,
  openApp,
}) => {
  const team = await createApprovalTeam(server);
  const page = await openApp({account: team.submitter, path: '/approvals'});
  const submitAfterUpload = async () => {
    await expect(getButton(page, `Remove ${RECEIPT.name}`)).toBeVisible();
    await getButton(page, 'Submit').click();
  };
  await getButton(page, 'New request').click();
  await fillExpenseClaim(page);
  await getButton(page, 'Add attachment').click();
  await pickFiles(getButton(page, /Choose files/), [RECEIPT]);
  await submitAfterUpload();
  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Withdraw request').click();

  await getButton(page, 'Edit and resubmit').click();
  await submitAfterUpload();

  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await expect(getText(page, RECEIPT.name)).toBeVisible();
});
