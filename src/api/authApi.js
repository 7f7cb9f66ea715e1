import { api } from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const { useRequestCodeMutation, useVerifyCodeMutation } = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({
      /** @param {Schemas['CodeRequest']} body */
      query: body => ({ method: 'POST', url: '/auth/code', body }),
    }),
    verifyCode: build.mutation({
      /** @param {Schemas['CodeVerification']} body */
      query: body => ({ method: 'POST', url: '/auth/verify', body }),
    }),
  }),
});
