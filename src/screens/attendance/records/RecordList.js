import {useTranslation} from 'react-i18next';
import {usePhotoViewer} from '@components/attachments/usePhotoViewer';
import CardGroup from '@components/cards/CardGroup';
import {joinDetails} from '@utils/text';
import {formatRecordTime} from '../formatting';
import RecordRow from './RecordRow';

/**
 * One day's `records`, stored or pending, whose photos open in the viewer.
 * @param {{records: import('@api/generated/schema').AttendanceRecordResponse[]}} props
 */
const RecordList = ({records}) => {
  const {t} = useTranslation();
  const photos = records.map(record => ({
    key: record.photoKey,
    localUri: record.upload?.localUri,
    name: joinDetails([
      t(`attendance.kinds.${record.kind}`),
      formatRecordTime(record),
    ]),
  }));
  const {openPhoto, viewer} = usePhotoViewer(photos);
  return (
    <>
      <CardGroup>
        {records.map((record, index) => (
          <RecordRow
            key={record.id}
            record={record}
            onPressPhoto={() => openPhoto(photos[index])}
          />
        ))}
      </CardGroup>
      {viewer}
    </>
  );
};
export default RecordList;
