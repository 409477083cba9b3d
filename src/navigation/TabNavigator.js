import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import ApprovalsScreen from '@screens/approvals/ApprovalsScreen';
import MeScreen from '@screens/me/MeScreen';
import {useNotificationServices} from '@screens/notifications/useNotificationServices';
import TasksScreen from '@screens/tasks/TasksScreen';
import WorkbenchScreen from '@screens/workbench/WorkbenchScreen';
import {ROUTES} from './routeNames';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => {
  useNotificationServices();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name={ROUTES.workbench} component={WorkbenchScreen} />
      <Tab.Screen name={ROUTES.approvals} component={ApprovalsScreen} />
      <Tab.Screen name={ROUTES.tasks} component={TasksScreen} />
      <Tab.Screen name={ROUTES.me} component={MeScreen} />
    </Tab.Navigator>
  );
};
export default TabNavigator;
