import { api, buildListTag, definePagedList, defineWholeList } from './api';

/** @typedef {import('./schema').operations['listContacts']['parameters']['query']} ContactFilter */

/** @param {ContactFilter} query */
const buildRequest = query => ({ url: '/contacts', query });

/** The people whom the user can assign or message. Every role can read them. */
export const contactApi = api.injectEndpoints({
  endpoints: build => ({
    listContacts: definePagedList(build, {
      query: buildRequest,
      providesTags: [buildListTag('member')],
    }),
    listContactOptions: defineWholeList(build, {
      query: buildRequest,
      mapItem: ({ uid, name, role, chainName }) => ({ uid, name, role, chainName }),
      providesTags: [buildListTag('member')],
    }),
  }),
});
