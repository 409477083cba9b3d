import {useMemo} from 'react';
import {useQueryState} from './useQueryState';

/** A row inserted between two page loads repeats the previous page's last row. */
const mergePages = pages => {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
};

/**
 * Runs an `endpoint` defined with `buildPagedQuery`. In addition to the query
 * state, it returns the `items` of all loaded pages, each of which needs an
 * `id`, and `firstPage` for a response's other fields.
 */
export const usePagedQuery = (endpoint, args, options) => {
  const result = endpoint.useInfiniteQuery(args, options);
  const queryState = useQueryState(endpoint, args, result);
  const pages = queryState.data?.pages;
  const items = useMemo(() => pages && mergePages(pages), [pages]);

  const loadNextPage = () => {
    if (result.hasNextPage && !result.isFetching) {
      result.fetchNextPage();
    }
  };
  return {
    ...queryState,
    items,
    firstPage: pages?.[0],
    hasNextPage: result.hasNextPage,
    isFetchingNextPage: result.isFetchingNextPage,
    loadNextPage,
  };
};
