import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {splitTimestamp} from '../formatting';

// `DayRecords` explains `missingCheckIn`, which the employee sees too.
const ADMIN_FLAGS = ['delayedUpload', 'mockedLocation'];

/**
 * Explains each flag of `record` to an admin.
 * @param {{record: import('@api/generated/schema').AttendanceRecordResponse}} props
 */
const RecordFlags = ({record}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();

  const formatTimestamp = timestamp => {
    const {date, time} = splitTimestamp(timestamp);
    return date === record.date ? time : `${formatDate(date)} ${time}`;
  };

  const flags = record.flags.filter(flag => ADMIN_FLAGS.includes(flag));
  return flags.map(flag => (
    <Notice
      key={flag}
      variant="amber"
      title={t(`attendance.flags.${flag}.title`)}
      message={t(`attendance.flags.${flag}.message`, {
        capturedTime: formatTimestamp(record.at),
        receivedTime: formatTimestamp(record.receivedAt),
      })}
    />
  ));
};
export default RecordFlags;
