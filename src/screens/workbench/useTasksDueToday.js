import {useSelector} from 'react-redux';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useDateFormatter} from '@hooks/useDateFormatter';
import {selectTaskOverlays} from '@offline/taskWrites';

/** Returns `serverTasks`, then the user's queued new tasks that are due today. */
export const useTasksDueToday = serverTasks => {
  const user = useCurrentUser();
  const {today} = useDateFormatter();
  const overlays = useSelector(selectTaskOverlays);
  const queuedTasks = [...overlays.values()]
    .filter(overlay => overlay.isNew)
    .map(overlay => overlay.preview)
    .filter(task => task.assigneeId === user.id && task.dueDate === today)
    .filter(task => serverTasks.every(({id}) => id !== task.id));
  return [...serverTasks, ...queuedTasks];
};
