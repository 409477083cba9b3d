import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FailedUploadsBanner from '@components/attachments/FailedUploadsBanner';
import FailedWritesSheet from '@components/sheets/FailedWritesSheet';
import {useIsOffline} from '@hooks/useIsOffline';
import {useSheet} from '@hooks/useSheet';
import {selectFailedWrites, selectUnsentCount} from '@offline/unsentChanges';
import Notice from './Notice';

/** The Offline banner, and the banner for writes that the server rejected. */
const SyncBanners = () => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const failedCount = useSelector(state => selectFailedWrites(state).length);
  const pendingCount = useSelector(selectUnsentCount) - failedCount;
  const {sheetName, openSheet, closeSheet} = useSheet();
  return (
    <>
      {isOffline && (
        <Notice
          isBanner
          variant="amber"
          icon={WifiOff}
          title={t('offline.title')}
          message={
            pendingCount > 0
              ? t('offline.pendingChanges', {count: pendingCount})
              : t('offline.updatesPaused')
          }
        />
      )}
      {failedCount > 0 && (
        <Notice
          isBanner
          variant="red"
          icon={CloudAlert}
          message={t('offline.failedChanges', {count: failedCount})}
          action={{
            label: t('offline.review'),
            onPress: () => openSheet('failedWrites'),
          }}
        />
      )}
      <FailedUploadsBanner />
      {sheetName === 'failedWrites' && (
        <FailedWritesSheet onClose={closeSheet} />
      )}
    </>
  );
};
export default SyncBanners;
