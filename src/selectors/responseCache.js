import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

const getListItems = ({ pages }) => pages[0].items;

// For each detail endpoint, the endpoints whose responses hold records of the same schema.
const RECORD_SOURCES = {
  getChain: { listChains: getListItems },
  getConversation: { listConversations: getListItems },
  getMember: { listMembers: getListItems },
  getPlan: { listPlans: getListItems, getDashboard: ({ plans }) => plans },
  getStore: { listStores: getListItems },
};

const getEndpointName = cacheKey => cacheKey.slice(0, cacheKey.indexOf('('));

// Memoised per response: a new object would re-render the page whenever any response is cached.
const findListedCopy = weakMapMemoize(({ data, fetchedAt }, getRecords, id) => {
  const record = getRecords(data)?.find(item => (item.id ?? item.uid) === id);
  return record && { data: record, fetchedAt };
});

const findListedCopies = (responses, sources, id) =>
  Object.entries(responses).map(([cacheKey, response]) => {
    const getRecords = sources[getEndpointName(cacheKey)];
    return getRecords && findListedCopy(response, getRecords, id);
  });

const selectNewestCopy = createSelector(
  [
    state => state.responseCache,
    (_state, { cacheKey }) => cacheKey,
    (_state, { endpointName }) => RECORD_SOURCES[endpointName],
    (_state, { args }) => args,
  ],
  (responses, cacheKey, sources, id) =>
    [responses[cacheKey], ...findListedCopies(responses, sources, id)]
      .filter(Boolean)
      .sort((first, second) => second.fetchedAt - first.fetchedAt)[0]
);

/**
 * Returns the phone's `{data, fetchedAt}` for `query`, or undefined. A record's newest copy may be
 * in a list, so whatever a list shows also opens offline.
 * @param {{cacheKey: string, endpointName: string, args: any}} query
 */
export const selectCachedResponse = (state, query) =>
  query.endpointName in RECORD_SOURCES
    ? selectNewestCopy(state, query)
    : state.responseCache[query.cacheKey];
