import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useForm} from '@hooks/useForm';
import {useIsOffline} from '@hooks/useIsOffline';
import {useToast} from '@hooks/useToast';
import {addPendingUpload} from '@offline/uploads';
import {buildRemarkSchema} from '../RemarkField';
import {isOutsideArea} from '../rules/geofence';

const POSITION_REQUIRED_ERROR = {status: 422, code: 'position_required'};
const REMARK_REQUIRED_ERROR = {
  status: 422,
  code: 'remark_required',
  fieldErrors: [{field: 'remark', code: 'remark_required'}],
};

const enqueueRecord = ({id, kind, photo, position, remark, capturedAt}) =>
  addPendingUpload({
    file: {
      uri: photo.uri,
      size: photo.size,
      name: `check-${kind}.jpg`,
      type: 'image/jpeg',
    },
    targetType: 'attendance',
    targetId: id,
    payload: {
      id,
      kind,
      lat: position.lat,
      lng: position.lng,
      accuracyM: position.accuracyM,
      isLocationMocked: position.isMocked,
      remark: remark.trim() || null,
      capturedAt,
    },
  });

/** The form that stores a record on the device, from where it is uploaded. */
export const useCheckInForm = ({
  kind,
  rule,
  photo,
  isOutside,
  getFreshPosition,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {showToast} = useToast();

  return useForm({
    initialValues: {remark: ''},
    schema: buildRemarkSchema({isRequired: isOutside}),
    onSubmit: async ({remark}, {recordId: id}) => {
      // Set first, so that a slow position fix does not make the user late.
      const capturedAt = new Date().toISOString();
      const position = await getFreshPosition();
      if (!position) {
        throw POSITION_REQUIRED_ERROR;
      }
      if (isOutsideArea(position, rule) && !remark.trim()) {
        throw REMARK_REQUIRED_ERROR;
      }
      await dispatch(
        enqueueRecord({id, kind, photo, position, remark, capturedAt}),
      );
    },
    onSuccess: () => {
      showToast(
        isOffline
          ? t('attendance.checkIn.savedOffline')
          : t(`attendance.checkIn.saved.${kind}`),
      );
      navigation.goBack();
    },
  });
};
