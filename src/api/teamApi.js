import { api, buildChangeTags, buildListTag, definePagedList } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

// A member's tasks and conversations depend on their access, which can also revoke their invites.
const buildAccessChangeTags = id => [
  ...buildChangeTags('member', id),
  buildListTag('invite'),
  'task',
  'conversation',
];

export const teamApi = api.injectEndpoints({
  endpoints: build => ({
    listMembers: definePagedList(build, {
      /** @param {{search?: string}} query */
      query: query => ({ url: '/members', query }),
      providesTags: [buildListTag('member'), buildListTag('chain'), buildListTag('store')],
    }),
    getMember: build.query({
      query: id => ({ url: '/members/{id}', path: { id } }),
      providesTags: (_result, _error, id) => [{ type: 'member', id }],
    }),
    updateMember: build.mutation({
      /** @param {{id: string} & Schemas['Access']} changes */
      query: ({ id, ...body }) => ({ method: 'PATCH', url: '/members/{id}', path: { id }, body }),
      invalidatesTags: (_result, _error, { id }) => buildAccessChangeTags(id),
    }),
    removeMember: build.mutation({
      query: id => ({ method: 'DELETE', url: '/members/{id}', path: { id } }),
      invalidatesTags: (_result, _error, id) => buildAccessChangeTags(id),
    }),
    listInvites: definePagedList(build, {
      /** @param {{search?: string}} query */
      query: query => ({ url: '/invites', query }),
      providesTags: [buildListTag('invite')],
    }),
    createInvite: build.mutation({
      /** @param {Schemas['InviteCreate']} body */
      query: body => ({ method: 'POST', url: '/invites', body }),
      invalidatesTags: [buildListTag('invite')],
    }),
    revokeInvite: build.mutation({
      query: id => ({ method: 'DELETE', url: '/invites/{id}', path: { id } }),
      invalidatesTags: [buildListTag('invite')],
    }),
    listReceivedInvites: definePagedList(build, {
      query: () => ({ url: '/me/invites' }),
      providesTags: [buildListTag('invite'), buildListTag('member')],
      // No event announces an invite from another organisation, so every visit must ask.
      keepUnusedDataFor: 0,
    }),
    acceptInvite: build.mutation({
      query: id => ({ method: 'POST', url: '/invites/{id}/accept', path: { id } }),
      invalidatesTags: (_result, error) => (error ? [buildListTag('invite')] : []),
    }),
  }),
});

export const {
  useAcceptInviteMutation,
  useCreateInviteMutation,
  useRemoveMemberMutation,
  useRevokeInviteMutation,
  useUpdateMemberMutation,
} = teamApi;
