import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import Icon from '@components/primitives/Icon';
import {buildStatusBadge} from '@screens/attendance/statusAppearance';
import ReportRow from './ReportRow';

const TOTAL_NAMES_BY_STATUS = {
  absent: 'absentDayCount',
  missingRecord: 'missingRecordDayCount',
  late: 'lateCount',
  early: 'earlyCount',
  outside: 'outsideDayCount',
  leave: 'leaveDayCount',
};

const listTotalBadges = totals =>
  Object.entries(TOTAL_NAMES_BY_STATUS)
    .filter(([, totalName]) => totals[totalName] > 0)
    .map(([status, totalName]) => {
      const {label, variant} = buildStatusBadge(status);
      return {label: `${label} ${totals[totalName]}`, variant};
    });

/** @param {{row: import('@api/generated/schema').MonthReportRow}} props */
const MonthReportRow = ({row, onPress}) => {
  const {t} = useTranslation();
  return (
    <ReportRow
      user={row}
      details={[t('attendance.reports.attendedDays', row.totals)]}
      trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
      badges={listTotalBadges(row.totals)}
      onPress={onPress}
    />
  );
};
export default MonthReportRow;
