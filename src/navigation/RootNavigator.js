import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Fragment, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectUser} from '@redux/slices/sessionSlice';
import {attendanceAdminScreens} from '@screens/admin/attendance/screens';
import {staffScreens} from '@screens/admin/staff/screens';
import {templateScreens} from '@screens/admin/templates/screens';
import {approvalScreens} from '@screens/approvals/screens';
import {attendanceScreens} from '@screens/attendance/screens';
import {selectEntryScreens} from '@screens/auth/screens';
import {meScreens} from '@screens/me/screens';
import {getRecordId} from '@screens/notifications/getDestination';
import {notificationScreens} from '@screens/notifications/screens';
import {projectScreens} from '@screens/projects/screens';
import {taskScreens} from '@screens/tasks/screens';
import {workbenchScreens} from '@screens/workbench/screens';
import {useTheme} from '@theme';
import {useLinkingOptions} from './linking';
import {ROUTES} from './routeNames';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a rightward swipe anywhere goes back by default, which
  // conflicts with the swipe of a task row. The edge swipe remains.
  fullScreenGestureEnabled: false,
};

const COMPANY_SCREENS = [
  {name: ROUTES.tabs, component: TabNavigator},
  ...workbenchScreens,
  ...projectScreens,
  ...taskScreens,
  ...approvalScreens,
  ...attendanceScreens,
  ...notificationScreens,
  ...meScreens,
];

const ADMIN_SCREENS = [
  ...COMPANY_SCREENS,
  ...staffScreens,
  ...templateScreens,
  ...attendanceAdminScreens,
];

/** A route exists only while the session allows it. */
const selectScreens = state =>
  selectEntryScreens(state) ??
  (selectUser(state).role === 'admin' ? ADMIN_SCREENS : COMPANY_SCREENS);

const buildNavigationTheme = ({colorScheme, colors}) => {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };
};

/**
 * Remounts a screen whose route changes to another record. `getId` is no
 * alternative: it reorders the native stack, which then stops taking touches.
 */
const renderScreenLayout = ({route, children}) => (
  <Fragment key={getRecordId(route)}>{children}</Fragment>
);

const RootNavigator = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const screens = useSelector(selectScreens);
  const linking = useLinkingOptions(screens[0].name === ROUTES.tabs);
  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}>
        {screens.map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
export default RootNavigator;
