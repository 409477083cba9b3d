import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import Sheet from '@components/sheets/Sheet';
import {useSheet} from '@hooks/useSheet';
import {usePendingUploads} from '@offline/uploads';
import PendingUploadRow from './PendingUploadRow';

/** Reports failed task attachments, which the user may have navigated away from. */
const FailedUploadsBanner = () => {
  const {t} = useTranslation();
  const uploads = usePendingUploads('task');
  const {sheetName, openSheet, closeSheet} = useSheet();
  const sheetRef = useRef(null);
  const failedCount = uploads.filter(({status}) => status === 'failed').length;

  useEffect(() => {
    if (uploads.length === 0) {
      sheetRef.current?.closeSheet();
    }
  }, [uploads]);

  return (
    <>
      {failedCount > 0 && (
        <Notice
          isBanner
          variant="red"
          icon={CloudAlert}
          message={t('attachments.failedCount', {count: failedCount})}
          action={{
            label: t('offline.review'),
            onPress: () => openSheet('uploads'),
          }}
        />
      )}
      {sheetName === 'uploads' && (
        <Sheet
          ref={sheetRef}
          title={t('attachments.pendingTitle')}
          layout="rows"
          onClose={closeSheet}>
          {uploads.map(upload => (
            <PendingUploadRow key={upload.id} upload={upload} />
          ))}
        </Sheet>
      )}
    </>
  );
};
export default FailedUploadsBanner;
