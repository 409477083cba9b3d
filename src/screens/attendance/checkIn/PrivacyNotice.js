import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CardGroup from '@components/cards/CardGroup';
import EmptyState from '@components/feedback/EmptyState';
import ScrollContent from '@components/layout/ScrollContent';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import CheckInFrame from './CheckInFrame';

const TOPICS = [
  {name: 'photo', icon: Camera, variant: 'blue'},
  {name: 'location', icon: MapPin, variant: 'violet'},
  {name: 'audience', icon: Eye, variant: 'green'},
];

const PrivacyNotice = ({onContinue}) => {
  const {t} = useTranslation();
  return (
    <CheckInFrame
      action={{label: t('attendance.notice.continue'), onPress: onContinue}}>
      <ScrollContent>
        <View>
          <EmptyState
            isCompact
            icon={ShieldCheck}
            title={t('attendance.notice.title')}
          />
        </View>
        <CardGroup>
          {TOPICS.map(({name, icon, variant}) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} variant={variant} size={40} />}
              title={t(`attendance.notice.${name}.title`)}
              subtitle={t(`attendance.notice.${name}.message`)}
            />
          ))}
        </CardGroup>
      </ScrollContent>
    </CheckInFrame>
  );
};
export default PrivacyNotice;
