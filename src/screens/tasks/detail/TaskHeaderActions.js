import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {tasksApi} from '@api/tasksApi';
import IconButton from '@components/buttons/IconButton';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import MenuSheet from '@components/sheets/MenuSheet';
import ProjectPickerSheet from '@components/sheets/ProjectPickerSheet';
import {useSheet} from '@hooks/useSheet';
import {useToast} from '@hooks/useToast';
import {ROUTES} from '@navigation/routeNames';
import {canDeleteTask, canEditTask} from '@utils/tasks';
import {useTaskUpdate} from './useTaskUpdate';

/**
 * The Edit button and the menu. `task` is undefined while it is not available.
 * The deletion's own live update can cause that, so its sheet keeps a copy.
 * @param {{task?: import('@api/generated/schema').TaskResponse}} props
 */
const TaskHeaderActions = ({task}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {
    sheetName,
    sheetData: taskToDelete,
    openSheet,
    closeSheet,
  } = useSheet();
  const saveValues = useTaskUpdate(task);
  const [deleteTask] = tasksApi.endpoints.deleteTask.useMutation();

  const handleDeleted = () => {
    showToast(t('tasks.deletion.deleted', {count: 1}));
    navigation.goBack();
  };

  const renderActions = () => (
    <>
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() =>
          navigation.navigate(ROUTES.taskEditor, {taskId: task.id})
        }
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => openSheet('menu')}
      />
      {sheetName === 'menu' && (
        <MenuSheet
          title={task.title}
          items={[
            {
              label: t('tasks.move'),
              icon: FolderInput,
              needsConnection: true,
              onPress: () => openSheet('move'),
            },
            canDeleteTask(task) && {
              label: t('tasks.deletion.action'),
              icon: Trash,
              isDestructive: true,
              needsConnection: true,
              onPress: () => openSheet('delete', task),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'move' && (
        <ProjectPickerSheet
          title={t('tasks.move')}
          value={task.projectId}
          onChange={project => saveValues({projectId: project?.id ?? null})}
          onClose={closeSheet}
        />
      )}
    </>
  );

  return (
    <>
      {task && canEditTask(task) && renderActions()}
      {sheetName === 'delete' && (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t('tasks.deletion.title', {title: taskToDelete.title})}
          message={t('tasks.deletion.message', {count: 1})}
          confirmLabel={t('tasks.deletion.action')}
          onConfirm={() => deleteTask(taskToDelete.id).unwrap()}
          onSuccess={handleDeleted}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
export default TaskHeaderActions;
