import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getChangeTags, getListTag} from './tags';

// Tasks carry their project's name, and rights that depend on its state.
const getProjectChangeTags = (_result, _error, {projectId}) => [
  ...getChangeTags('Project', projectId),
  'Activity',
  'Task',
];

export const getProjectExportPath = projectId =>
  `/projects/${projectId}/export`;

export const projectsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').PageProjectSummary} */
    listProjects: buildPagedQuery(build, {
      query: params => ({url: '/projects', params}),
      providesTags: [getListTag('Project')],
    }),
    /** @returns {import('./generated/schema').ProjectResponse} */
    getProject: build.query({
      query: projectId => `/projects/${projectId}`,
      providesTags: (_result, _error, id) => [
        {type: 'Project', id},
        getListTag('User'),
      ],
    }),
    /** @returns {import('./generated/schema').ProjectOverview} */
    getProjectOverview: build.query({
      query: projectId => `/projects/${projectId}/overview`,
      providesTags: (_result, _error, id) => [{type: 'Project', id}],
    }),
    createProject: build.mutation({
      /** @param {import('./generated/schema').ProjectCreate} body */
      query: body => ({url: '/projects', method: 'POST', body}),
      invalidatesTags: [getListTag('Project')],
    }),
    duplicateProject: build.mutation({
      /** @param {{projectId: string} & import('./generated/schema').ProjectDuplicate} args */
      query: ({projectId, ...body}) => ({
        url: `/projects/${projectId}/duplicate`,
        method: 'POST',
        body,
      }),
      invalidatesTags: [getListTag('Project'), getListTag('Task')],
    }),
    updateProject: build.mutation({
      /** @param {{projectId: string} & import('./generated/schema').ProjectUpdate} args */
      query: ({projectId, ...body}) => ({
        url: `/projects/${projectId}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: getProjectChangeTags,
    }),
    archiveProject: build.mutation({
      query: ({projectId}) => ({
        url: `/projects/${projectId}/archive`,
        method: 'POST',
      }),
      invalidatesTags: getProjectChangeTags,
    }),
    unarchiveProject: build.mutation({
      query: ({projectId}) => ({
        url: `/projects/${projectId}/unarchive`,
        method: 'POST',
      }),
      invalidatesTags: getProjectChangeTags,
    }),
    deleteProject: build.mutation({
      query: ({projectId}) => ({
        url: `/projects/${projectId}`,
        method: 'DELETE',
      }),
      // Omits the project itself, whose screen is about to close.
      invalidatesTags: [getListTag('Project'), 'Notification', 'Task'],
    }),
    addProjectMembers: build.mutation({
      /** @param {{projectId: string} & import('./generated/schema').ProjectMembersAdd} args */
      query: ({projectId, userIds}) => ({
        url: `/projects/${projectId}/members`,
        method: 'POST',
        body: {userIds},
      }),
      invalidatesTags: getProjectChangeTags,
    }),
    removeProjectMember: build.mutation({
      query: ({projectId, userId, reassignToId}) => ({
        url: `/projects/${projectId}/members/${userId}`,
        method: 'DELETE',
        params: {reassignToId},
      }),
      invalidatesTags: getProjectChangeTags,
    }),
  }),
});
