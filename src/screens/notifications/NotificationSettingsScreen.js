import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {notificationsApi} from '@api/notificationsApi';
import CardGroup from '@components/cards/CardGroup';
import Notice from '@components/feedback/Notice';
import Field from '@components/inputs/Field';
import SwitchRow from '@components/inputs/SwitchRow';
import Header from '@components/layout/Header';
import QueryContent from '@components/layout/QueryContent';
import Screen from '@components/layout/Screen';
import Section from '@components/lists/Section';
import IconTile from '@components/primitives/IconTile';
import {useAdapters} from '@hooks/useAdapters';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useOnlineAction} from '@hooks/useOnlineAction';
import {CATEGORY_ICONS} from './notificationIcons';
import {useNotificationPermission} from './useNotificationPermission';

const {getNotificationSettings, updateNotificationSetting} =
  notificationsApi.endpoints;

const CHANNEL_FIELDS = {alert: 'isAlertEnabled', email: 'isEmailEnabled'};

/** @param {{settings: import('@api/generated/schema').CategorySetting[]}} props */
const ChannelSection = ({channel, settings}) => {
  const {t} = useTranslation();
  const {email} = useCurrentUser();
  const runAction = useOnlineAction();
  const [updateSetting] = updateNotificationSetting.useMutation();
  const field = CHANNEL_FIELDS[channel];
  const channelTitle = t(`notifications.channels.${channel}.title`);

  const renderSetting = ({category, [field]: isEnabled}) => {
    const title = t(`notifications.categories.${category}`);
    return (
      <SwitchRow
        key={category}
        leading={<IconTile {...CATEGORY_ICONS[category]} />}
        title={title}
        accessibleName={`${channelTitle}: ${title}`}
        value={isEnabled}
        onChange={value =>
          runAction(() => updateSetting({category, [field]: value}).unwrap())
        }
      />
    );
  };

  return (
    <Section title={channelTitle}>
      <Field hint={t(`notifications.channels.${channel}.description`, {email})}>
        <CardGroup>{settings.map(renderSetting)}</CardGroup>
      </Field>
    </Section>
  );
};

const NotificationSettingsScreen = () => {
  const {t} = useTranslation();
  const {permissions} = useAdapters();
  const isGranted = useNotificationPermission();
  const query = useCachedQuery(getNotificationSettings);

  return (
    <Screen header={<Header title={t('notifications.settings.title')} />}>
      <QueryContent query={query}>
        {({categories}) => (
          <>
            {isGranted === false && (
              <Notice
                variant="amber"
                icon={BellOff}
                message={t('notifications.settings.permissionDenied')}
                action={{
                  label: t('notifications.settings.openSystemSettings'),
                  onPress: () => permissions.openSettings(),
                }}
              />
            )}
            <ChannelSection channel="alert" settings={categories} />
            <ChannelSection channel="email" settings={categories} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
export default NotificationSettingsScreen;
