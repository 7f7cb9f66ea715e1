import { api, buildChangeTags, buildListTag, definePagedList } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

const getChangeTags = (_result, _error, { id }) => buildChangeTags('plan', id);

export const planApi = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query({
      query: () => ({ url: '/dashboard' }),
      providesTags: ['plan', 'chain', 'task', 'conversation'].map(buildListTag),
    }),
    listPlans: definePagedList(build, {
      /** @param {{search?, status?: Schemas['PlanStatus'], chainId?, storeId?}} query */
      query: query => ({ url: '/plans', query }),
      providesTags: [buildListTag('plan')],
    }),
    getPlan: build.query({
      query: id => ({ url: '/plans/{id}', path: { id } }),
      providesTags: (_result, _error, id) => [{ type: 'plan', id }],
    }),
    listProducts: build.query({
      /** @param {{search?: string, limit?: number}} query */
      query: query => ({ url: '/products', query }),
      providesTags: [buildListTag('plan')],
    }),
    createPlan: build.mutation({
      /** @param {Schemas['PlanCreate']} body */
      query: body => ({ method: 'POST', url: '/plans', body }),
      invalidatesTags: [buildListTag('plan')],
    }),
    updatePlan: build.mutation({
      /** @param {{id: string} & Schemas['PlanUpdate']} changes */
      query: ({ id, ...body }) => ({ method: 'PATCH', url: '/plans/{id}', path: { id }, body }),
      invalidatesTags: getChangeTags,
    }),
    changePlanStatus: build.mutation({
      /** @param {{id: string} & Schemas['PlanStatusChange']} change */
      query: ({ id, ...body }) => ({
        method: 'POST',
        url: '/plans/{id}/status',
        path: { id },
        body,
      }),
      invalidatesTags: getChangeTags,
    }),
    deletePlan: build.mutation({
      query: id => ({ method: 'DELETE', url: '/plans/{id}', path: { id } }),
      invalidatesTags: [buildListTag('plan')],
    }),
  }),
});

export const {
  useChangePlanStatusMutation,
  useCreatePlanMutation,
  useDeletePlanMutation,
  useUpdatePlanMutation,
} = planApi;
