import attendanceHandler from './attendanceHandler';
import taskAttachmentHandler from './taskAttachmentHandler';

/**
 * Links an uploaded file to its record.
 *
 * @typedef {object} UploadHandler
 * @property {(args: {upload: import('./pendingUploads').PendingUpload, key: string, dispatch: Function}) => Promise<unknown>} submitUpload
 *   Resolves to finish the entry, or rejects with an API error. It runs again
 *   with the same `key` after a lost response, so it must be idempotent.
 * @property {(state: object, upload: import('./pendingUploads').PendingUpload) => boolean} [isBlocked]
 *   Whether the entry has to wait, which uses none of its tries.
 */

/** @type {Record<string, UploadHandler>} Keyed by `targetType`. */
export const UPLOAD_HANDLERS = {
  attendance: attendanceHandler,
  task: taskAttachmentHandler,
};
