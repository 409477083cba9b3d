import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getChangeTags, getListTag} from './tags';

/** @typedef {import('./generated/schema').ProjectCreate} ProjectCreate */
/** @typedef {import('./generated/schema').ProjectUpdate} ProjectUpdate */
/** @typedef {import('./generated/schema').ProjectDuplicate} ProjectDuplicate */

// Tasks carry their project's name, and rights that depend on its state.
const getProjectChangeTags = (result, error, {projectId}) => [
  ...getChangeTags('Project', projectId),
  'Activity',
  'Task',
];

export const getProjectExportPath = projectId =>
  `/projects/${projectId}/export`;

export const projectsApi = api.injectEndpoints({
  endpoints: build => ({
    listProjects: buildPagedQuery(build, {
      query: params => ({url: '/projects', params}),
      providesTags: [getListTag('Project')],
    }),
    getProject: build.query({
      query: projectId => `/projects/${projectId}`,
      providesTags: (result, error, id) => [
        {type: 'Project', id},
        getListTag('User'),
      ],
    }),
    getProjectOverview: build.query({
      query: projectId => `/projects/${projectId}/overview`,
      providesTags: (result, error, id) => [{type: 'Project', id}],
    }),
    createProject: build.mutation({
      /** @param {ProjectCreate} body */
      query: body => ({url: '/projects', method: 'POST', body}),
      invalidatesTags: [getListTag('Project')],
    }),
    duplicateProject: build.mutation({
      /** @param {ProjectDuplicate & {projectId: string}} args */
      query: ({projectId, ...body}) => ({
        url: `/projects/${projectId}/duplicate`,
        method: 'POST',
        body,
      }),
      invalidatesTags: [getListTag('Project'), getListTag('Task')],
    }),
    updateProject: build.mutation({
      /** @param {ProjectUpdate & {projectId: string}} args */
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
