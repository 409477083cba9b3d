import {FAKE_POSITIONS} from '../../dev/preview/adapters/fakePositions';
import {getButton} from '../support/locators';

export const MONDAY = '2027-03-08';

export const RULE = {
  workStart: '09:00',
  workEnd: '18:00',
  lat: FAKE_POSITIONS.office.lat,
  lng: FAKE_POSITIONS.office.lng,
  radiusM: 300,
};

export const setLocalTime = (clock, time, date = MONDAY) =>
  clock.setTime(`${date}T${time}+08:00`);

/** Creates a company with `RULE` early on Monday, and returns its two accounts. */
export const createAttendanceTeam = async (
  server,
  clock,
  employeeName = 'He Tao',
) => {
  setLocalTime(clock, '07:00');
  const admin = await server.createCompany();
  await admin.callApi('PUT', '/attendance/rule', RULE);
  const employee = await server.createColleague(admin, {name: employeeName});
  return {admin, employee};
};

export const listRecords = async account =>
  (await account.callApi('GET', '/attendance')).items;

/** Opens the camera from the Workbench on its first use, and takes the photo. */
export const takeFirstPhoto = async (
  page,
  t,
  actionKey = 'attendance.actions.in',
) => {
  await getButton(page, t(actionKey)).click();
  await getButton(page, t('attendance.notice.continue')).click();
  await getButton(page, t('attendance.checkIn.takePhoto')).click();
};
