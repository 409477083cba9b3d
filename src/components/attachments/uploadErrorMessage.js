import {t} from 'i18next';
import {isNetworkError} from '@api/apiErrors';
import {getErrorMessage} from '@utils/errorMessages';

/** "Upload failed — retry", followed by the reason unless it is the network. */
export const getUploadErrorMessage = error =>
  isNetworkError(error)
    ? t('attachments.uploadFailed')
    : `${t('attachments.uploadFailed')}\n${getErrorMessage(error)}`;
