import {useSelector} from 'react-redux';
import {commentsApi} from '@api/commentsApi';
import {usePagedQuery} from '@hooks/usePagedQuery';
import {selectQueuedWrites} from '@offline/writeQueue';

/** Returns the loaded `comments`, oldest first, and the queued ones that follow. */
export const useComments = parent => {
  const writes = useSelector(selectQueuedWrites).filter(
    write => write.recordId === parent.parentId,
  );
  const isParentUnsent = writes.some(
    write => write.endpointName === 'createTask' && write.status !== 'sent',
  );
  const query = usePagedQuery(commentsApi.endpoints.listComments, parent, {
    skip: isParentUnsent,
  });
  const comments = [...(query.items ?? [])].reverse();
  const queuedWrites = writes
    .filter(write => write.endpointName === 'createComment')
    .filter(({args}) => !comments.some(({id}) => id === args.comment.id));
  const isLoaded = isParentUnsent || query.items !== undefined;
  return {query, comments, queuedWrites, isLoaded};
};
