import {disconnectNetwork} from '../support/network';
import {expect, test as screenshotTest} from './fixtures';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh 欧阳文静';
const LONG_DEPARTMENT_NAME =
  '华东区市场营销与品牌传播中心 Marketing and Brand Communications';

const test = screenshotTest.extend({
  /** Opens the staff list as `account`, by default the demo company's admin. */
  openStaffList: ({server, openApp, captureScreen, t}, provide) =>
    provide(async account => {
      const page = await openApp({
        account: account ?? (await server.signIn('lin.mei@harbour.example')),
        path: '/admin/staff',
      });
      return {
        page,
        pressButton: key =>
          page
            .getByRole('button', {name: t(key), exact: true})
            .last()
            .click(),
        pressRow: name => page.getByRole('button', {name}).click(),
        captureState: async (name, expectedText) => {
          await expect(
            page.getByText(expectedText).filter({visible: true}).first(),
          ).toBeVisible();
          await captureScreen(page, `staff/${name}`);
        },
      };
    }),
});

test('staff list and filters', async ({openStaffList, t}) => {
  const {page, pressButton, captureState} = await openStaffList();
  await captureState('list', 'Emma Clarke');

  await pressButton('staff.department');
  await captureState('filter-department', t('departments.none'));
  await page.getByRole('radio', {name: 'Design'}).click();
  await pressButton('staff.role');
  await captureState('filter-role', t('staff.roleDescriptions.admin'));
  await page
    .getByRole('radio', {name: t('staff.roleDescriptions.admin')})
    .click();
  await captureState('list-no-matches', t('staff.noMatches.title'));

  await pressButton('staff.noMatches.action');
  await pressButton('common.search');
  await page.getByRole('searchbox').fill('Zhao');
  await captureState('list-no-results', t('states.noResults.title'));
});

test('staff member', async ({openStaffList, t}) => {
  const {page, pressButton, pressRow, captureState} = await openStaffList();
  await pressRow(t('staff.statuses.invited'));
  await captureState('detail-invited', t('staff.openWork.title'));
  await pressButton('staff.actions.revokeInvitation.label');
  await captureState('revoke', t('staff.actions.revokeInvitation.consequence'));
  await pressButton('common.close');
  await pressButton('common.back');

  await pressRow(t('staff.statuses.deactivated'));
  await captureState('detail-deactivated', t('staff.openWork.title'));
  await pressButton('common.back');

  await pressRow('Lin Mei');
  await pressRow(`${t('staff.role')} ${t('roles.admin')}`);
  await page.getByRole('radio').first().click();
  await captureState('own-role', t('staff.ownRole.title'));
  await pressButton('common.cancel');
  await pressButton('common.back');

  await pressRow('Zhou Wen');
  await captureState('detail', t('staff.openWork.title'));
  await pressButton('staff.actions.deactivate.label');
  await captureState('deactivate', t('staff.transfer.placeholder'));
  await pressRow(t('staff.transfer.placeholder'));
  await page.getByRole('radio', {name: 'Chen Jie'}).click();
  await captureState('deactivate-transfer', t('staff.transfer.hint'));
});

test('invitations', async ({openStaffList, t}) => {
  const {page, pressButton, captureState} = await openStaffList();
  await pressButton('invitations.title');
  await captureState('invite', t('invitations.hint'));
  await pressButton('invitations.send');
  await captureState('invite-error', t('invitations.addressesRequired'));

  await page
    .getByLabel(t('invitations.addresses'))
    .fill(
      '赵敏 <zhao.min@harbour.example>\nqian.bo@harbour；he.tao@harbour.example\nzhao.min@harbour.example',
    );
  await captureState('invite-preview', t('invitations.statuses.invalid'));
  await disconnectNetwork(page);
  await captureState('invite-offline', t('offline.needsConnection'));
});

test('departments', async ({openStaffList, t}) => {
  const {pressButton, pressRow, captureState} = await openStaffList();
  await pressButton('departments.title');
  await captureState('departments', t('departments.memberCount', {count: 1}));
  await pressButton('departments.create');
  await captureState('department-create', t('departments.name'));
  await pressButton('common.close');
  await pressRow('Design');
  await captureState('department-menu', t('departments.rename'));
  await pressButton('departments.delete');
  await captureState(
    'department-delete',
    t('departments.deleteQuestion', {name: 'Design'}),
  );
});

test('no departments, and long content', async ({server, openStaffList, t}) => {
  const admin = await server.createCompany();
  const {pressButton, pressRow, captureState} = await openStaffList(admin);
  await pressButton('departments.title');
  await captureState('departments-empty', t('departments.empty.title'));

  const department = await admin.callApi('POST', '/departments', {
    name: LONG_DEPARTMENT_NAME,
  });
  await server.createColleague(admin, {
    name: LONG_NAME,
    role: 'manager',
    departmentId: department.id,
  });
  await pressButton('common.back');
  await captureState('list-long', LONG_NAME);
  await pressRow(LONG_NAME);
  await captureState('detail-long', t('staff.openWork.none'));
});
