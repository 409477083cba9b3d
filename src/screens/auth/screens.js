import {ROUTES} from '@navigation/routeNames';
import {
  selectIsResettingPassword,
  selectUser,
} from '@redux/slices/sessionSlice';
import AwaitInvitationScreen from './AwaitInvitationScreen';
import CompleteProfileScreen from './CompleteProfileScreen';
import CreateCompanyScreen from './CreateCompanyScreen';
import ForgotPasswordScreen from './ForgotPasswordScreen';
import ResetPasswordScreen from './ResetPasswordScreen';
import SignInScreen from './SignInScreen';
import VerifyCodeScreen from './VerifyCodeScreen';

const SIGNED_OUT_SCREENS = [
  {name: ROUTES.signIn, component: SignInScreen},
  {name: ROUTES.forgotPassword, component: ForgotPasswordScreen},
  {name: ROUTES.verifyCode, component: VerifyCodeScreen},
];
const RESET_PASSWORD_SCREENS = [
  {name: ROUTES.resetPassword, component: ResetPasswordScreen},
];
const CREATE_COMPANY_SCREENS = [
  {name: ROUTES.createCompany, component: CreateCompanyScreen},
];
const AWAIT_INVITATION_SCREENS = [
  {name: ROUTES.awaitInvitation, component: AwaitInvitationScreen},
];
const COMPLETE_PROFILE_SCREENS = [
  {name: ROUTES.completeProfile, component: CompleteProfileScreen},
];

/** Returns the screens that come before the tabs, or null when there are none. */
export const selectEntryScreens = state => {
  const user = selectUser(state);
  if (!user) {
    return SIGNED_OUT_SCREENS;
  }
  if (selectIsResettingPassword(state)) {
    return RESET_PASSWORD_SCREENS;
  }
  if (!user.company) {
    return user.role === 'admin'
      ? CREATE_COMPANY_SCREENS
      : AWAIT_INVITATION_SCREENS;
  }
  return user.needsProfile ? COMPLETE_PROFILE_SCREENS : null;
};
