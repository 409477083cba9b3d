import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import FormSheet from '@components/sheets/FormSheet';
import {useSheet} from '@hooks/useSheet';
import {discardPendingUpload, retryPendingUpload} from '@offline/uploads';
import {getErrorMessage} from '@utils/errorMessages';
import RemarkField, {buildRemarkSchema} from '../RemarkField';

const FailedUploadActions = ({upload}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {sheetName, openSheet, closeSheet} = useSheet();
  // The server's area can differ from the one that the phone had cached.
  const needsRemark = upload.error.code === 'remark_required';
  const retryUpload = changes =>
    dispatch(retryPendingUpload(upload.id, changes));
  return (
    <>
      <Notice
        variant="red"
        message={getErrorMessage(upload.error)}
        action={{
          label: t('common.discard'),
          onPress: () => openSheet('discard'),
        }}
      />
      <Button
        variant="dangerOutline"
        icon={RotateCw}
        label={t('attachments.uploadFailed')}
        onPress={() => (needsRemark ? openSheet('remark') : retryUpload())}
      />
      {sheetName === 'remark' && (
        <FormSheet
          title={t('attendance.upload.addRemark')}
          submitLabel={t('common.retry')}
          needsConnection={false}
          initialValues={{remark: ''}}
          schema={buildRemarkSchema({isRequired: true})}
          onSubmit={values => values}
          onSuccess={retryUpload}
          onClose={closeSheet}>
          {form => <RemarkField form={form} isRequired />}
        </FormSheet>
      )}
      {sheetName === 'discard' && (
        <ConfirmSheet
          isDestructive
          needsConnection={false}
          icon={Trash}
          title={t('attendance.upload.discard.title')}
          message={t('attendance.upload.discard.message')}
          confirmLabel={t('attendance.upload.discard.action')}
          onSuccess={() => dispatch(discardPendingUpload(upload.id))}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default FailedUploadActions;
