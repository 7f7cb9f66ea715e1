import { isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import { api } from '../api/api';
import { isAccessError } from '../api/sendRequest';
import { lastSyncRestored } from '../reducers/connectionReducer';
import { responsesCached, responsesEvicted } from '../reducers/responseCacheReducer';
import { isCacheReset } from '../reducers/sessionReducer';
import { buildScopeKey, selectProfile } from '../selectors/session';

// Sizes are JSON lengths in UTF-16 code units, each at most 3 bytes in UTF-8.
// Android cannot read a stored value over 2 MB.
export const MAX_RESPONSE_SIZE = 500_000;
export const MAX_CACHE_SIZE = 5_000_000;
export const MAX_RESPONSE_COUNT = 600;

const isQueryAction = action => action.meta?.arg?.queryCacheKey !== undefined;

const isSearch = args => typeof args === 'object' && Boolean(args?.search);

/** Returns the keys of the responses beyond the cache's limits, which are the oldest. */
const findExcessKeys = responses => {
  const newestFirst = Object.entries(responses).sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt);
  let totalSize = 0;
  return newestFirst
    .filter(([, { size }], index) => {
      totalSize += size;
      return index >= MAX_RESPONSE_COUNT || totalSize > MAX_CACHE_SIZE;
    })
    .map(([key]) => key);
};

const evictResponses =
  keys =>
  async (dispatch, _getState, { storage }) => {
    if (keys.length === 0) return;
    dispatch(responsesEvicted(keys));
    await storage.cache.removeMany(keys);
  };

/** Caches `data`, and evicts the oldest responses past the limits. */
export const saveResponse =
  (key, data) =>
  async (dispatch, getState, { storage }) => {
    const size = JSON.stringify(data).length;
    if (size > MAX_RESPONSE_SIZE) {
      await dispatch(evictResponses([key]));
      return;
    }
    const scopeKey = buildScopeKey(selectProfile(getState()));
    const responses = { [key]: { data, scopeKey, size, fetchedAt: Date.now() } };
    dispatch(responsesCached(responses));
    await Promise.all([
      storage.cache.saveMany(responses),
      dispatch(evictResponses(findExcessKeys(getState().responseCache))),
    ]);
  };

export const getCacheKey = (endpoint, queryArgs) =>
  defaultSerializeQueryArgs({ endpointName: endpoint.name, queryArgs });

const cacheQueryResult =
  ({ payload, meta }) =>
  async (dispatch, getState) => {
    const { queryCacheKey, originalArgs, direction } = meta.arg;
    // Searches would evict the working set, and a list keeps only its first page.
    if (!selectProfile(getState()) || isSearch(originalArgs) || direction) return;
    const data = payload?.pages ? { pages: payload.pages.slice(0, 1) } : payload;
    await dispatch(saveResponse(queryCacheKey, data));
  };

/** Loads the responses cached for the restored session, and drops any other or corrupt one. */
export const restoreResponseCache =
  () =>
  async (dispatch, getState, { storage }) => {
    const profile = selectProfile(getState());
    const scopeKey = profile && buildScopeKey(profile);
    const stored = await storage.cache.loadAll().catch(() => null);
    const responses = Object.values(stored?.values ?? {});
    const isUsable =
      stored?.unreadableKeys.length === 0 &&
      responses.every(response => response?.scopeKey === scopeKey);

    if (!isUsable) {
      await storage.cache.clear().catch(() => {});
    } else if (responses.length > 0) {
      dispatch(responsesCached(stored.values));
      dispatch(lastSyncRestored(Math.max(...responses.map(({ fetchedAt }) => fetchedAt))));
    }
  };

export const addResponseCacheListeners = startListening => {
  startListening({
    predicate: action => isFulfilled(action) && isQueryAction(action),
    effect: (action, { dispatch }) => dispatch(cacheQueryResult(action)),
  });
  startListening({
    predicate: action =>
      isRejectedWithValue(action) && isQueryAction(action) && isAccessError(action.payload),
    effect: (action, { dispatch }) => dispatch(evictResponses([action.meta.arg.queryCacheKey])),
  });
  startListening({
    matcher: isCacheReset,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(api.util.resetApiState());
      await Promise.all([extra.storage.cache.clear(), extra.platform.files.clearCacheFiles()]);
    },
  });
};
