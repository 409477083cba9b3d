import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getChangeTags, getListTag} from './tags';

// The responses state whether each approver is active.
const STAFF_TAG = getListTag('User');

export const templatesApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').PageTemplateResponse} */
    listTemplates: buildPagedQuery(build, {
      query: params => ({url: '/templates', params}),
      providesTags: [getListTag('Template'), STAFF_TAG],
    }),
    /** @returns {import('./generated/schema').TemplateCounts} */
    getTemplateCounts: build.query({
      query: () => '/templates/counts',
      providesTags: [getListTag('Template'), getListTag('Request'), STAFF_TAG],
    }),
    /** @returns {import('./generated/schema').TemplateResponse} */
    getTemplate: build.query({
      query: templateId => `/templates/${templateId}`,
      providesTags: (_result, _error, id) => [
        {type: 'Template', id},
        STAFF_TAG,
      ],
    }),
    createTemplate: build.mutation({
      /** @param {import('./generated/schema').TemplateCreate} body */
      query: body => ({url: '/templates', method: 'POST', body}),
      invalidatesTags: [getListTag('Template')],
    }),
    updateTemplate: build.mutation({
      /** @param {{id: string} & import('./generated/schema').TemplateUpdate} args */
      query: ({id, ...body}) => ({
        url: `/templates/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: (_result, _error, {id}) => getChangeTags('Template', id),
    }),
    deleteTemplate: build.mutation({
      query: templateId => ({
        url: `/templates/${templateId}`,
        method: 'DELETE',
      }),
      invalidatesTags: [getListTag('Template')],
    }),
  }),
});
