import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getChangeTags, getListTag} from './tags';

// These also apply after an error, so that a 409 refreshes the screen.
const getRequestChangeTags = (_result, _error, {requestId}) =>
  getChangeTags('Request', requestId);

const buildRequestMutation = (build, operation) =>
  build.mutation({
    query: ({requestId, ...body}) => ({
      url: `/requests/${requestId}/${operation}`,
      method: 'POST',
      body,
    }),
    invalidatesTags: getRequestChangeTags,
  });

export const requestsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').PageRequestSummary} */
    listRequests: buildPagedQuery(build, {
      query: params => ({url: '/requests', params}),
      providesTags: [getListTag('Request')],
    }),
    /** @returns {import('./generated/schema').RequestCounts} */
    getRequestCounts: build.query({
      query: () => '/requests/counts',
      providesTags: [getListTag('Request')],
    }),
    /** @returns {import('./generated/schema').RequestResponse} */
    getRequest: build.query({
      query: requestId => `/requests/${requestId}`,
      providesTags: (_result, _error, id) => [
        {type: 'Request', id},
        getListTag('User'),
      ],
    }),
    submitRequest: build.mutation({
      /** @param {import('./generated/schema').RequestCreate} body */
      query: body => ({url: '/requests', method: 'POST', body}),
      // A 422 can mean that the template has changed since the form loaded.
      invalidatesTags: (_result, _error, {templateId}) => [
        getListTag('Request'),
        ...getChangeTags('Template', templateId),
      ],
    }),
    /** @param {import('./generated/schema').ActionCreate} body */
    sendRequestAction: buildRequestMutation(build, 'actions'),
    /** @param {import('./generated/schema').ReassignmentCreate} body */
    reassignRequestStep: buildRequestMutation(build, 'reassign'),
    markRequestRead: buildRequestMutation(build, 'read'),
    remindApprover: buildRequestMutation(build, 'remind'),
  }),
});
