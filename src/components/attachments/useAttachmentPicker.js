import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DEVICE_ERRORS} from '@constants/deviceErrors';
import {useAdapters} from '@hooks/useAdapters';
import {useSheet} from '@hooks/useSheet';
import {useToast} from '@hooks/useToast';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_SIZE,
  prepareAttachment,
} from '@utils/attachments';
import AttachmentSourceSheet from './AttachmentSourceSheet';

const PICKER_NAMES = {
  camera: 'takePhoto',
  gallery: 'pickPhotos',
  documents: 'pickDocuments',
};

const getRejectionReason = attachment => {
  if (attachment === null) {
    return 'unreadable';
  }
  if (attachment.size === 0) {
    return 'empty';
  }
  return attachment.size > MAX_ATTACHMENT_SIZE ? 'tooLarge' : null;
};

/**
 * Picks up to `remainingCount` files. `onPicked` gets the valid ones, and
 * `onRejected` a message about the others. Render the returned `sheet`.
 */
export const useAttachmentPicker = ({remainingCount, onPicked, onRejected}) => {
  const {t} = useTranslation();
  const {files, images, permissions} = useAdapters();
  const {showToast, showErrorToast} = useToast();
  const {sheetName, openSheet, closeSheet} = useSheet();
  const [isPicking, setIsPicking] = useState(false);
  const limitMessage = t('attachments.limitReached', {
    max: MAX_ATTACHMENT_COUNT,
  });

  const prepareFiles = async (pickedFiles, options) => {
    const attachments = [];
    const rejections = [];
    for (const file of pickedFiles) {
      if (attachments.length === remainingCount) {
        rejections.push(limitMessage);
        break;
      }
      const attachment = await prepareAttachment(images, file, options).catch(
        () => null,
      );
      const reason = getRejectionReason(attachment);
      if (reason) {
        rejections.push(
          t(`attachments.rejections.${reason}`, {name: file.name}),
        );
      } else {
        attachments.push(attachment);
      }
    }
    return {attachments, rejections};
  };

  const showPickerError = error => {
    if (error.code === DEVICE_ERRORS.cameraDenied) {
      showToast(t('attachments.cameraDenied'), {
        tone: 'error',
        action: {
          label: t('attachments.openSettings'),
          onPress: () => permissions.openSettings(),
        },
      });
    } else if (error.code === DEVICE_ERRORS.cameraUnavailable) {
      showToast(t('attachments.cameraUnavailable'), {tone: 'error'});
    } else {
      showErrorToast(error);
    }
  };

  const pickFromSource = async source => {
    setIsPicking(true);
    try {
      const pickedFiles = await files[PICKER_NAMES[source]]({
        limit: remainingCount,
      });
      const {attachments, rejections} = await prepareFiles(pickedFiles, {
        isPhoto: source !== 'documents',
      });
      if (attachments.length > 0) {
        await onPicked(attachments);
      }
      if (rejections.length > 0) {
        onRejected(rejections.join('\n'));
      }
    } catch (error) {
      showPickerError(error);
    }
    setIsPicking(false);
  };

  const openPicker = () =>
    remainingCount > 0 ? openSheet('source') : onRejected(limitMessage);

  return {
    openPicker,
    isPicking,
    sheet: sheetName === 'source' && (
      <AttachmentSourceSheet onSelect={pickFromSource} onClose={closeSheet} />
    ),
  };
};
