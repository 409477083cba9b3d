import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {tasksApi} from '@api/tasksApi';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useIsOffline} from '@hooks/useIsOffline';

export const useReadReceipt = ({data: task, isLocal}) => {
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
