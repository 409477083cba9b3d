import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {notificationsApi} from '@api/notificationsApi';
import QueryList from '@components/lists/QueryList';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {getDestination} from './getDestination';
import NotificationRow from './NotificationRow';
import {useOpenNotification} from './useOpenNotification';

const EMPTY_ICONS = {all: Bell, unread: CheckCheck};

/** @param {{segment: 'all' | 'unread'}} props */
const NotificationList = ({segment}) => {
  const {t} = useTranslation();
  const openNotification = useOpenNotification();
  const query = usePagedQuery(notificationsApi.endpoints.listNotifications, {
    unreadOnly: segment === 'unread',
  });

  return (
    <QueryList
      isSingleCard
      query={query}
      emptyState={{
        icon: EMPTY_ICONS[segment],
        title: t(`notifications.empty.${segment}.title`),
        message: t(`notifications.empty.${segment}.message`),
      }}
      renderItem={({item}) => (
        <NotificationRow
          notification={item}
          onPress={() => openNotification(item.id, getDestination(item))}
        />
      )}
    />
  );
};
export default NotificationList;
