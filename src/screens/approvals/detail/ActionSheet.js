import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {object} from 'yup';
import {requestsApi} from '@api/requestsApi';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import {MAX_COMMENT_LENGTH} from '@constants/limits';
import {useToast} from '@hooks/useToast';
import {buildTextSchema} from '@utils/validation';

// 403 means that an admin has reassigned the step.
const STALE_STATUSES = [403, 409];

/**
 * Sends `action` for the `step` that was current when the sheet opened.
 * `onFinish` receives `{action, hasConflict}`; after a conflict nothing is recorded.
 */
const ActionSheet = ({requestId, action, step, onFinish, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {showToast} = useToast();
  const [sendRequestAction] =
    requestsApi.endpoints.sendRequestAction.useMutation();
  const needsComment = action === 'reject';
  const schema = object({
    comment: buildTextSchema({
      maxLength: MAX_COMMENT_LENGTH,
      requiredKey: needsComment && 'approvals.validation.rejectionReason',
    }),
  });

  const sendAction = async ({comment}) => {
    const {data: request, error} = await sendRequestAction({
      requestId,
      action,
      step,
      comment,
    });
    if (STALE_STATUSES.includes(error?.status)) {
      await dispatch(
        requestsApi.endpoints.getRequest.initiate(requestId, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
      onFinish({action, hasConflict: true});
      return;
    }
    if (error) {
      throw error;
    }
    dispatch(
      requestsApi.util.updateQueryData('getRequest', requestId, () => request),
    );
    showToast(t(`approvals.actions.${action}.success`));
    onFinish({action, hasConflict: false});
  };

  return (
    <FormSheet
      title={t(`approvals.actions.${action}.title`)}
      initialValues={{comment: ''}}
      schema={schema}
      submitLabel={t(`approvals.actions.${action}.confirm`)}
      submitVariant={action === 'approve' ? 'primary' : 'danger'}
      onSubmit={sendAction}
      onClose={onClose}>
      {form => (
        <TextField
          multiline
          label={t(`approvals.actions.${action}.commentLabel`)}
          labelDetail={!needsComment && t('common.optional')}
          placeholder={t(`approvals.actions.${action}.placeholder`)}
          {...form.bindField('comment')}
        />
      )}
    </FormSheet>
  );
};
export default ActionSheet;
