import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {useAdapters} from '@hooks/useAdapters';
import {formatDistance} from '@screens/attendance/formatting';
import {hasLowAccuracy} from '@screens/attendance/rules/geofence';
import {readCurrentPosition} from '@screens/attendance/rules/positions';

/** Passes the phone's position to `onLocate`, and reports its accuracy. */
const CurrentLocationButton = ({onLocate}) => {
  const {t} = useTranslation();
  const {location, permissions} = useAdapters();
  const [isLocating, setIsLocating] = useState(false);
  const [notice, setNotice] = useState(null);

  const buildSuccessNotice = position => {
    const accuracy = formatDistance(position.accuracyM);
    return hasLowAccuracy(position)
      ? {
          variant: 'amber',
          message: t('attendance.rule.locatedInaccurately', {accuracy}),
        }
      : {variant: 'green', message: t('attendance.rule.located', {accuracy})};
  };

  const buildErrorNotice = ({code}) => {
    const onPress = {
      [DEVICE_ERRORS.locationDenied]: permissions.openSettings,
      [DEVICE_ERRORS.locationServicesOff]: location.openSettings,
    }[code];
    return {
      variant: 'red',
      message: t(`attendance.rule.locationErrors.${onPress ? code : 'other'}`),
      action: onPress && {
        label: t('attendance.openSettings'),
        onPress: () => onPress(),
      },
    };
  };

  const readPosition = async () => {
    setIsLocating(true);
    setNotice(null);
    try {
      // After a refusal, the read below rejects with `locationDenied`.
      await permissions.request('location');
      const position = await readCurrentPosition(location);
      onLocate(position);
      setNotice(buildSuccessNotice(position));
    } catch (error) {
      setNotice(buildErrorNotice(error));
    } finally {
      setIsLocating(false);
    }
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('attendance.rule.useCurrentLocation')}
        isBusy={isLocating}
        onPress={readPosition}
      />
      {notice && <Notice {...notice} />}
    </>
  );
};
export default CurrentLocationButton;
