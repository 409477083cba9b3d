import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

const DEPARTMENT_TAGS = ['Department', 'User', 'Me'];

export const departmentsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Pages of {@link import('./generated/schema').DepartmentResponse}. */
    listDepartments: buildPagedQuery(build, {
      query: params => ({url: '/departments', params}),
      providesTags: [getListTag('Department')],
    }),
    createDepartment: build.mutation({
      /** @param {import('./generated/schema').DepartmentCreate} body */
      query: body => ({method: 'POST', url: '/departments', body}),
      invalidatesTags: ['Department'],
    }),
    renameDepartment: build.mutation({
      query: ({id, name}) => ({
        method: 'PATCH',
        url: `/departments/${id}`,
        body: {name},
      }),
      invalidatesTags: DEPARTMENT_TAGS,
    }),
    deleteDepartment: build.mutation({
      query: id => ({method: 'DELETE', url: `/departments/${id}`}),
      invalidatesTags: DEPARTMENT_TAGS,
    }),
  }),
});
