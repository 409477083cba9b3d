import {useTranslation} from 'react-i18next';
import {tasksApi} from '@api/tasksApi';
import {useToast} from '@hooks/useToast';
import {buildEdit} from '@utils/edits';

/**
 * Returns `saveChanges(tasks, getValues)`, which gives each task the values of
 * `getValues(task)` in one call, confirms it in a toast, and throws on failure.
 */
export const useBulkUpdate = () => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const [updateTasks, {isLoading}] =
    tasksApi.endpoints.updateTasks.useMutation();

  const saveChanges = async (tasks, getValues) => {
    const changes = tasks.map(task => ({
      id: task.id,
      ...buildEdit(task, getValues(task)),
    }));
    const {items} = await updateTasks({tasks: changes}).unwrap();

    const savedAssigneeIds = new Map(
      items.map(({id, assigneeId}) => [id, assigneeId]),
    );
    const reassignedCount = tasks.filter(
      task =>
        savedAssigneeIds.get(task.id) !==
        (getValues(task).assigneeId ?? task.assigneeId),
    ).length;
    if (reassignedCount > 0) {
      showToast(t('tasks.reassigned.inBulk', {count: reassignedCount}), {
        tone: 'info',
      });
    } else {
      showToast(t('tasks.selection.updated', {count: tasks.length}));
    }
  };

  return {saveChanges, isSaving: isLoading};
};
