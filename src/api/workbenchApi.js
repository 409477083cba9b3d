import {api} from './api';
import {getListTag} from './tags';

const SUMMARIZED_TYPES = [
  'Attendance',
  'AttendanceRule',
  'Notification',
  'Project',
  'Request',
  'Task',
  'Template',
  'User',
];

export const workbenchApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').Workbench} */
    getWorkbench: build.query({
      query: () => '/workbench',
      providesTags: SUMMARIZED_TYPES.map(getListTag),
    }),
  }),
});
