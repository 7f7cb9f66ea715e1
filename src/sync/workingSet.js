// What a user needs offline without having opened it. Arguments match those of the pages.

import { chainApi } from '../api/chainApi';
import { messageApi } from '../api/messageApi';
import { taskApi } from '../api/taskApi';
import { planApi } from '../api/planApi';
import { salesApi } from '../api/salesApi';
import { storeApi } from '../api/storeApi';

const DETAILED_PLAN_COUNT = 10;
const RECENT_CONVERSATION_COUNT = 10;

/** @param {import('./prefetcher').PrefetchContext} context */
const prefetchChains = async ({ fetchQuery }) => {
  await fetchQuery(chainApi.endpoints.listChains, {});
};

/** Each listed plan opens and takes entries; those furthest behind also have their details. */
const prefetchActivePlans = async ({ fetchQuery, permissions }) => {
  const dashboard = await fetchQuery(planApi.endpoints.getDashboard);
  if (!permissions.canReadPlans) return;
  const page = await fetchQuery(planApi.endpoints.listPlans, {});
  const activePlans = dashboard?.plans ?? [];
  const plans = [...activePlans, ...(page?.items ?? [])];

  const chainIds = plans.filter(({ status }) => status === 'active').map(({ chainId }) => chainId);
  for (const chainId of new Set(chainIds)) {
    await fetchQuery(storeApi.endpoints.listStoreOptions, chainId);
  }
  for (const { id: planId } of activePlans.slice(0, DETAILED_PLAN_COUNT)) {
    await fetchQuery(salesApi.endpoints.listDailyTotals, { planId });
    await fetchQuery(salesApi.endpoints.listStoreTotals, { planId });
    await fetchQuery(salesApi.endpoints.listPlanEntries, { planId });
  }
};

/** A task opens from its list item, so the lists are enough to work on it. */
const prefetchOpenTasks = async ({ fetchQuery, membership }) => {
  await fetchQuery(taskApi.endpoints.listTasks, { status: 'open', assigneeUid: membership.uid });
  await fetchQuery(taskApi.endpoints.listTasks, { status: 'open' });
};

const prefetchRecentConversations = async ({ fetchQuery }) => {
  const page = await fetchQuery(messageApi.endpoints.listConversations, {});
  const conversations = page?.items ?? [];
  for (const { id } of conversations.slice(0, RECENT_CONVERSATION_COUNT)) {
    await fetchQuery(messageApi.endpoints.listMessages, id);
  }
};

export const WORKING_SET = [
  prefetchChains,
  prefetchOpenTasks,
  prefetchActivePlans,
  prefetchRecentConversations,
];
