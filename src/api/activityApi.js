import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

export const activityApi = api.injectEndpoints({
  endpoints: build => ({
    listProjectActivity: buildPagedQuery(build, {
      query: projectId => ({url: `/projects/${projectId}/activity`}),
      providesTags: [getListTag('Activity')],
    }),
    listTaskActivity: buildPagedQuery(build, {
      query: taskId => ({url: `/tasks/${taskId}/activity`}),
      providesTags: [getListTag('Activity')],
    }),
  }),
});
