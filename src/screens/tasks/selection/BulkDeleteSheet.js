import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {tasksApi} from '@api/tasksApi';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useToast} from '@hooks/useToast';
import {canDeleteTask} from '@utils/tasks';

/** @param {{tasks: import('@api/generated/schema').TaskSummary[]}} props */
const BulkDeleteSheet = ({tasks, onSuccess, onClose}) => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const [deleteTasks] = tasksApi.endpoints.deleteTasks.useMutation();
  const count = tasks.length;
  const forbiddenTask = tasks.find(task => !canDeleteTask(task));

  const deleteSelectedTasks = async () => {
    await deleteTasks({taskIds: tasks.map(({id}) => id)}).unwrap();
    showToast(t('tasks.deletion.deleted', {count}));
  };

  return (
    <ConfirmSheet
      isDestructive
      icon={Trash}
      title={t('tasks.deletion.bulkTitle', {count})}
      message={t('tasks.deletion.message', {count})}
      confirmLabel={t('tasks.deletion.confirm', {count})}
      isConfirmDisabled={Boolean(forbiddenTask)}
      onConfirm={deleteSelectedTasks}
      onSuccess={onSuccess}
      onClose={onClose}>
      {forbiddenTask && (
        <Notice
          variant="amber"
          message={t('tasks.deletion.forbidden', {title: forbiddenTask.title})}
        />
      )}
    </ConfirmSheet>
  );
};
export default BulkDeleteSheet;
