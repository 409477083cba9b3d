import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

export const activityApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').PageActivityResponse} */
    listProjectActivity: buildPagedQuery(build, {
      query: projectId => ({url: `/projects/${projectId}/activity`}),
      providesTags: [getListTag('Activity')],
    }),
    /** @returns {import('./generated/schema').PageActivityResponse} */
    listTaskActivity: buildPagedQuery(build, {
      query: taskId => ({url: `/tasks/${taskId}/activity`}),
      providesTags: [getListTag('Activity')],
    }),
  }),
});
