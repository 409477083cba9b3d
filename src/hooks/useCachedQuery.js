import {useQueryState} from './useQueryState';

/** Runs a query `endpoint`, showing its stored response while it revalidates. */
export const useCachedQuery = (endpoint, args, options) =>
  useQueryState(endpoint, args, endpoint.useQuery(args, options));
