import {tasksApi} from '@api/tasksApi';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useTaskOverlay} from '@hooks/useTaskOverlay';

/** The query of a task. Until a new task is sent, its data is the queued one. */
export const useTaskQuery = taskId => {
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
