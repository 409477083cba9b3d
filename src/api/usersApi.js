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
    /** @returns {import('./generated/schema').PageStaffMember} */
    listUsers: buildPagedQuery(build, {
      query: params => ({url: '/users', params}),
      providesTags: [getListTag('User')],
    }),
    /** @returns {import('./generated/schema').StaffCounts} */
    getStaffCounts: build.query({
      query: () => '/users/counts',
      providesTags: [getListTag('User')],
    }),
    /** @returns {import('./generated/schema').StaffMember} */
    getUser: build.query({
      query: userId => `/users/${userId}`,
      providesTags: (_result, _error, id) => [{type: 'User', id}],
    }),
    /** @returns {import('./generated/schema').OpenWork} */
    getOpenWork: build.query({
      query: userId => `/users/${userId}/open-work`,
      providesTags: ['Project', 'Task', 'Template', 'Request'].map(getListTag),
    }),
    updateUser: build.mutation({
      /** @param {{userId: string} & import('./generated/schema').StaffMemberUpdate} args */
      query: ({userId, ...body}) => ({
        url: `/users/${userId}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ACCESS_TAGS,
    }),
    /** @returns {import('./generated/schema').InvitationPreview} */
    previewInvitations: build.query({
      query: text => ({
        url: '/invitations/preview',
        method: 'POST',
        body: {text},
      }),
      providesTags: [getListTag('User')],
    }),
    inviteUsers: build.mutation({
      /** @param {import('./generated/schema').InvitationCreate} body */
      query: body => ({url: '/invitations', method: 'POST', body}),
      invalidatesTags: STAFF_TAGS,
    }),
    resendInvitation: build.mutation({
      query: userId => ({url: `/invitations/${userId}/resend`, method: 'POST'}),
    }),
    revokeInvitation: build.mutation({
      query: ({userId, transferToId}) => ({
        url: `/invitations/${userId}`,
        method: 'DELETE',
        params: {transferToId},
      }),
      invalidatesTags: ACCESS_TAGS,
    }),
  }),
});
