import {ROUTES} from '@navigation/routeNames';
import ChangePasswordScreen from './ChangePasswordScreen';
import ProfileScreen from './ProfileScreen';

export const meScreens = [
  {name: ROUTES.profile, component: ProfileScreen},
  {name: ROUTES.changePassword, component: ChangePasswordScreen},
];
