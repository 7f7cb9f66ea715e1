import { api, buildChangeTags, buildListTag, definePagedList, defineWholeList } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const chainApi = api.injectEndpoints({
  endpoints: build => ({
    listChains: definePagedList(build, {
      /** @param {{search?: string, archived?: boolean}} query */
      query: query => ({ url: '/chains', query }),
      providesTags: [buildListTag('chain'), buildListTag('store')],
    }),
    listChainOptions: defineWholeList(build, {
      query: () => ({ url: '/chains' }),
      mapItem: ({ id, name }) => ({ id, name }),
      providesTags: [buildListTag('chain')],
    }),
    getChain: build.query({
      query: id => ({ url: '/chains/{id}', path: { id } }),
      providesTags: (_result, _error, id) => [{ type: 'chain', id }, buildListTag('store')],
    }),
    createChain: build.mutation({
      /** @param {Schemas['ChainCreate']} body */
      query: body => ({ method: 'POST', url: '/chains', body }),
      invalidatesTags: [buildListTag('chain')],
    }),
    updateChain: build.mutation({
      /** @param {{id: string} & Schemas['ChainUpdate']} changes */
      query: ({ id, ...body }) => ({ method: 'PATCH', url: '/chains/{id}', path: { id }, body }),
      // Stores, plans and tasks show the chain's name.
      invalidatesTags: (_result, _error, { id }) => [
        ...buildChangeTags('chain', id),
        'store',
        'plan',
        'task',
      ],
    }),
  }),
});

export const { useCreateChainMutation, useUpdateChainMutation } = chainApi;
