import {api} from './api';
import {getListTag} from './tags';

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    searchRecords: build.query({
      query: params => ({url: '/search', params}),
      providesTags: [getListTag('Project'), getListTag('Task')],
    }),
  }),
});
