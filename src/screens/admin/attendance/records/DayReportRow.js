import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import Badge from '@components/primitives/Badge';
import {formatDistance, formatRecordTime} from '@screens/attendance/formatting';
import {
  buildMinutesBadge,
  buildStatusBadge,
} from '@screens/attendance/statusAppearance';
import {joinDetails} from '@utils/text';
import ReportRow from './ReportRow';

const buildDayBadge = ({status, records}) => {
  const record = records.find(candidate => candidate.status === status);
  return record && ['late', 'early'].includes(status)
    ? buildMinutesBadge(record)
    : buildStatusBadge(status);
};

/** @param {{row: import('@api/generated/schema').DayReportRow}} props */
const DayReportRow = ({row, onPress}) => {
  const {t} = useTranslation();
  const {records} = row;
  const outsideRecord = records.find(record => record.outside);
  const flags = [...new Set(records.flatMap(record => record.flags))];
  return (
    <ReportRow
      user={row}
      details={[
        records.map(formatRecordTime).join('–'),
        outsideRecord && formatDistance(outsideRecord.distanceM),
      ]}
      trailing={row.status && <Badge {...buildDayBadge(row)} />}
      note={joinDetails(records.map(record => record.remark))}
      badges={flags.map(flag => ({
        icon: Flag,
        label: t(`attendance.flags.${flag}.title`),
      }))}
      onPress={onPress}
    />
  );
};
export default DayReportRow;
