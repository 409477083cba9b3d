import {
  responseCached,
  selectCachedResponse,
} from '@redux/slices/responseCacheSlice';

const getCacheKey = taskId => `taskSummary(${taskId})`;

/**
 * Keeps the list row of a task that is being opened. Offline, the detail screen
 * shows it when the full task was never loaded.
 * @param {import('@api/generated/schema').TaskSummary} task
 */
export const storeTaskSummary = task =>
  responseCached({key: getCacheKey(task.id), data: task});

export const selectTaskSummary = (state, taskId) =>
  selectCachedResponse(state, getCacheKey(taskId));
