import {attachmentsApi} from '@api/attachmentsApi';
import {selectQueuedWrites} from '../writeQueue';

/** @type {import('./uploadHandlers').UploadHandler} */
const taskAttachmentHandler = {
  isBlocked: (state, upload) =>
    selectQueuedWrites(state).some(
      write =>
        write.endpointName === 'createTask' &&
        write.recordId === upload.targetId &&
        write.status !== 'sent',
    ),

  submitUpload: async ({upload, key, dispatch}) => {
    const {error} = await dispatch(
      attachmentsApi.endpoints.addTaskAttachment.initiate(
        {taskId: upload.targetId, key},
        {track: false},
      ),
    );
    // 404 means that the task was deleted, which also deletes its files.
    if (error && error.status !== 404) {
      throw error;
    }
  },
};
export default taskAttachmentHandler;
