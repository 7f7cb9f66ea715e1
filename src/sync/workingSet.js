// What a user needs offline without having opened it. Arguments match those of the pages.

import { chainApi } from '../api/chainApi';

/** @param {import('./prefetcher').PrefetchContext} context */
const prefetchChains = async ({ fetchQuery, cacheRecords }) => {
  const page = await fetchQuery(chainApi.endpoints.listChains, {});
  await cacheRecords(chainApi.endpoints.getChain, page?.items ?? []);
};

export const WORKING_SET = [prefetchChains];
