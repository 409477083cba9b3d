import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {ROUTES} from '@navigation/routeNames';

const MyAttendanceMenuRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={CalendarDays} variant="green" />}
      title={t('attendance.history.title')}
      onPress={() => navigation.navigate(ROUTES.attendanceHistory)}
    />
  );
};
export default MyAttendanceMenuRow;
