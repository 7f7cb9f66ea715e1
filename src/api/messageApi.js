import { mergeLatestMessages } from '../utilities/messages';
import { api, buildListTag, definePagedList } from './api';
import { sendRequest } from './sendRequest';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MESSAGES_URL = '/conversations/{id}/messages';

// A conversation takes its title, and its readers, from a task or a member.
const LIST_TAGS = ['conversation', 'task', 'member'].map(buildListTag);

const provideConversationTags = (_result, _error, id) => [
  { type: 'conversation', id },
  { type: 'task', id },
  buildListTag('member'),
];

/** A task's conversation has the task's id. Messages are sent through the write queue. */
export const messageApi = api.injectEndpoints({
  endpoints: build => ({
    listConversations: definePagedList(build, {
      /** @param {{kind?: Schemas['ConversationKind'], isUnread?: boolean}} query */
      query: query => ({ url: '/conversations', query }),
      providesTags: LIST_TAGS,
    }),
    getUnreadCount: build.query({
      query: () => ({ url: '/conversations/unread-count' }),
      providesTags: LIST_TAGS,
    }),
    getConversation: build.query({
      query: id => ({ url: '/conversations/{id}', path: { id } }),
      providesTags: provideConversationTags,
    }),
    // Not a paged list, which would refetch every loaded page for each new message.
    listMessages: build.query({
      query: id => ({ url: MESSAGES_URL, path: { id } }),
      merge: mergeLatestMessages,
      providesTags: provideConversationTags,
    }),
    openDirectConversation: build.mutation({
      /** @param {Schemas['ConversationCreate']} body */
      query: body => ({ method: 'POST', url: '/conversations', body }),
      invalidatesTags: [buildListTag('conversation')],
    }),
    markConversationRead: build.mutation({
      /** @param {{id: string} & Schemas['ReadReceipt']} receipt */
      query: ({ id, ...body }) => ({
        method: 'POST',
        url: '/conversations/{id}/read',
        path: { id },
        body,
      }),
      invalidatesTags: [buildListTag('conversation')],
    }),
  }),
});

export const { useMarkConversationReadMutation, useOpenDirectConversationMutation } = messageApi;

/** Appends the page at `cursor` to `listMessages`. Rejects with an ApiError. */
export const loadEarlierMessages = (id, cursor) => async dispatch => {
  const request = { url: MESSAGES_URL, path: { id }, query: { cursor } };
  const { data: page, error } = await dispatch(sendRequest(request));
  if (error) throw error;
  dispatch(
    messageApi.util.updateQueryData('listMessages', id, loaded =>
      // A refetch can replace the loaded messages while the request runs.
      loaded.nextCursor === cursor ? { ...page, items: [...loaded.items, ...page.items] } : loaded
    )
  );
};
