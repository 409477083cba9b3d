import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import SubmitButton from '@components/buttons/SubmitButton';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import DiscardGuard from '@components/sheets/DiscardGuard';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {useSheet} from '@hooks/useSheet';
import {formatDuration} from '../formatting';
import RemarkField from '../RemarkField';
import {countRemainingWorkMinutes} from '../rules/currentDay';
import {isOutsideArea} from '../rules/geofence';
import {useCurrentMinute} from '../useCurrentMinute';
import BlockedState, {isBlockingError} from './BlockedState';
import CheckInFrame from './CheckInFrame';
import CheckInPanel from './CheckInPanel';
import PhotoCapture from './PhotoCapture';
import PositionStatus from './PositionStatus';
import {useCheckInForm} from './useCheckInForm';
import {usePosition} from './usePosition';

/** @param {{kind: 'in' | 'out', attendance: import('@api/generated/schema').AttendanceCard}} props */
const CheckInForm = ({kind, attendance}) => {
  const {t} = useTranslation();
  const {rule} = attendance;
  const now = useCurrentMinute();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const [photo, setPhoto] = useState(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const {position, errorCode, refreshPosition, getFreshPosition} =
    usePosition();
  const isOutside = Boolean(position) && isOutsideArea(position, rule);
  const form = useCheckInForm({kind, rule, photo, isOutside, getFreshPosition});

  const earlyMinutes =
    kind === 'out' ? countRemainingWorkMinutes(attendance, now) : 0;
  const isRemarkMissing = isOutside && !form.values.remark.trim();
  const submitForm =
    earlyMinutes > 0 && !isRemarkMissing
      ? () => openSheet('early')
      : form.submitForm;

  if (hasCameraFailed && !photo) {
    return (
      <BlockedState
        errorCode={DEVICE_ERRORS.cameraUnavailable}
        onRetry={() => setHasCameraFailed(false)}
      />
    );
  }
  if (isBlockingError(errorCode)) {
    return <BlockedState errorCode={errorCode} />;
  }

  const panel = (
    <CheckInPanel kind={kind} rule={rule} now={now}>
      <PositionStatus
        position={position}
        hasFailed={Boolean(errorCode)}
        rule={rule}
        onRefresh={refreshPosition}
      />
      {photo && (
        <>
          <RemarkField form={form} isRequired={isOutside} />
          <SubmitButton
            form={{...form, submitForm}}
            submitLabel={t(`attendance.actions.${kind}`)}
            isSubmitDisabled={Boolean(errorCode)}
            needsConnection={false}
          />
        </>
      )}
    </CheckInPanel>
  );
  return (
    <CheckInFrame background="surface" footer={panel}>
      <PhotoCapture
        photo={photo}
        onChange={setPhoto}
        onUnavailable={() => setHasCameraFailed(true)}
      />
      <DiscardGuard form={form} />
      {sheetName === 'early' && (
        <ConfirmSheet
          icon={Clock}
          variant="amber"
          needsConnection={false}
          title={t('attendance.checkIn.early.title')}
          message={t('attendance.checkIn.early.message', {
            time: rule.workEnd,
            duration: formatDuration(earlyMinutes),
          })}
          confirmLabel={t('attendance.checkIn.early.action')}
          onSuccess={form.submitForm}
          onClose={closeSheet}
        />
      )}
    </CheckInFrame>
  );
};
export default CheckInForm;
