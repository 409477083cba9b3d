import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import Card from '@components/cards/Card';
import Notice from '@components/feedback/Notice';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {STATUS_APPEARANCE} from '../statusAppearance';
import RecordList from './RecordList';

const EmptyDay = ({status}) => {
  const {t} = useTranslation();
  const {icon = CalendarDays, variant = 'grey'} =
    STATUS_APPEARANCE[status] ?? {};
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon={icon} variant={variant} size={40} />}
        title={t(`attendance.statuses.${status ?? 'none'}`)}
        subtitle={t(`attendance.emptyDay.${status ?? 'none'}`)}
      />
    </Card>
  );
};

/**
 * The `records` of one day, and what its `status` adds to them.
 * @param {{records: import('@api/generated/schema').AttendanceRecordResponse[]}} props
 */
const DayRecords = ({status, records}) => {
  const {t} = useTranslation();
  if (records.length === 0) {
    return <EmptyDay status={status} />;
  }
  const missingKind = ['in', 'out'].find(
    kind => !records.some(record => record.kind === kind),
  );
  return (
    <>
      <RecordList records={records} />
      {status === 'missingRecord' && missingKind && (
        <Notice
          variant="red"
          message={t(`attendance.missingRecord.${missingKind}`)}
        />
      )}
      {['restDay', 'leave'].includes(status) && (
        <Notice
          title={t(`attendance.statuses.${status}`)}
          message={t('attendance.notCounted')}
        />
      )}
    </>
  );
};
export default DayRecords;
