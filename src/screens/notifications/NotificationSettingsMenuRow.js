import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {notificationsApi} from '@api/notificationsApi';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {ROUTES} from '@navigation/routeNames';
import {useNotificationPermission} from './useNotificationPermission';

const NotificationSettingsMenuRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isGranted = useNotificationPermission();
  const {data: settings} = useCachedQuery(
    notificationsApi.endpoints.getNotificationSettings,
  );
  const hasAlerts =
    isGranted !== false &&
    settings?.categories.some(setting => setting.isAlertEnabled);

  return (
    <ListRow
      leading={<IconTile icon={Bell} variant="amber" />}
      title={t('notifications.title')}
      value={
        settings &&
        t(
          hasAlerts
            ? 'notifications.settings.on'
            : 'notifications.settings.off',
        )
      }
      onPress={() => navigation.navigate(ROUTES.notificationSettings)}
    />
  );
};
export default NotificationSettingsMenuRow;
