import {defaultSerializeQueryArgs} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  responseCached,
  responseEvicted,
  selectCachedResponse,
} from '@redux/slices/responseCacheSlice';

const UNAVAILABLE_STATUSES = [403, 404];
const MAX_CACHED_PAGE_COUNT = 4;

const limitPages = data =>
  data?.pages ? {pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT)} : data;

/**
 * @typedef {object} QueryState
 * @property {*} data The fresh response, else the stored one, else undefined.
 * @property {import('@api/apiErrors').ApiError} [error]
 * @property {boolean} isFetching
 * @property {boolean} isUnavailable The record is deleted or no longer visible.
 * @property {() => Promise<unknown>} refetch
 */

/**
 * Combines an RTK Query hook's `result` with the persisted response cache.
 * @returns {QueryState}
 */
export const useQueryState = (endpoint, args, result) => {
  const dispatch = useDispatch();
  const {currentData, isFetching, isUninitialized, refetch} = result;
  const error = isFetching ? undefined : result.error;
  const isUnavailable = UNAVAILABLE_STATUSES.includes(result.error?.status);
  const key = defaultSerializeQueryArgs({
    endpointName: endpoint.name,
    queryArgs: args,
  });
  const needsCachedData = currentData === undefined && !isUninitialized;
  const data = useSelector(state =>
    needsCachedData ? selectCachedResponse(state, key) : currentData,
  );

  useEffect(() => {
    if (isUnavailable) {
      dispatch(responseEvicted(key));
    } else if (currentData !== undefined) {
      dispatch(responseCached({key, data: limitPages(currentData)}));
    }
  }, [currentData, dispatch, isUnavailable, key]);

  return {
    data: isUnavailable ? undefined : data,
    error,
    isFetching,
    isUnavailable,
    refetch,
  };
};
