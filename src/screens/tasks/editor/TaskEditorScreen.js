import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {tasksApi} from '@api/tasksApi';
import Header from '@components/layout/Header';
import QueryContent from '@components/layout/QueryContent';
import Screen from '@components/layout/Screen';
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
      <Screen
        background="surface"
        header={<Header title={t('tasks.editTask')} leading="close" />}>
        <QueryContent query={query} />
      </Screen>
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
