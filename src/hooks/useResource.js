import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { isAccessError } from '../api/sendRequest';
import { selectCachedResponse } from '../selectors/responseCache';
import { getCacheKey } from '../sync/responseCache';

/**
 * @typedef {object} Resource
 * @property {any} data The latest response, from the server or the phone; undefined until then.
 * @property {number} [fetchedAt] When the server sent `data`.
 * @property {import('../api/client').ApiError} [error] Why the latest request failed.
 * @property {boolean} isFetching
 * @property {() => Promise} refetch
 */

const useCachedResult = (endpoint, args, result) => {
  const needsCache = args !== skipToken && result.currentData === undefined;
  const query = needsCache && {
    cacheKey: getCacheKey(endpoint, args),
    endpointName: endpoint.name,
    args,
  };
  const cached = useSelector(state => (query ? selectCachedResponse(state, query) : undefined));
  const isDenied = isAccessError(result.error);

  return {
    data: isDenied ? undefined : (result.currentData ?? cached?.data),
    fetchedAt: cached?.fetchedAt ?? result.fulfilledTimeStamp,
    error: result.error,
    isFetching: result.isFetching,
    refetch: async () => result.isUninitialized || result.refetch(),
  };
};

/**
 * Reads a query: the phone's copy at once, then the server's. Pass `skipToken` to wait.
 * @returns {Resource}
 */
export const useResource = (endpoint, args) =>
  useCachedResult(endpoint, args, endpoint.useQuery(args));

/**
 * Reads a `definePagedList` endpoint. `data` is the first page, for fields beside `items`.
 * @returns {Resource & {items: object[], hasNextPage: boolean, hasNextPageFailed: boolean,
 *   fetchNextPage: Function}}
 */
export const usePagedList = (endpoint, args) => {
  const result = endpoint.useInfiniteQuery(args);
  const resource = useCachedResult(endpoint, args, result);
  const pages = resource.data?.pages;
  const hasNextPageFailed = result.isFetchNextPageError && !isAccessError(result.error);

  return {
    ...resource,
    data: pages?.[0],
    // The loaded pages are still current after a later one has failed.
    error: hasNextPageFailed ? undefined : resource.error,
    hasNextPageFailed,
    items: useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]),
    hasNextPage: Boolean(pages?.at(-1).nextCursor),
    fetchNextPage: () => result.hasNextPage && !result.isFetching && result.fetchNextPage(),
  };
};
