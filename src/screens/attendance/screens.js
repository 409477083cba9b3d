import {ROUTES} from '@navigation/routeNames';
import AttendanceHistoryScreen from './AttendanceHistoryScreen';
import CheckInScreen from './CheckInScreen';

export const attendanceScreens = [
  {
    name: ROUTES.checkIn,
    component: CheckInScreen,
    options: {animation: 'slide_from_bottom'},
  },
  {name: ROUTES.attendanceHistory, component: AttendanceHistoryScreen},
];
