import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {notificationsApi} from '@api/notificationsApi';
import IconButton from '@components/buttons/IconButton';
import Header from '@components/layout/Header';
import TabbedScreen from '@components/layout/TabbedScreen';
import {useAdapters} from '@hooks/useAdapters';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useOnlineAction} from '@hooks/useOnlineAction';
import {ROUTES} from '@navigation/routeNames';
import NotificationList from './NotificationList';

const {getUnreadCount, markAllNotificationsRead} = notificationsApi.endpoints;

const NotificationsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {notifier} = useAdapters();
  const runAction = useOnlineAction();
  const [segment, setSegment] = useState('all');
  const unreadCount = useCachedQuery(getUnreadCount).data?.count;
  const [markAllRead] = markAllNotificationsRead.useMutation();

  const handleMarkAllRead = () =>
    runAction(async () => {
      await markAllRead().unwrap();
      await notifier.clearMessages();
    }, t('notifications.markedAllRead'));

  const actions = (
    <>
      <IconButton
        icon={CheckCheck}
        label={t('notifications.markAllRead')}
        isDisabled={!unreadCount}
        onPress={handleMarkAllRead}
      />
      <IconButton
        icon={Settings}
        label={t('notifications.settings.title')}
        onPress={() => navigation.navigate(ROUTES.notificationSettings)}
      />
    </>
  );

  return (
    <TabbedScreen
      header={
        <Header
          title={t('notifications.title')}
          actions={actions}
          hasBorder={false}
        />
      }
      tabs={[
        {key: 'all', label: t('common.all')},
        {
          key: 'unread',
          label: t('notifications.unread'),
          badgeCount: unreadCount,
        },
      ]}
      activeKey={segment}
      onChange={setSegment}
      renderTab={key => <NotificationList segment={key} />}
    />
  );
};
export default NotificationsScreen;
