// What a user needs offline without having opened it. Arguments match those of the pages.

import { chainApi } from '../api/chainApi';
import { messageApi } from '../api/messageApi';
import { taskApi } from '../api/taskApi';

const RECENT_CONVERSATION_COUNT = 10;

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

const prefetchRecentConversations = async ({ fetchQuery, cacheRecords }) => {
  const page = await fetchQuery(messageApi.endpoints.listConversations, {});
  const conversations = page?.items ?? [];
  await cacheRecords(messageApi.endpoints.getConversation, conversations);
  for (const { id } of conversations.slice(0, RECENT_CONVERSATION_COUNT)) {
    await fetchQuery(messageApi.endpoints.listMessages, id);
  }
};

export const WORKING_SET = [prefetchChains, prefetchOpenTasks, prefetchRecentConversations];
