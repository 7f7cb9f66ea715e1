import { api, buildChangeTags, buildListTag, definePagedList, defineWholeList } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const storeApi = api.injectEndpoints({
  endpoints: build => ({
    listStores: definePagedList(build, {
      /** @param {{chainId?: string, search?: string, status?: Schemas['StoreStatus']}} query */
      query: query => ({ url: '/stores', query }),
      providesTags: [buildListTag('store')],
    }),
    listStoreOptions: defineWholeList(build, {
      query: chainId => ({ url: '/stores', query: { chainId, status: 'active' } }),
      mapItem: ({ id, name, city, externalCode }) => ({ id, name, city, externalCode }),
      providesTags: [buildListTag('store')],
    }),
    getStore: build.query({
      query: id => ({ url: '/stores/{id}', path: { id } }),
      providesTags: (_result, _error, id) => [{ type: 'store', id }],
    }),
    createStore: build.mutation({
      /** @param {Schemas['StoreCreate']} body */
      query: body => ({ method: 'POST', url: '/stores', body }),
      // A plan's table lists every active store.
      invalidatesTags: [buildListTag('store'), 'plan'],
    }),
    updateStore: build.mutation({
      /** @param {{id: string} & Schemas['StoreUpdate']} changes */
      query: ({ id, ...body }) => ({ method: 'PATCH', url: '/stores/{id}', path: { id }, body }),
      invalidatesTags: (_result, _error, { id }) => [
        ...buildChangeTags('store', id),
        'plan',
        'task',
      ],
    }),
  }),
});

export const { useCreateStoreMutation, useUpdateStoreMutation } = storeApi;
