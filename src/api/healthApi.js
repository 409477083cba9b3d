import {api} from './api';

export const healthApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query({query: () => '/health'}),
  }),
});
