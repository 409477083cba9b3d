import {ROUTES} from '@navigation/routeNames';
import {selectUser} from '@redux/slices/sessionSlice';
import SignInScreen from './SignInScreen';

const SIGNED_OUT_SCREENS = [{name: ROUTES.signIn, component: SignInScreen}];

/** Returns the screens that come before the tabs, or null when there are none. */
export const selectEntryScreens = state =>
  selectUser(state) ? null : SIGNED_OUT_SCREENS;
