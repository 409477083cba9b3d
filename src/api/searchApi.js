import {api} from './api';
import {getListTag} from './tags';

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').SearchResults} */
    searchRecords: build.query({
      query: params => ({url: '/search', params}),
      providesTags: [getListTag('Project'), getListTag('Task')],
    }),
  }),
});
