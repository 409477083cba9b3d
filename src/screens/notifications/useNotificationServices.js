import {useNavigation, useNavigationState} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useLiveUpdates} from '@api/liveUpdates/useLiveUpdates';
import {notificationsApi} from '@api/notificationsApi';
import {useAdapters} from '@hooks/useAdapters';
import {ROUTES} from '@navigation/routeNames';
import {joinDetails} from '@utils/text';
import {describeNotification} from './describeNotification';
import {getDestination, getRecordId} from './getDestination';
import {useOpenNotification} from './useOpenNotification';

/** @returns {import('@adapters/contract').Message} */
const buildAlertMessage = (t, notification) => {
  const {headline, summary} = describeNotification(t, notification);
  return {
    id: notification.id,
    title: headline,
    body: joinDetails([summary, notification.excerpt]),
    data: {destination: JSON.stringify(getDestination(notification))},
  };
};

/** Displays the notifications that arrive after the first response. */
const useAlerts = () => {
  const {t} = useTranslation();
  const {notifier} = useAdapters();
  const {data: latestPage} =
    notificationsApi.endpoints.listLatestNotifications.useQuery();
  const knownIds = useRef(null);

  useEffect(() => {
    if (!latestPage) {
      return;
    }
    knownIds.current ??= new Set(latestPage.items.map(({id}) => id));
    const newItems = latestPage.items.filter(
      ({id}) => !knownIds.current.has(id),
    );
    for (const notification of newItems.reverse()) {
      knownIds.current.add(notification.id);
      if (notification.shouldAlert && !notification.readAt) {
        notifier.displayMessage(buildAlertMessage(t, notification));
      }
    }
  }, [latestPage, notifier, t]);
};

/** Opening a record by any path marks the notifications about it as read. */
const useMarkOpenRecordRead = () => {
  const recordId = useNavigationState(({routes, index}) =>
    getRecordId(routes[index]),
  );
  const [markRead] =
    notificationsApi.endpoints.markRecordNotificationsRead.useMutation();

  useEffect(() => {
    if (recordId) {
      markRead(recordId);
    }
  }, [markRead, recordId]);
};

/** Starts live updates, and connects the `Notifier` to the user's notifications. */
export const useNotificationServices = () => {
  const {t} = useTranslation();
  const {notifier} = useAdapters();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  useLiveUpdates();
  useAlerts();
  useMarkOpenRecordRead();

  const registerNotifier = useEffectEvent(() =>
    notifier.register({channelName: t('notifications.channelName')}),
  );
  const handlePress = useEffectEvent(({id, data}) => {
    if (data?.destination) {
      openNotification(id, JSON.parse(data.destination));
    } else {
      navigation.navigate(ROUTES.notifications);
    }
  });

  useEffect(() => {
    registerNotifier();
    return notifier.onPress(message => handlePress(message));
  }, [notifier]);
};
