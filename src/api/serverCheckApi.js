import {fetchBaseQuery} from '@reduxjs/toolkit/query/react';
import {api} from './api';
import {REQUEST_TIMEOUT_MS} from './baseQuery';

// Bypasses `baseQuery`, which calls the saved server and tracks its reachability.
const fetchJson = fetchBaseQuery({timeout: REQUEST_TIMEOUT_MS});

const getFailureCode = (serverUrl, response) => {
  if (response) {
    return response.status >= 500 ? 'server_unavailable' : 'server_not_tongban';
  }
  return serverUrl.startsWith('http:')
    ? 'server_not_found_over_http'
    : 'server_not_found';
};

export const serverCheckApi = api.injectEndpoints({
  endpoints: build => ({
    /** Fails with a field error unless a Tongban server answers at `serverUrl`. */
    checkServer: build.mutation({
      queryFn: async (serverUrl, queryApi) => {
        const {data, meta} = await fetchJson(`${serverUrl}/health`, queryApi);
        if (data?.service === 'tongban') {
          return {data};
        }
        const code = getFailureCode(serverUrl, meta.response);
        const fieldErrors = [{field: 'serverUrl', code}];
        return {error: {status: meta.response?.status ?? 0, code, fieldErrors}};
      },
    }),
  }),
});
