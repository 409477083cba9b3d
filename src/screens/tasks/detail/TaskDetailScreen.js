import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import TaskAttachments from '@components/attachments/TaskAttachments';
import CommentComposer from '@components/comments/CommentComposer';
import CommentList from '@components/comments/CommentList';
import Notice from '@components/feedback/Notice';
import Header from '@components/layout/Header';
import QueryContent from '@components/layout/QueryContent';
import Screen from '@components/layout/Screen';
import {canEditTask} from '@utils/tasks';
import Checklist from './Checklist';
import TaskHeaderActions from './TaskHeaderActions';
import TaskHeading from './TaskHeading';
import TaskHistoryLink from './TaskHistoryLink';
import TaskProperties from './TaskProperties';
import TaskStatusControl from './TaskStatusControl';
import {useReadReceipt} from './useReadReceipt';
import {useTaskQuery} from './useTaskQuery';

const TaskDetailScreen = ({route}) => {
  const {t} = useTranslation();
  const {taskId} = route.params;
  const scrollViewRef = useRef(null);
  const query = useTaskQuery(taskId);
  const {data: task, isLocal, isSummary} = query;
  const isLoaded = !isLocal && !isSummary;
  const canComment = task?.allowedActions.includes('comment');
  useReadReceipt(query);

  // The next frame has the layout of the new comment.
  const scrollToEnd = () =>
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());

  return (
    <Screen
      header={
        <Header
          title={t('tasks.detailTitle')}
          actions={isLoaded && <TaskHeaderActions task={task} />}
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
      <QueryContent ref={scrollViewRef} query={query}>
        {() => (
          <>
            <TaskHeading task={task} />
            {canEditTask(task) && <TaskStatusControl task={task} />}
            <TaskProperties
              task={task}
              isEditable={canEditTask(task) && isLoaded}
            />
            {isSummary ? (
              <Notice variant="grey" message={t('tasks.summaryOnly')} />
            ) : (
              <>
                <Checklist
                  task={task}
                  isEditable={canEditTask(task) && isLoaded}
                />
                <TaskAttachments
                  taskId={taskId}
                  attachments={task.attachments}
                  canAdd={canEditTask(task)}
                />
              </>
            )}
            {isLoaded && <TaskHistoryLink task={task} />}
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
