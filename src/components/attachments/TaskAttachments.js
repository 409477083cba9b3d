import Paperclip from 'lucide-react-native/icons/paperclip';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AddRow from '@components/lists/AddRow';
import Icon from '@components/primitives/Icon';
import IconTile from '@components/primitives/IconTile';
import {useToast} from '@hooks/useToast';
import {enqueueTaskAttachments, usePendingUploads} from '@offline/uploads';
import {getAttachmentKeys, MAX_ATTACHMENT_COUNT} from '@utils/attachments';
import AttachmentList from './AttachmentList';
import PendingUploadRow from './PendingUploadRow';
import {useAttachmentPicker} from './useAttachmentPicker';

/**
 * A task's attachments and pending uploads, and the row that adds more.
 * @param {{attachments: import('@api/generated/schema').Attachment[]}} props
 */
const TaskAttachments = ({taskId, attachments, canAdd}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {showToast} = useToast();
  const attachedKeys = getAttachmentKeys(attachments);
  const uploads = usePendingUploads('task', taskId).filter(
    upload => !attachedKeys.includes(upload.key),
  );
  const count = attachments.length + uploads.length;
  const picker = useAttachmentPicker({
    remainingCount: MAX_ATTACHMENT_COUNT - count,
    onPicked: newAttachments =>
      dispatch(enqueueTaskAttachments(taskId, newAttachments)),
    onRejected: message => showToast(message, {tone: 'error'}),
  });
  const countText = t('attachments.count', {
    current: count,
    max: MAX_ATTACHMENT_COUNT,
  });
  return (
    <>
      <AttachmentList attachments={attachments}>
        {uploads.map(upload => (
          <PendingUploadRow key={upload.id} upload={upload} />
        ))}
        {canAdd && (
          <AddRow
            leading={
              count > 0 ? (
                <IconTile icon={Paperclip} size={36} />
              ) : (
                <Icon icon={Paperclip} color="accent" />
              )
            }
            title={t('attachments.add')}
            value={count > 0 ? countText : undefined}
            isDisabled={picker.isPicking}
            onPress={picker.openPicker}
          />
        )}
      </AttachmentList>
      {picker.sheet}
    </>
  );
};
export default TaskAttachments;
