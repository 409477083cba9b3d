import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';
import {TAG_TYPES} from './tags';

/** Each resource module adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Returns the action that refetches every query that a screen is showing. */
export const revalidateQueries = () => api.util.invalidateTags(TAG_TYPES);
