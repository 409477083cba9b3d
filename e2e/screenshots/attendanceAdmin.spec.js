import {createAttendanceTeam, setLocalTime} from '../attendance/helpers';
import {configureDevice} from '../support/devices';
import {getButton, getText} from '../support/locators';
import {disconnectNetwork, stallApiPath} from '../support/network';
import {test} from './fixtures';

const RECORDS_PATH = '/admin/attendance-records';

test('first rule', async ({server, openApp, captureScreen, t}) => {
  const admin = await server.createCompany();
  const employee = await server.createColleague(admin, {name: 'He Tao'});
  const openWithoutRule = async (name, options) => {
    const page = await openApp(options);
    await getText(page, t('attendance.noRule.title')).waitFor();
    await captureScreen(page, `attendance/${name}`);
    return page;
  };
  await openWithoutRule('card-no-rule', {account: employee});
  await openWithoutRule('card-no-rule-admin', {account: admin});
  const page = await openWithoutRule('records-no-rule', {
    account: admin,
    path: RECORDS_PATH,
  });

  await getButton(page, t('attendance.noRule.action')).click();
  await captureScreen(page, 'attendance/rule-new');
  await getButton(page, `${t('attendance.rule.workStart')}: 09:00`).click();
  await captureScreen(page, 'attendance/rule-time');
  await getButton(page, t('common.done')).click();
  await configureDevice(page, {location: 'denied'});
  await getButton(page, t('attendance.rule.useCurrentLocation')).click();
  await getButton(page, t('common.save')).click();
  await getText(page, t('attendance.rule.radiusHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'attendance/rule-errors');
  await configureDevice(page, {location: 'office'});
  await getButton(page, t('attendance.rule.useCurrentLocation')).click();
  await captureScreen(page, 'attendance/rule-located');
});

test('work calendar', async ({server, clock, openApp, captureScreen, t}) => {
  const {admin} = await createAttendanceTeam(server, clock);
  for (const day of ['17', '18', '19', '21']) {
    await admin.callApi('PUT', `/attendance/calendar/2027-03-${day}`, {
      isWorkday: day === '21',
    });
  }
  const page = await openApp({account: admin, path: '/admin/attendance-rule'});
  await getButton(page, t('attendance.workCalendar.title')).click();
  await captureScreen(page, 'attendance/rule-work-calendar');

  setLocalTime(clock, '10:00', '2027-03-17');
  const recordsPage = await openApp({account: admin, path: RECORDS_PATH});
  await getText(
    recordsPage,
    t('attendance.reports.noExceptions.title'),
  ).waitFor();
  await captureScreen(recordsPage, 'attendance/records-rest-day');
  await recordsPage
    .getByRole('tab', {name: t('attendance.reports.tabs.month')})
    .click();
  await getButton(recordsPage, t('attendance.previous.month')).click();
  await captureScreen(recordsPage, 'attendance/records-month-empty');
});

test('records', async ({server, openApp, captureScreen, t}) => {
  const account = await server.signIn('lin.mei@harbour.example');
  const page = await openApp({account, path: RECORDS_PATH});
  await getText(
    page,
    new RegExp(t('attendance.reports.outOf', {total: '\\d+'})),
  ).waitFor();
  await captureScreen(page, 'attendance/records-day');
  await getButton(page, t('attendance.reports.everyone')).click();
  await getButton(page, /Sun Yi/).click();
  await captureScreen(page, 'attendance/records-person');
  await getButton(page, t('common.close')).click();
  await page
    .getByRole('tab', {name: t('attendance.reports.tabs.month')})
    .click();
  await getButton(page, t('attendance.previous.month')).click();
  await captureScreen(page, 'attendance/records-month');
  await getButton(page, t('attendance.reports.export')).click();
  await captureScreen(page, 'attendance/records-export');
  await getButton(page, t('common.close')).click();

  await disconnectNetwork(page);
  await getButton(page, t('attendance.previous.month')).click();
  await captureScreen(page, 'attendance/records-offline');

  const loadingPage = await openApp({
    account,
    path: RECORDS_PATH,
    beforeLoad: newPage => stallApiPath(newPage, '/attendance/reports/day'),
  });
  await getButton(loadingPage, t('attendance.reports.everyone')).waitFor();
  await captureScreen(loadingPage, 'attendance/records-loading');
});
