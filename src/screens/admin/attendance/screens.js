import {ROUTES} from '@navigation/routeNames';
import AttendanceRecordsScreen from './AttendanceRecordsScreen';
import AttendanceRuleScreen from './AttendanceRuleScreen';
import WorkCalendarScreen from './WorkCalendarScreen';

export const attendanceAdminScreens = [
  {name: ROUTES.attendanceRule, component: AttendanceRuleScreen},
  {name: ROUTES.workCalendar, component: WorkCalendarScreen},
  {name: ROUTES.attendanceRecords, component: AttendanceRecordsScreen},
];
