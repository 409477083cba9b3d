import {generateId} from '@utils/identifiers';
import {createDurableList, selectAccountKey} from '../durableList';

/**
 * A file that the server does not have yet, and the record that it is for.
 *
 * @typedef {object} PendingUpload
 * @property {string} id
 * @property {string} localUri A durable copy, deleted together with the entry.
 * @property {string} name
 * @property {string} contentType
 * @property {number} size
 * @property {'task' | 'attendance'} targetType Selects the `UploadHandler`.
 * @property {string} targetId
 * @property {object} [payload] What the handler sends with the key.
 * @property {string | null} key Set once the file is uploaded.
 * @property {number} tries The failed attempts while connected.
 * @property {'uploading' | 'failed'} status
 * @property {{code: string, status?: number} | null} error
 */

export const pendingUploads = createDurableList('pendingUploads');

const INITIAL_RETRY_STATE = {status: 'uploading', tries: 0, error: null};

/** The thunk resolves once `file` and the entry are stored on the device. */
export const addPendingUpload =
  ({file, targetType, targetId, payload, key = null}) =>
  async (dispatch, getState, {files}) => {
    const accountKey = selectAccountKey(getState());
    const upload = {
      id: generateId(),
      localUri: await files.persistFile(file.uri),
      name: file.name,
      contentType: file.type,
      size: file.size,
      targetType,
      targetId,
      payload,
      key,
      ...INITIAL_RETRY_STATE,
    };
    await dispatch(pendingUploads.addEntry(upload, accountKey));
  };

/** @param {import('@utils/attachments').FormAttachment[]} attachments */
export const enqueueTaskAttachments =
  (taskId, attachments) => async dispatch => {
    for (const {localUri, name, contentType, size, key} of attachments) {
      await dispatch(
        addPendingUpload({
          file: {uri: localUri, name, type: contentType, size},
          targetType: 'task',
          targetId: taskId,
          key,
        }),
      );
    }
  };

export const retryPendingUpload = (id, payloadChanges) =>
  pendingUploads.updateEntries(uploads =>
    uploads.map(upload =>
      upload.id === id
        ? {
            ...upload,
            ...INITIAL_RETRY_STATE,
            payload: {...upload.payload, ...payloadChanges},
          }
        : upload,
    ),
  );

export const removePendingUpload =
  (upload, accountKey) =>
  async (dispatch, getState, {files}) => {
    await dispatch(pendingUploads.removeEntry(upload.id, accountKey));
    await files.deleteFile(upload.localUri);
  };

/** Also cancels the entry's transfer. */
export const discardPendingUpload = id => async (dispatch, getState) => {
  const upload = pendingUploads
    .selectEntries(getState())
    .find(entry => entry.id === id);
  if (upload) {
    await dispatch(removePendingUpload(upload));
  }
};
