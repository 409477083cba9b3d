import {readFile} from 'node:fs/promises';
import {configureDevice, pickTime, receiveFile} from '../support/devices';
import {expect, test} from '../support/fixtures';
import {getButton, getHeading, getText} from '../support/locators';
import {createAttendanceTeam, RULE, takeFirstPhoto} from './helpers';

test('a new company’s card leads its admin to set the rule', async ({
  server,
  openApp,
}) => {
  const admin = await server.createCompany();
  const page = await openApp({account: admin});
  await configureDevice(page, {location: 'office'});

  await getButton(page, 'Set up attendance').click();
  await getButton(page, 'Work starts: 09:00').click();
  await pickTime(page, '08:30');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Work starts: 08:30')).toBeVisible();
  await getButton(page, 'Use my current location').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Check-in · 08:30')).toBeVisible();
  expect(await admin.callApi('GET', '/attendance/rule')).toMatchObject({
    ...RULE,
    workStart: '08:30',
  });
});

test('a day that an admin taps as a holiday is a rest day on the card', async ({
  server,
  clock,
  openApp,
}) => {
  const {admin, employee} = await createAttendanceTeam(server, clock);
  const adminPage = await openApp({
    account: admin,
    path: '/admin/attendance-rule',
  });
  await getButton(adminPage, 'Holidays and make-up days').click();

  await getButton(adminPage, 'Monday, 8 March, Workday').click();

  await expect(adminPage.getByLabel('Workdays 22')).toBeVisible();
  const employeePage = await openApp({account: employee});
  await expect(getText(employeePage, /^Rest day/)).toBeVisible();
});

test('an admin follows an outside check-in from the day to the person’s calendar', async ({
  server,
  clock,
  openApp,
  t,
}) => {
  const {admin, employee} = await createAttendanceTeam(server, clock);
  const employeePage = await openApp({account: employee});
  await configureDevice(employeePage, {location: 'far'});
  await takeFirstPhoto(employeePage, t);
  await employeePage.getByRole('textbox', {name: 'Remark'}).fill('Site visit');
  await getButton(employeePage, 'Check in').click();
  await expect(getText(employeePage, 'Outside')).toBeVisible();
  const page = await openApp({
    account: admin,
    path: '/admin/attendance-records',
  });

  await getButton(page, /He Tao.*2\.0\skm.*Outside.*Site visit/).click();
  await expect(getButton(page, 'Check-in photo')).toBeVisible();
  await getButton(page, 'Open calendar').click();

  await expect(getHeading(page, 'He Tao')).toBeVisible();
  await expect(getButton(page, 'Monday, 8 March, Outside')).toBeVisible();
});

test('the department filter applies to the day and to the month', async ({
  server,
  clock,
  openApp,
}) => {
  const {admin} = await createAttendanceTeam(server, clock);
  const department = await admin.callApi('POST', '/departments', {
    name: 'Sales',
  });
  await server.createColleague(admin, {
    name: 'Sun Yi',
    departmentId: department.id,
  });
  const page = await openApp({
    account: admin,
    path: '/admin/attendance-records',
  });
  await expect(getButton(page, 'Exceptions 3')).toBeVisible();

  await getButton(page, 'Department').click();
  await page.getByRole('radio', {name: 'Sales'}).click();

  await expect(getButton(page, 'Exceptions 1')).toBeVisible();
  await page.getByRole('tab', {name: 'Month'}).click();
  await expect(getText(page, /workdays$/)).toHaveText([
    'Sales · 0 of 18 workdays',
  ]);
});

test('the month is shared as an XLSX file', async ({
  server,
  clock,
  openApp,
}) => {
  const {admin} = await createAttendanceTeam(server, clock);
  const page = await openApp({
    account: admin,
    path: '/admin/attendance-records',
  });
  await getButton(page, 'Export to Excel').click();

  const file = await receiveFile(getButton(page, /^March 2027/));

  expect(file.name).toBe('Attendance 2027-03.xlsx');
  expect(await readFile(file.path, 'latin1')).toContain(
    'xl/worksheets/sheet2.xml',
  );
});
