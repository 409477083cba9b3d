export {
  addPendingUpload,
  discardPendingUpload,
  enqueueTaskAttachments,
  retryPendingUpload,
} from './pendingUploads';
export {usePendingUploads} from './usePendingUploads';
export {useUploadProgress} from './uploadProgress';
