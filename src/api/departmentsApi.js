import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

const DEPARTMENT_TAGS = ['Department', 'User', 'Me'];

export const departmentsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').PageDepartmentResponse} */
    listDepartments: buildPagedQuery(build, {
      query: params => ({url: '/departments', params}),
      providesTags: [getListTag('Department')],
    }),
    createDepartment: build.mutation({
      /** @param {import('./generated/schema').DepartmentCreate} body */
      query: body => ({url: '/departments', method: 'POST', body}),
      invalidatesTags: ['Department'],
    }),
    renameDepartment: build.mutation({
      /** @param {{id: string} & import('./generated/schema').DepartmentUpdate} args */
      query: ({id, name}) => ({
        url: `/departments/${id}`,
        method: 'PATCH',
        body: {name},
      }),
      invalidatesTags: DEPARTMENT_TAGS,
    }),
    deleteDepartment: build.mutation({
      query: id => ({url: `/departments/${id}`, method: 'DELETE'}),
      invalidatesTags: DEPARTMENT_TAGS,
    }),
  }),
});
