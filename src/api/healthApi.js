import {api} from './api';

export const healthApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./generated/schema').HealthResponse} */
    getHealth: build.query({query: () => '/health'}),
  }),
});
