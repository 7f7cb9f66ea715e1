import { api, buildListTag, definePagedList } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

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
    listMessages: definePagedList(build, {
      query: id => ({ url: '/conversations/{id}/messages', path: { id } }),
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
