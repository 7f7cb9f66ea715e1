import { api } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const { useUpdateProfileMutation, useCreateOrganisationMutation } = api.injectEndpoints({
  endpoints: build => ({
    updateProfile: build.mutation({
      /** @param {Schemas['ProfileUpdate']} body */
      query: body => ({ method: 'PATCH', url: '/me', body }),
    }),
    createOrganisation: build.mutation({
      /** @param {Schemas['OrganisationCreate']} body */
      query: body => ({ method: 'POST', url: '/organisations', body }),
    }),
  }),
});
