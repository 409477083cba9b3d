import {api} from './api';
import {buildPagedQuery} from './pagination';
import {getListTag} from './tags';

export const usersApi = api.injectEndpoints({
  endpoints: build => ({
    listUsers: buildPagedQuery(build, {
      query: params => ({url: '/users', params}),
      providesTags: [getListTag('User')],
    }),
  }),
});
