import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {tasksApi} from '@api/tasksApi';
import QueryFallbackScreen from '@components/layout/QueryFallbackScreen';
import {useCachedQuery} from '@hooks/useCachedQuery';
import TaskForm from './TaskForm';

/** Edits `taskId`, or creates a task with an optional `projectId` and `projectName`. */
const TaskEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {taskId, ...defaults} = route.params ?? {};
  const query = useCachedQuery(tasksApi.endpoints.getTask, taskId, {
    skip: !taskId,
  });

  // The form keeps its first version, so that a live update cannot end a draft.
  const [task, setTask] = useState(query.data);
  if (!task && query.data) {
    setTask(query.data);
  }

  if (taskId && !task) {
    return (
      <QueryFallbackScreen
        background="surface"
        title={t('tasks.editTask')}
        leading="close"
        query={query}
      />
    );
  }
  return (
    <TaskForm
      task={task}
      defaults={defaults}
      fetchTask={() => query.refetch().unwrap()}
    />
  );
};
export default TaskEditorScreen;
