import {isServerUnreachable} from '@api/apiErrors';
import {tasksApi} from '@api/tasksApi';
import {enqueueNewTask} from '@offline/taskWrites';
import {enqueueTaskAttachments} from '@offline/uploads';
import {selectIsOffline} from '@redux/slices/connectivitySlice';
import {getApiValues} from './taskFormValues';

/** Queues the files of `attachments` whose upload has not finished. */
export const enqueueUnsentAttachments = (taskId, attachments) =>
  enqueueTaskAttachments(
    taskId,
    attachments.filter(({key}) => !key),
  );

/**
 * Sends a new task directly, so that the form can show a rejection. If the
 * server is unreachable, the task is queued with the same `id`.
 */
export const saveNewTask = (id, values) => async (dispatch, getState) => {
  const body = {id, ...getApiValues(values)};
  if (!selectIsOffline(getState())) {
    const {error} = await dispatch(
      tasksApi.endpoints.createTask.initiate(body, {track: false}),
    );
    if (!error) {
      await dispatch(enqueueUnsentAttachments(id, values.attachments));
      return;
    }
    if (!isServerUnreachable(error)) {
      throw error;
    }
  }
  // A key can expire while it waits, which only a pending upload can repair.
  await dispatch(enqueueNewTask({...body, attachmentKeys: []}, values));
  await dispatch(enqueueTaskAttachments(id, values.attachments));
};
