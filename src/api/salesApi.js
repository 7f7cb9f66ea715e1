import { api, buildChangeTags, buildListTag, definePagedList } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

const getPlanTags = (_result, _error, { planId }) => [{ type: 'plan', id: planId }];

const getChangeTags = (_result, _error, { planId }) => buildChangeTags('plan', planId);

const createPlanQuery =
  url =>
  ({ planId, ...query }) => ({ url, path: { id: planId }, query });

const buildEntryRequest = ({ planId, entryId }) => ({
  url: '/plans/{id}/entries/{entryId}',
  path: { id: planId, entryId },
});

/** New entries go through the write queue: see `sync/writeKinds/salesEntry.js`. */
export const salesApi = api.injectEndpoints({
  endpoints: build => ({
    /** Takes `{planId, storeId?}`. */
    listDailyTotals: build.query({
      query: createPlanQuery('/plans/{id}/daily-totals'),
      providesTags: getPlanTags,
    }),
    /** Takes `{planId, search?, hasNoRecentFigures?, sortBy?, sortOrder?}`. */
    listStoreTotals: definePagedList(build, {
      query: createPlanQuery('/plans/{id}/store-totals'),
      providesTags: (...args) => [...getPlanTags(...args), buildListTag('store')],
    }),
    /** Takes `{planId, storeId?, startDate?, endDate?, includeVoided?}`. */
    listPlanEntries: definePagedList(build, {
      query: createPlanQuery('/plans/{id}/entries'),
      providesTags: getPlanTags,
    }),
    /** Takes `{storeId, startDate?, endDate?, includeVoided?}`. */
    listStoreEntries: definePagedList(build, {
      query: ({ storeId, ...query }) => ({
        url: '/stores/{id}/entries',
        path: { id: storeId },
        query,
      }),
      providesTags: [buildListTag('plan')],
    }),
    getEntry: build.query({ query: buildEntryRequest, providesTags: getPlanTags }),
    correctEntry: build.mutation({
      /** @param {{planId: string, entryId: string} & Schemas['EntryCorrection']} correction */
      query: ({ planId, entryId, ...body }) => ({
        ...buildEntryRequest({ planId, entryId }),
        method: 'PATCH',
        body,
      }),
      invalidatesTags: getChangeTags,
    }),
    voidEntry: build.mutation({
      query: ids => ({ ...buildEntryRequest(ids), method: 'DELETE' }),
      invalidatesTags: getChangeTags,
    }),
  }),
});

export const { useCorrectEntryMutation, useVoidEntryMutation } = salesApi;
