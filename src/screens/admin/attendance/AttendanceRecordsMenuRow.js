import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {ROUTES} from '@navigation/routeNames';

const AttendanceRecordsMenuRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={ChartColumn} variant="green" />}
      title={t('attendance.reports.title')}
      onPress={() => navigation.navigate(ROUTES.attendanceRecords)}
    />
  );
};
export default AttendanceRecordsMenuRow;
