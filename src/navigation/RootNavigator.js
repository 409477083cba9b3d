import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectUser} from '@redux/slices/sessionSlice';
import {attendanceAdminScreens} from '@screens/admin/attendance/screens';
import {staffScreens} from '@screens/admin/staff/screens';
import {templateScreens} from '@screens/admin/templates/screens';
import {approvalScreens} from '@screens/approvals/screens';
import {attendanceScreens} from '@screens/attendance/screens';
import {selectEntryScreens} from '@screens/auth/screens';
import {meScreens} from '@screens/me/screens';
import {notificationScreens} from '@screens/notifications/screens';
import {projectScreens} from '@screens/projects/screens';
import {taskScreens} from '@screens/tasks/screens';
import {workbenchScreens} from '@screens/workbench/screens';
import {useTheme} from '@theme';
import {linking} from './linking';
import {ROUTES} from './routeNames';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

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

const RootNavigator = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const screens = useSelector(selectScreens);
  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {screens.map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
export default RootNavigator;
