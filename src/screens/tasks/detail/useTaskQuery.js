import {useSelector} from 'react-redux';
import {tasksApi} from '@api/tasksApi';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useIsOffline} from '@hooks/useIsOffline';
import {useTaskOverlay} from '@hooks/useTaskOverlay';
import {selectTaskSummary} from '@offline/openedTaskSummary';

/**
 * The query of a task. Until a new task is sent, its data is the queued one.
 * Offline, a task that was never loaded has its list row as data: `isSummary`.
 */
export const useTaskQuery = taskId => {
  const isOffline = useIsOffline();
  const summary = useSelector(state => selectTaskSummary(state, taskId));
  const {isLocal = false, isNew, preview} = useTaskOverlay(taskId);
  const query = useCachedQuery(tasksApi.endpoints.getTask, taskId, {
    skip: isLocal,
  });
  const task = query.data ?? (isNew ? preview : undefined);
  const isSummary = !task && isOffline && !query.isUnavailable;
  return {
    ...query,
    isLocal,
    isSummary,
    data: isSummary ? summary : task,
    refetch: isLocal ? undefined : query.refetch,
  };
};
