import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {ROUTES} from '@navigation/routeNames';
import {useAttendanceCardQuery} from '@screens/attendance/useAttendanceCardQuery';

const AttendanceRuleMenuRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const card = useAttendanceCardQuery().data;
  const workHours = card?.rule
    ? `${card.rule.workStart}–${card.rule.workEnd}`
    : t('attendance.rule.notSet');
  return (
    <ListRow
      leading={<IconTile icon={MapPin} variant="red" />}
      title={t('attendance.rule.title')}
      value={card && workHours}
      onPress={() => navigation.navigate(ROUTES.attendanceRule)}
    />
  );
};
export default AttendanceRuleMenuRow;
