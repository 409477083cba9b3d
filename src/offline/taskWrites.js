import {createSelector} from '@reduxjs/toolkit';
import {t} from 'i18next';
import {selectUser} from '@redux/slices/sessionSlice';
import {enqueueWrite, selectQueuedWrites} from './writeQueue';

/** The `TaskResponse` fields that every new task starts with. */
const NEW_TASK_DEFAULTS = {
  description: '',
  projectId: null,
  projectName: null,
  dueDate: null,
  priority: 'normal',
  status: 'todo',
  assigneeReadAt: null,
  checklist: [],
  checklistItemCount: 0,
  attachments: [],
  attachmentCount: 0,
  commentCount: 0,
  allowedActions: ['edit', 'delete', 'comment'],
};

/** @param {import('@api/generated/schema').TaskCreate} body */
export const enqueueNewTask =
  (body, {assigneeName, projectName}) =>
  (dispatch, getState) =>
    dispatch(
      enqueueWrite({
        endpointName: 'createTask',
        args: body,
        recordId: body.id,
        text: [body.title, body.description].filter(Boolean).join('\n'),
        preview: {
          ...NEW_TASK_DEFAULTS,
          ...body,
          assigneeName,
          projectName,
          creatorId: selectUser(getState()).id,
        },
      }),
    );

/** The server rejects the write if the status is no longer that of `task`. */
export const enqueueStatusChange = (task, status) =>
  enqueueWrite({
    endpointName: 'updateTask',
    args: {id: task.id, status, expectedValues: {status: task.status}},
    recordId: task.id,
    text: `${task.title} → ${t(`tasks.statuses.${status}`)}`,
    preview: task,
  });

/**
 * @typedef {object} TaskOverlay The combined effect of a task's queued writes.
 * @property {object} preview The task before its first queued status change.
 * @property {boolean} isNew The first write creates the task.
 * @property {boolean} isLocal The server does not have the task yet.
 * @property {string} [status] Ignores a failed write and those after it.
 * @property {'pending' | 'failed' | 'sent'} writeStatus
 */

/** @type {(state: object) => Map<string, TaskOverlay>} */
export const selectTaskOverlays = createSelector(selectQueuedWrites, writes => {
  const overlays = new Map();
  for (const write of writes) {
    const overlay = overlays.get(write.recordId) ?? {
      preview: write.preview,
      isNew: write.endpointName === 'createTask',
      isLocal: write.endpointName === 'createTask' && write.status !== 'sent',
    };
    const isTaskWrite = write.endpointName !== 'createComment';
    if (isTaskWrite && overlay.writeStatus !== 'failed') {
      overlays.set(write.recordId, {
        ...overlay,
        status: write.status === 'failed' ? overlay.status : write.args.status,
        writeStatus: write.status,
      });
    }
  }
  return overlays;
});
