import {useNavigation} from '@react-navigation/native';
import {notificationsApi} from '@api/notificationsApi';
import {ROUTES} from '@navigation/routeNames';

/** Returns a function that marks a notification as read and opens `destination`. */
export const useOpenNotification = () => {
  const navigation = useNavigation();
  const [markRead] =
    notificationsApi.endpoints.markNotificationRead.useMutation();

  return (notificationId, {name, params}) => {
    markRead(notificationId);
    if (name === ROUTES.tabs) {
      navigation.popTo(name, params);
    } else {
      // `navigate` would reuse an open screen of another record, with its state.
      navigation.push(name, params);
    }
  };
};
