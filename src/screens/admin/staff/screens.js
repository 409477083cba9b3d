import {ROUTES} from '@navigation/routeNames';
import DepartmentsScreen from './DepartmentsScreen';
import InviteStaffScreen from './InviteStaffScreen';
import StaffDetailScreen from './StaffDetailScreen';
import StaffScreen from './StaffScreen';
import TransferWorkScreen from './TransferWorkScreen';

export const staffScreens = [
  {name: ROUTES.staff, component: StaffScreen},
  {name: ROUTES.staffDetail, component: StaffDetailScreen},
  {name: ROUTES.inviteStaff, component: InviteStaffScreen},
  {name: ROUTES.transferWork, component: TransferWorkScreen},
  {name: ROUTES.departments, component: DepartmentsScreen},
];
