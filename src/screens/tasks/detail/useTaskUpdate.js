import {useTranslation} from 'react-i18next';
import {tasksApi} from '@api/tasksApi';
import {useOnlineAction} from '@hooks/useOnlineAction';
import {useToast} from '@hooks/useToast';
import {buildEdit} from '@utils/edits';

/** Returns `saveValues(values)`, which edits `task` and reports the outcome. */
export const useTaskUpdate = task => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const runAction = useOnlineAction();
  const [updateTask] = tasksApi.endpoints.updateTask.useMutation();

  return values =>
    runAction(async () => {
      const savedTask = await updateTask({
        id: task.id,
        ...buildEdit(task, values),
      }).unwrap();
      if ('projectId' in values && savedTask.assigneeId !== task.assigneeId) {
        const names = {
          oldName: task.assigneeName,
          newName: savedTask.assigneeName,
        };
        showToast(t('tasks.reassigned.afterMove', names), {tone: 'info'});
      } else {
        showToast(t('common.saved'));
      }
    });
};
