import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createEmitter} from '@utils/createEmitter';
import {displayName} from '../../app.json';

const CHANNEL_ID = 'work';

const isAuthorized = ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/**
 * Call at module scope: Android delivers background events without mounting
 * any component.
 *
 * @returns {import('./contract').Notifier}
 */
export const createNotifier = () => {
  const messages = createEmitter();
  const presses = createEmitter();
  // A cold start reports one press twice: as an event and as the initial notification.
  const pressedIds = new Set();
  let pendingPress = null;

  const flushPendingPress = () => {
    if (pendingPress && presses.hasListeners()) {
      const message = pendingPress;
      pendingPress = null;
      presses.emit(message);
    }
  };

  const handlePress = ({id, title, body, data}) => {
    if (!pressedIds.has(id)) {
      pressedIds.add(id);
      pendingPress = {id, title, body, data};
      flushPendingPress();
    }
  };

  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };

  const handleInitialNotification = async () => {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) {
      handlePress(initialNotification.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    register: async ({channelName = displayName} = {}) => {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      return isAuthorized(await notifee.requestPermission());
    },

    checkPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),

    displayMessage: async message => {
      messages.emit(message);
      await notifee.displayNotification({
        ...message,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      });
    },

    onMessage: messages.subscribe,

    onPress: listener => {
      const unsubscribe = presses.subscribe(listener);
      flushPendingPress();
      // iOS reports the launching press as an ordinary event.
      if (Platform.OS === 'android') {
        handleInitialNotification();
      }
      return unsubscribe;
    },

    clearMessages: async () => {
      pendingPress = null;
      await notifee.cancelAllNotifications();
    },
  };
};
