import { api, buildListTag } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const profileApi = api.injectEndpoints({
  endpoints: build => ({
    updateProfile: build.mutation({
      /** @param {Schemas['ProfileUpdate']} body */
      query: body => ({ method: 'PATCH', url: '/me', body }),
      invalidatesTags: ['member'],
    }),
    createOrganisation: build.mutation({
      /** @param {Schemas['OrganisationCreate']} body */
      query: body => ({ method: 'POST', url: '/organisations', body }),
    }),
    updateOrganisation: build.mutation({
      /** @param {{id: string} & Schemas['OrganisationUpdate']} changes */
      query: ({ id, ...body }) => ({
        method: 'PATCH',
        url: '/organisations/{id}',
        path: { id },
        body,
      }),
      // The time zone decides today's date, and so plan progress and overdue tasks.
      invalidatesTags: ['plan', 'task'],
    }),
    leaveOrganisation: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me/membership' }),
    }),
    previewDeletion: build.query({
      query: () => ({ url: '/me/deletion/preview' }),
      providesTags: [buildListTag('member')],
    }),
    cancelDeletion: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me/deletion' }),
    }),
  }),
});

export const {
  useCancelDeletionMutation,
  useCreateOrganisationMutation,
  useLeaveOrganisationMutation,
  useUpdateOrganisationMutation,
  useUpdateProfileMutation,
} = profileApi;
