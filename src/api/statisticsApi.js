import { api, buildListTag } from './api';

export const statisticsApi = api.injectEndpoints({
  endpoints: build => ({
    getStatistics: build.query({
      /** @param {import('./schema').operations['getStatistics']['parameters']['query']} query */
      query: query => ({ url: '/statistics', query }),
      providesTags: [buildListTag('plan'), buildListTag('task')],
    }),
  }),
});
