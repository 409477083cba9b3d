/**
 * Defines an infinite query over a route that returns `{items, nextOffset}`.
 * `query` maps the query argument to `{url, params}`, without the offset.
 */
export const buildPagedQuery = (build, {query, ...definition}) =>
  build.infiniteQuery({
    ...definition,
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: lastPage => lastPage.nextOffset,
    },
    query: ({queryArg, pageParam}) => {
      const {url, params} = query(queryArg);
      return {url, params: {...params, offset: pageParam}};
    },
  });
