import {
  createAttendanceTeam,
  MONDAY,
  RULE,
  setLocalTime,
  takeFirstPhoto,
} from '../attendance/helpers';
import {configureDevice} from '../support/devices';
import {getButton, getText} from '../support/locators';
import {
  disconnectNetwork,
  failApiPath,
  reconnectNetwork,
  stallApiPath,
} from '../support/network';
import {test} from './fixtures';

const LONG_NAME = 'Alexandria Catherine Montgomery-Featherstonehaugh 欧阳明月';
const LONG_REMARK =
  'Meeting the contractor at the Pudong site to check the cabling. 之后前往客户办公室确认验收时间。'.repeat(
    2,
  );

test('check-in', async ({server, clock, openApp, captureScreen, t}) => {
  const {admin, employee} = await createAttendanceTeam(
    server,
    clock,
    LONG_NAME,
  );
  setLocalTime(clock, '10:10');
  const page = await openApp({account: employee});
  const captureAfterPress = async (labelKey, name) => {
    await getButton(page, t(labelKey)).click();
    await captureScreen(page, `attendance/${name}`);
  };
  await getButton(page, t('attendance.actions.in')).waitFor();
  await captureScreen(page, 'attendance/card-check-in');
  await captureAfterPress('attendance.actions.in', 'check-in-notice');
  await captureAfterPress('attendance.notice.continue', 'check-in-camera');
  await captureAfterPress('attendance.checkIn.takePhoto', 'check-in-inside');
  await configureDevice(page, {location: 'lowAccuracy'});
  await captureAfterPress(
    'attendance.position.refresh',
    'check-in-low-accuracy',
  );
  await configureDevice(page, {location: 'timeout'});
  await captureAfterPress(
    'attendance.position.refresh',
    'check-in-no-position',
  );
  await configureDevice(page, {location: 'far'});
  await captureAfterPress('common.retry', 'check-in-outside');
  await captureAfterPress('attendance.actions.in', 'check-in-remark-missing');
  await page.getByRole('textbox').fill(LONG_REMARK);
  await getButton(page, t('attendance.actions.in')).click();

  await configureDevice(page, {location: 'mocked'});
  await getButton(page, t('attendance.actions.out')).click();
  await getButton(page, t('attendance.checkIn.takePhoto')).click();
  await captureAfterPress('attendance.actions.out', 'check-out-early');
  await getButton(page, t('attendance.checkIn.early.action')).click();
  await getText(page, t('attendance.statuses.early')).waitFor();
  await captureScreen(page, 'attendance/card-complete');
  await captureAfterPress('attendance.history.title', 'history-long');
  await captureAfterPress('attendance.record.photo.in', 'history-photo');

  const adminPage = await openApp({
    account: admin,
    path: '/admin/attendance-records',
  });
  await getText(adminPage, LONG_NAME).waitFor();
  await captureScreen(adminPage, 'attendance/records-day-long');
  await getText(adminPage, LONG_NAME).click();
  await captureScreen(adminPage, 'attendance/records-person-long');
});

test('blocked check-in', async ({server, clock, openApp, captureScreen, t}) => {
  const {employee} = await createAttendanceTeam(server, clock);
  const page = await openApp({account: employee});
  await takeFirstPhoto(page, t);
  const devices = {
    'camera-denied': {camera: 'denied'},
    'no-camera': {camera: 'unavailable'},
    'location-denied': {camera: 'available', location: 'denied'},
    'location-off': {location: 'servicesOff'},
  };
  for (const [name, settings] of Object.entries(devices)) {
    await getButton(page, t('common.close')).click();
    await configureDevice(page, settings);
    await getButton(page, t('attendance.actions.in')).click();
    await captureScreen(page, `attendance/blocked-${name}`);
  }
});

test('pending check-in', async ({server, clock, openApp, captureScreen, t}) => {
  const {admin, employee} = await createAttendanceTeam(server, clock);
  setLocalTime(clock, '08:52');
  const page = await openApp({account: employee});
  await takeFirstPhoto(page, t);
  await disconnectNetwork(page);
  await admin.callApi('PUT', '/attendance/rule', {...RULE, radiusM: 10});
  await getButton(page, t('attendance.actions.in')).click();
  await captureScreen(page, 'attendance/card-uploading');
  await getButton(page, t('attendance.history.title')).click();
  await captureScreen(page, 'attendance/history-uploading');

  await reconnectNetwork(page);
  await getButton(page, t('attachments.uploadFailed')).click();
  await captureScreen(page, 'attendance/history-add-remark');
  await getButton(page, t('common.close')).click();
  await captureScreen(page, 'attendance/history-upload-failed');
  await getButton(page, t('common.discard')).click();
  await captureScreen(page, 'attendance/history-discard');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.back')).click();
  await captureScreen(page, 'attendance/card-upload-failed');
});

test('days off', async ({server, clock, openApp, captureScreen, t}) => {
  const {admin, employee} = await createAttendanceTeam(server, clock);
  const template = await admin.callApi('POST', '/templates', {
    name: 'Leave',
    isLeave: true,
    fields: [{key: 'dates', label: 'Dates', type: 'dateRange', required: true}],
    steps: [{order: 1, approverId: admin.id}],
  });
  const request = await employee.callApi('POST', '/requests', {
    templateId: template.id,
    values: {dates: {start: MONDAY, end: MONDAY}},
  });
  await admin.callApi('POST', `/requests/${request.id}/actions`, {
    action: 'approve',
    step: 1,
  });
  for (const [status, date] of [
    ['leave', MONDAY],
    ['restDay', '2027-03-13'],
  ]) {
    setLocalTime(clock, '10:00', date);
    const page = await openApp({account: employee});
    await getText(page, t(`attendance.card.dayOff.${status}`)).waitFor();
    await captureScreen(page, `attendance/card-${status}`);
    await getButton(page, t('attendance.history.title')).click();
    await captureScreen(page, `attendance/history-${status}`);
  }
});

test('history', async ({server, openApp, captureScreen, t}) => {
  const account = await server.signIn('lin.mei@harbour.example');
  const page = await openApp({account, path: '/attendance'});
  const previousMonthButton = getButton(page, t('attendance.previous.month'));
  await previousMonthButton.click();
  await getButton(page, new RegExp(`, ${t('attendance.statuses.normal')}$`))
    .last()
    .click();
  await captureScreen(page, 'attendance/history');

  await failApiPath(page, '/attendance');
  await previousMonthButton.click();
  await captureScreen(page, 'attendance/history-error');
  await stallApiPath(page, '/attendance');
  await previousMonthButton.click();
  await captureScreen(page, 'attendance/history-loading');
});
