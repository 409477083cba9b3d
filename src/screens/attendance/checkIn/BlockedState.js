import CameraOff from 'lucide-react-native/icons/camera-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import EmptyState from '@components/feedback/EmptyState';
import ScrollContent from '@components/layout/ScrollContent';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {useAdapters} from '@hooks/useAdapters';
import CheckInFrame from './CheckInFrame';

const ILLUSTRATIONS = {
  [DEVICE_ERRORS.cameraDenied]: {icon: CameraOff, variant: 'amber'},
  [DEVICE_ERRORS.cameraUnavailable]: {icon: CameraOff, variant: 'red'},
  [DEVICE_ERRORS.locationDenied]: {icon: MapPinOff, variant: 'amber'},
  [DEVICE_ERRORS.locationServicesOff]: {icon: LocateOff, variant: 'amber'},
};

export const isBlockingError = errorCode => errorCode in ILLUSTRATIONS;

/** Explains a device error that prevents a check-in, and offers its remedy. */
const BlockedState = ({errorCode, onRetry}) => {
  const {t} = useTranslation();
  const {location, permissions} = useAdapters();
  const {openSettings} =
    errorCode === DEVICE_ERRORS.locationServicesOff ? location : permissions;
  const action =
    errorCode === DEVICE_ERRORS.cameraUnavailable
      ? onRetry && {label: t('common.retry'), onPress: onRetry}
      : {label: t('attendance.openSettings'), onPress: openSettings};
  return (
    <CheckInFrame action={action}>
      <ScrollContent>
        <EmptyState
          {...ILLUSTRATIONS[errorCode]}
          title={t(`attendance.blocked.${errorCode}.title`)}
          message={t(`attendance.blocked.${errorCode}.message`)}
        />
      </ScrollContent>
    </CheckInFrame>
  );
};
export default BlockedState;
