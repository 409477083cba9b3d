import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

/**
 * Every endpoint's argument names the record that the comments are on.
 * @typedef {{parentType: 'task' | 'request', parentId: string}} CommentParent
 */

const getParentPath = ({parentType, parentId}) =>
  parentType === 'request' ? `/requests/${parentId}` : `/tasks/${parentId}`;

const getCommentTags = (_result, _error, {parentId}) => [
  {type: 'Comment', id: parentId},
];

export const commentsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').PageCommentResponse} Newest first. */
    listComments: buildPagedQuery(build, {
      query: parent => ({
        url: `${getParentPath(parent)}/comments`,
        params: {order: 'newest'},
      }),
      providesTags: getCommentTags,
    }),
    /** @returns {import('./generated/schema').PageUserSummary} */
    listMentionableUsers: buildPagedQuery(build, {
      query: ({query, ...parent}) => ({
        url: `${getParentPath(parent)}/mentionable-users`,
        params: {query},
      }),
      providesTags: [getListTag('User')],
    }),
    createComment: build.mutation({
      /** @param {CommentParent & {comment: import('./generated/schema').CommentCreate}} args */
      query: ({comment, ...parent}) => ({
        url: `${getParentPath(parent)}/comments`,
        method: 'POST',
        body: comment,
      }),
      invalidatesTags: getCommentTags,
    }),
    deleteComment: build.mutation({
      query: ({commentId, ...parent}) => ({
        url: `${getParentPath(parent)}/comments/${commentId}`,
        method: 'DELETE',
      }),
      invalidatesTags: getCommentTags,
    }),
  }),
});
