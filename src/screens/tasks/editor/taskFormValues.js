import {object} from 'yup';
import {MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH} from '@constants/limits';
import {getAttachmentKeys} from '@utils/attachments';
import {buildTextSchema} from '@utils/validation';

export const TASK_SCHEMA = object({
  title: buildTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredKey: 'tasks.editor.titleRequired',
  }),
  description: buildTextSchema({maxLength: MAX_DESCRIPTION_LENGTH}),
});

/** Returns the form's values for a task, with defaults for absent fields. */
export const buildTaskValues = task => ({
  title: task.title ?? '',
  description: task.description ?? '',
  projectId: task.projectId ?? null,
  projectName: task.projectName ?? null,
  assigneeId: task.assigneeId,
  assigneeName: task.assigneeName,
  dueDate: task.dueDate ?? null,
  priority: task.priority ?? 'normal',
  attachments: task.attachments ?? [],
});

/** Returns the API fields of the form's values, or of a task. */
export const getApiValues = values => ({
  title: values.title.trim(),
  description: values.description.trim(),
  projectId: values.projectId,
  assigneeId: values.assigneeId,
  dueDate: values.dueDate,
  priority: values.priority,
  attachmentKeys: getAttachmentKeys(values.attachments),
});
