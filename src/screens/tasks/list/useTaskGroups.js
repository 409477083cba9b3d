import {useSelector} from 'react-redux';
import {tasksApi} from '@api/tasksApi';
import {MAX_BULK_TASK_COUNT} from '@constants/tasks';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {selectTaskOverlays} from '@offline/taskWrites';
import {getDueCategory} from '@utils/tasks';
import {groupTasks, matchesParams} from './groupTasks';

const DUE_GROUP_KEYS = ['overdue', 'dueToday', 'dueLater', 'noDueDate'];
const ASSIGNEE_GROUP_KEYS = ['assignedToMe', 'assignedToOthers'];

// One page of open tasks fills a bulk change, so "Select all" needs no other.
const useOpenTasks = (params, status) =>
  usePagedQuery(tasksApi.endpoints.listTasks, {
    ...params,
    status,
    limit: MAX_BULK_TASK_COUNT,
  });

const useDoneTasks = (params, options) =>
  usePagedQuery(
    tasksApi.endpoints.listTasks,
    {...params, status: 'done'},
    options,
  );

/** Returns `groups`, undefined until they have loaded, and one `query` state. */
const useGroups = ({params, definitions, getGroupKey, movesQueuedTasks}) => {
  const {today} = useDateFormatter();
  const userId = useCurrentUser().id;
  const overlays = useSelector(selectTaskOverlays);
  const countsQuery = useCachedQuery(tasksApi.endpoints.getTaskCounts, params);

  const listQueries = [...new Set(definitions.map(({query}) => query))];
  const query = {
    error: listQueries.find(({error}) => error)?.error,
    refetch: () =>
      Promise.all([countsQuery, ...listQueries].map(({refetch}) => refetch())),
  };
  const queuedTasks = [...overlays.values()]
    .map(({preview}) => preview)
    .filter(task => matchesParams(task, params, {userId, today}));

  const hasLoaded = listQueries.every(({items}) => items);
  const hasOnlyQueuedTasks = query.error && queuedTasks.length > 0;
  if (!hasLoaded && !hasOnlyQueuedTasks) {
    return {query};
  }
  const applyOverlay = task => {
    const status = movesQueuedTasks && overlays.get(task.id)?.status;
    return status ? {...task, status} : task;
  };
  const counts = countsQuery.data;
  return {
    query,
    groups: groupTasks({
      definitions,
      queuedTasks,
      counts,
      getGroupKey,
      applyOverlay,
    }),
  };
};

/** Groups a project's tasks by status. Each group has its own pages. */
export const useStatusGroups = params =>
  useGroups({
    params,
    definitions: [
      {key: 'todo', query: useOpenTasks(params, 'todo')},
      {key: 'doing', query: useOpenTasks(params, 'doing')},
      {key: 'done', query: useDoneTasks(params)},
    ],
    getGroupKey: task => task.status,
    movesQueuedTasks: true,
  });

/**
 * Groups a segment's tasks by due date, or overdue tasks by assignee. A task
 * that is completed offline stays in its group until the change is sent.
 */
export const useSegmentGroups = params => {
  const {today} = useDateFormatter();
  const userId = useCurrentUser().id;
  const isOverdueSegment = params.segment === 'overdue';
  const openQuery = useOpenTasks(params, ['todo', 'doing']);
  const doneQuery = useDoneTasks(params, {skip: isOverdueSegment});
  const defineOpenGroup = key => ({key, query: openQuery});

  const assigneeGrouping = {
    definitions: ASSIGNEE_GROUP_KEYS.map(defineOpenGroup),
    getGroupKey: task =>
      task.assigneeId === userId ? 'assignedToMe' : 'assignedToOthers',
  };
  const dueGrouping = {
    definitions: [
      ...DUE_GROUP_KEYS.map(defineOpenGroup),
      {key: 'done', query: doneQuery},
    ],
    getGroupKey: task => getDueCategory(task, today),
  };
  return useGroups({
    params,
    ...(isOverdueSegment ? assigneeGrouping : dueGrouping),
  });
};
