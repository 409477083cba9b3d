import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/buttons/IconButton';
import {ROUTES} from '@navigation/routeNames';

const NotificationBell = ({unreadCount = 0}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label={
        unreadCount > 0
          ? t('notifications.titleWithUnread', {unreadCount})
          : t('notifications.title')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate(ROUTES.notifications)}
    />
  );
};
export default NotificationBell;
