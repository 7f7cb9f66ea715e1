import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './sendRequest';

const MAX_PAGE_SIZE = 200;

/** Each is also a resource of the event socket. */
export const TAG_TYPES = ['member', 'invite', 'chain', 'store', 'plan', 'task', 'conversation'];

/** Each resource's file adds its endpoints. */
export const api = createApi({
  baseQuery: (request, { dispatch }) => dispatch(sendRequest(request)),
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: 5,
  // The default holds back every refetch while any request, such as an upload, is running.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** The tag of every query that lists or aggregates resources of `type`. */
export const buildListTag = type => ({ type, id: 'LIST' });

/** The tags to invalidate after a change to one resource. */
export const buildChangeTags = (type, id) => [{ type, id }, buildListTag(type)];

/** Refetches the open queries that provide `tags`. Resolves to whether each got a reply. */
export const refetchQueries = tags => async dispatch => {
  const waitForQueries = () => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  dispatch(api.util.invalidateTags(tags));
  // A query that was already running is refetched after it settles, in the second round.
  const results = [...(await waitForQueries()), ...(await waitForQueries())];
  return results.every(({ error }) => error?.status !== 0);
};

/**
 * Defines an endpoint for `usePagedList`.
 * @param {(args: any) => import('./client').ApiRequest} options.query The first page's request.
 */
export const definePagedList = (build, { query, ...options }) =>
  build.infiniteQuery({
    ...options,
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
    query: ({ queryArg, pageParam }) => {
      const request = query(queryArg);
      return { ...request, query: { ...request.query, cursor: pageParam || undefined } };
    },
  });

/** Defines an endpoint that loads every page of a list, for pickers that search offline. */
export const defineWholeList = (build, { query, mapItem = item => item, ...options }) =>
  build.query({
    ...options,
    queryFn: async (args, _queryApi, _extraOptions, baseQuery) => {
      const request = query(args);
      const items = [];
      let cursor;
      do {
        const pageQuery = { ...request.query, limit: MAX_PAGE_SIZE, cursor };
        const { data, error } = await baseQuery({ ...request, query: pageQuery });
        if (error) return { error };
        items.push(...data.items.map(mapItem));
        cursor = data.nextCursor;
      } while (cursor);
      return { data: items };
    },
  });
