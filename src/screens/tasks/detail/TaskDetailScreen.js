import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {tasksApi} from '@api/tasksApi';
import TaskAttachments from '@components/attachments/TaskAttachments';
import CommentComposer from '@components/comments/CommentComposer';
import CommentList from '@components/comments/CommentList';
import Header from '@components/layout/Header';
import QueryContent from '@components/layout/QueryContent';
import Screen from '@components/layout/Screen';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useIsOffline} from '@hooks/useIsOffline';
import {useTaskOverlay} from '@hooks/useTaskOverlay';
import {canEditTask} from '@utils/tasks';
import Checklist from './Checklist';
import TaskHeaderActions from './TaskHeaderActions';
import TaskHeading from './TaskHeading';
import TaskHistoryLink from './TaskHistoryLink';
import TaskProperties from './TaskProperties';
import TaskStatusControl from './TaskStatusControl';

/** The query of a task. Until a new task is sent, its data is the queued one. */
const useTaskQuery = taskId => {
  const {isLocal = false, isNew, preview} = useTaskOverlay(taskId);
  const query = useCachedQuery(tasksApi.endpoints.getTask, taskId, {
    skip: isLocal,
  });
  return {
    ...query,
    isLocal,
    data: query.data ?? (isNew ? preview : undefined),
    refetch: isLocal ? undefined : query.refetch,
  };
};

const useReadReceipt = ({data: task, isLocal}) => {
  const userId = useCurrentUser().id;
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const [markTaskRead] = tasksApi.endpoints.markTaskRead.useMutation();
  const isUnread = task?.assigneeId === userId && !task.assigneeReadAt;
  const unreadTaskId =
    isUnread && isFocused && !isLocal && !isOffline ? task.id : null;

  useEffect(() => {
    if (unreadTaskId) {
      markTaskRead(unreadTaskId);
    }
  }, [markTaskRead, unreadTaskId]);
};

const TaskDetailScreen = ({route}) => {
  const {t} = useTranslation();
  const {taskId} = route.params;
  const scrollRef = useRef(null);
  const query = useTaskQuery(taskId);
  const {data: task, isLocal} = query;
  const canComment = task?.allowedActions.includes('comment');
  useReadReceipt(query);

  // The next frame has the layout of the new comment.
  const scrollToEnd = () =>
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());

  return (
    <Screen
      header={
        <Header
          title={t('tasks.detailTitle')}
          actions={!isLocal && <TaskHeaderActions task={task} />}
        />
      }
      footer={
        canComment && (
          <CommentComposer
            parentType="task"
            parentId={taskId}
            onSent={scrollToEnd}
          />
        )
      }>
      <QueryContent ref={scrollRef} query={query}>
        {() => (
          <>
            <TaskHeading task={task} />
            {canEditTask(task) && <TaskStatusControl task={task} />}
            <TaskProperties
              task={task}
              isEditable={canEditTask(task) && !isLocal}
            />
            <Checklist task={task} isEditable={canEditTask(task) && !isLocal} />
            <TaskAttachments
              taskId={taskId}
              attachments={task.attachments}
              canAdd={canEditTask(task)}
            />
            {!isLocal && <TaskHistoryLink task={task} />}
            <CommentList
              parentType="task"
              parentId={taskId}
              isReadOnly={!canComment}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
export default TaskDetailScreen;
