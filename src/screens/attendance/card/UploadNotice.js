import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ROUTES} from '@navigation/routeNames';
import {retryPendingUpload} from '@offline/uploads';
import CardNotice from './CardNotice';

/**
 * Covers every unsent record, including those of earlier days.
 * @param {{records: import('@api/generated/schema').AttendanceRecordResponse[]}} props
 */
const UploadNotice = ({records}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const failedRecords = records.filter(
    ({upload}) => upload?.status === 'failed',
  );

  // A record that the server rejected needs a correction in the history.
  const retryUploads = () => {
    for (const {upload, date} of failedRecords) {
      if (upload.error.status === 422) {
        navigation.navigate(ROUTES.attendanceHistory, {date});
      } else {
        dispatch(retryPendingUpload(upload.id));
      }
    }
  };

  if (failedRecords.length > 0) {
    return (
      <CardNotice
        isError
        icon={RotateCw}
        label={t('attachments.uploadFailed')}
        onPress={retryUploads}
      />
    );
  }
  return (
    records.some(record => record.upload) && (
      <CardNotice icon={CloudUpload} label={t('attachments.uploading')} />
    )
  );
};
export default UploadNotice;
