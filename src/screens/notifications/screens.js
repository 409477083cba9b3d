import {ROUTES} from '@navigation/routeNames';
import NotificationSettingsScreen from './NotificationSettingsScreen';
import NotificationsScreen from './NotificationsScreen';

export const notificationScreens = [
  {name: ROUTES.notifications, component: NotificationsScreen},
  {name: ROUTES.notificationSettings, component: NotificationSettingsScreen},
];
