// What a user needs offline without having opened it. Arguments match those of the pages.

import { chainApi } from '../api/chainApi';
import { taskApi } from '../api/taskApi';

/** @param {import('./prefetcher').PrefetchContext} context */
const prefetchChains = async ({ fetchQuery, cacheRecords }) => {
  const page = await fetchQuery(chainApi.endpoints.listChains, {});
  await cacheRecords(chainApi.endpoints.getChain, page?.items ?? []);
};

/** A task opens from its list item, so the lists are enough to work on it. */
const prefetchOpenTasks = async ({ fetchQuery, membership }) => {
  await fetchQuery(taskApi.endpoints.listTasks, { status: 'open', assigneeUid: membership.uid });
  await fetchQuery(taskApi.endpoints.listTasks, { status: 'open' });
};

export const WORKING_SET = [prefetchChains, prefetchOpenTasks];
