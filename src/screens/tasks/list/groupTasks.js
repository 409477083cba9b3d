import {addDays} from '@utils/dates';
import {getDueCategory} from '@utils/tasks';
import {matchesQuery} from '@utils/text';

/** Applies the list's `params` to a task that only the write queue holds. */
export const matchesParams = (task, params, {userId, today}) => {
  const isOverdue = getDueCategory(task, today) === 'overdue';
  const isAssignedToMe = task.assigneeId === userId;
  const isAssignedByMe = task.creatorId === userId && !isAssignedToMe;
  const segmentMatches = {
    mine: isAssignedToMe,
    assignedByMe: isAssignedByMe,
    overdue: isOverdue && (isAssignedToMe || isAssignedByMe),
  };
  const dueMatches = {
    overdue: isOverdue,
    today: task.dueDate === today,
    next7Days: task.dueDate >= today && task.dueDate < addDays(today, 7),
    none: task.dueDate === null,
  };
  return (
    ['projectId', 'assigneeId', 'priority'].every(
      name => !params[name] || params[name] === task[name],
    ) &&
    (!params.segment || segmentMatches[params.segment]) &&
    (!params.due || dueMatches[params.due]) &&
    matchesQuery(task.title, params.query ?? '')
  );
};

/**
 * Adds `tasks` and `count` to each of `definitions`.
 *
 * @param {object} options
 * @param {{key: string, query: object}[]} options.definitions `key` is a field
 *   of `counts`, and `query` is the paged query that loads the group.
 * @param {object[]} options.queuedTasks Shown unless a query has loaded them.
 * @param {import('@api/generated/schema').TaskCounts} [options.counts]
 * @param {(task: object) => string} options.getGroupKey
 * @param {(task: object) => object} options.applyOverlay
 */
export const groupTasks = ({
  definitions,
  queuedTasks,
  counts,
  getGroupKey,
  applyOverlay,
}) => {
  const loadedTasks = new Map(
    definitions
      .flatMap(({query}) => query.items ?? [])
      .map(task => [task.id, task]),
  );
  const shownTasks = [
    ...loadedTasks.values(),
    ...queuedTasks.filter(task => !loadedTasks.has(task.id)),
  ];
  return definitions.map(definition => {
    const {key, query} = definition;
    const tasks = shownTasks.filter(
      task => getGroupKey(applyOverlay(task)) === key,
    );
    const isFullyLoaded = query.data?.pages.at(-1).nextOffset === null;
    if (isFullyLoaded || !counts) {
      return {...definition, tasks, count: tasks.length};
    }
    const loadedCount = (query.items ?? []).filter(
      task => getGroupKey(task) === key,
    ).length;
    const unloadedCount = Math.max(counts[key] - loadedCount, 0);
    return {...definition, tasks, count: tasks.length + unloadedCount};
  });
};
