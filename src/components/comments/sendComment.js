import {commentsApi} from '@api/commentsApi';
import {enqueueWrite} from '@offline/writeQueue';
import {filterPresentMentions} from './mentions';

/**
 * Adds a task's comment to the write queue, or sends a request's at once.
 * @param {import('@api/commentsApi').CommentParent} parent
 */
export const sendComment = (parent, draft) => dispatch => {
  const text = draft.text.trim();
  const mentions = filterPresentMentions(text, draft.mentions);
  const mentionedUserIds = mentions.map(mention => mention.id);
  const args = {
    ...parent,
    comment: {id: draft.commentId, text, mentionedUserIds},
  };
  if (parent.parentType === 'request') {
    return dispatch(
      commentsApi.endpoints.createComment.initiate(args, {track: false}),
    ).unwrap();
  }
  return dispatch(
    enqueueWrite({
      endpointName: 'createComment',
      args,
      recordId: parent.parentId,
      text,
      preview: {mentions},
    }),
  );
};
