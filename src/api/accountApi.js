import {userUpdated} from '@redux/slices/sessionSlice';
import {api} from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query({
      query: () => '/me',
      providesTags: ['Me'],
      onQueryStarted: async (_, {dispatch, queryFulfilled}) => {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(userUpdated(result.data));
        }
      },
    }),
  }),
});
