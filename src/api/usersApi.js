import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

const STAFF_TAGS = ['User', 'Department'];
// A change of role, a deactivation or a transfer also affects these records.
const ACCESS_TAGS = [
  ...STAFF_TAGS,
  'Me',
  'Project',
  'Task',
  'Template',
  'Request',
];

export const usersApi = api.injectEndpoints({
  endpoints: build => ({
    /** Pages of {@link import('./generated/schema').StaffMember}. */
    listUsers: buildPagedQuery(build, {
      query: params => ({url: '/users', params}),
      providesTags: [getListTag('User')],
    }),
    /** @returns {import('./generated/schema').StaffCounts} */
    countUsers: build.query({
      query: () => '/users/counts',
      providesTags: [getListTag('User')],
    }),
    /** @returns {import('./generated/schema').StaffMember} */
    getUser: build.query({
      query: userId => `/users/${userId}`,
      providesTags: (result, error, id) => [{type: 'User', id}],
    }),
    /** @returns {import('./generated/schema').OpenWork} */
    getOpenWork: build.query({
      query: userId => `/users/${userId}/open-work`,
      providesTags: ['Project', 'Task', 'Template', 'Request'].map(getListTag),
    }),
    updateUser: build.mutation({
      /** @param {{userId: string} & import('./generated/schema').StaffMemberUpdate} update */
      query: ({userId, ...body}) => ({
        method: 'PATCH',
        url: `/users/${userId}`,
        body,
      }),
      invalidatesTags: ACCESS_TAGS,
    }),
    /** @returns {import('./generated/schema').InvitationPreview} */
    previewInvitations: build.query({
      query: text => ({
        method: 'POST',
        url: '/invitations/preview',
        body: {text},
      }),
      providesTags: [getListTag('User')],
    }),
    inviteUsers: build.mutation({
      /** @param {import('./generated/schema').InvitationCreate} body */
      query: body => ({method: 'POST', url: '/invitations', body}),
      invalidatesTags: STAFF_TAGS,
    }),
    resendInvitation: build.mutation({
      query: userId => ({method: 'POST', url: `/invitations/${userId}/resend`}),
    }),
    revokeInvitation: build.mutation({
      query: ({userId, transferToId}) => ({
        method: 'DELETE',
        url: `/invitations/${userId}`,
        params: {transferToId},
      }),
      invalidatesTags: ACCESS_TAGS,
    }),
  }),
});
