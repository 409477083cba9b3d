export {
  addPendingUpload,
  discardPendingUpload,
  queueTaskAttachments,
  retryPendingUpload,
} from './pendingUploads';
export {usePendingUploads} from './usePendingUploads';
export {useUploadProgress} from './uploadProgress';
