import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getChangeTags, getListTag} from './tags';

const BULK_CHANGE_TAGS = ['Task', 'Project', 'Activity'];

const getTaskChangeTags = taskId => [
  ...getChangeTags('Task', taskId),
  'Project',
  'Activity',
];

const getChecklistChangeTags = (_result, _error, {taskId}) => [
  ...getChangeTags('Task', taskId),
  'Activity',
];

export const tasksApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').PageTaskSummary} */
    listTasks: buildPagedQuery(build, {
      query: params => ({url: '/tasks', params}),
      providesTags: [getListTag('Task')],
    }),
    /** @returns {import('./generated/schema').TaskCounts} */
    getTaskCounts: build.query({
      query: params => ({url: '/tasks/counts', params}),
      providesTags: [getListTag('Task')],
    }),
    /** @returns {import('./generated/schema').TaskResponse} */
    getTask: build.query({
      query: id => `/tasks/${id}`,
      providesTags: (_result, _error, id) => [{type: 'Task', id}],
    }),
    createTask: build.mutation({
      /** @param {import('./generated/schema').TaskCreate} body */
      query: body => ({url: '/tasks', method: 'POST', body}),
      invalidatesTags: (_result, _error, {id}) => getTaskChangeTags(id),
    }),
    updateTask: build.mutation({
      /** @param {{id: string} & import('./generated/schema').TaskUpdate} args */
      query: ({id, ...body}) => ({url: `/tasks/${id}`, method: 'PATCH', body}),
      invalidatesTags: (_result, _error, {id}) => getTaskChangeTags(id),
    }),
    deleteTask: build.mutation({
      query: id => ({url: `/tasks/${id}`, method: 'DELETE'}),
      invalidatesTags: [getListTag('Task'), 'Project', 'Activity'],
    }),
    markTaskRead: build.mutation({
      query: id => ({url: `/tasks/${id}/read`, method: 'POST'}),
    }),
    createTasks: build.mutation({
      /** @param {import('./generated/schema').BulkTaskCreate} body */
      query: body => ({url: '/tasks/bulk-create', method: 'POST', body}),
      invalidatesTags: BULK_CHANGE_TAGS,
    }),
    updateTasks: build.mutation({
      /** @param {import('./generated/schema').BulkTaskUpdate} body */
      query: body => ({url: '/tasks/bulk-update', method: 'POST', body}),
      invalidatesTags: BULK_CHANGE_TAGS,
    }),
    deleteTasks: build.mutation({
      /** @param {import('./generated/schema').BulkTaskDelete} body */
      query: body => ({url: '/tasks/bulk-delete', method: 'POST', body}),
      invalidatesTags: BULK_CHANGE_TAGS,
    }),
    addChecklistItem: build.mutation({
      /** @param {{taskId: string} & import('./generated/schema').ChecklistItemCreate} args */
      query: ({taskId, ...body}) => ({
        url: `/tasks/${taskId}/checklist-items`,
        method: 'POST',
        body,
      }),
      invalidatesTags: getChecklistChangeTags,
    }),
    updateChecklistItem: build.mutation({
      /** @param {{taskId: string, itemId: string} & import('./generated/schema').ChecklistItemUpdate} args */
      query: ({taskId, itemId, ...body}) => ({
        url: `/tasks/${taskId}/checklist-items/${itemId}`,
        method: 'PATCH',
        body,
      }),
      onQueryStarted: (
        {taskId, itemId, ...changes},
        {dispatch, queryFulfilled},
      ) => {
        const optimisticUpdate = dispatch(
          api.util.updateQueryData('getTask', taskId, task => {
            task.checklist = task.checklist.map(item =>
              item.id === itemId ? {...item, ...changes} : item,
            );
          }),
        );
        queryFulfilled.catch(optimisticUpdate.undo);
      },
      invalidatesTags: getChecklistChangeTags,
    }),
    deleteChecklistItem: build.mutation({
      query: ({taskId, itemId}) => ({
        url: `/tasks/${taskId}/checklist-items/${itemId}`,
        method: 'DELETE',
      }),
      invalidatesTags: getChecklistChangeTags,
    }),
  }),
});
