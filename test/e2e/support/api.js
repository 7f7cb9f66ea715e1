// Sets up records through the real API.

import { randomUUID } from 'node:crypto';

export const generateEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

const createClient = (request, token) => {
  const sendRequest = method => async (url, data) => {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await request.fetch(`/api${url}`, {
      method,
      data,
      headers,
      failOnStatusCode: true,
    });
    return response.status() === 204 ? null : response.json();
  };
  return {
    get: sendRequest('GET'),
    post: sendRequest('POST'),
    patch: sendRequest('PATCH'),
    delete: sendRequest('DELETE'),
  };
};

export const getSignInCode = async (request, email) =>
  (await createClient(request).get(`/dev/sign-in-code?email=${encodeURIComponent(email)}`)).code;

/** Resolves to `{email, get, post, patch, delete}`, whose methods resolve to the reply's JSON. */
export const signInToApi = async (request, email = generateEmail()) => {
  const anonymous = createClient(request);
  await anonymous.post('/auth/code', { email });
  const code = await getSignInCode(request, email);
  const { token } = await anonymous.post('/auth/verify', { email, code });
  return { email, ...createClient(request, token) };
};

/** Creates an empty organisation, and resolves to its manager's client. */
export const createManager = async request => {
  const manager = await signInToApi(request);
  await manager.patch('/me', { name: 'Maya Okafor' });
  await manager.post('/organisations', {
    name: 'Alder Pharma',
    country: 'GB',
    timeZone: 'Europe/London',
  });
  return manager;
};

/** Resolves to `{manager, chain, store}`: North Line with Store 12, in a new organisation. */
export const createWorkspace = async request => {
  const manager = await createManager(request);
  const chain = await manager.post('/chains', { name: 'North Line' });
  const store = await manager.post('/stores', {
    chainId: chain.id,
    name: 'Store 12',
    city: 'Leeds',
    externalCode: '0012',
  });
  return { manager, chain, store };
};

/** Invites a new user, who accepts. Resolves to their client, with their `uid`. */
export const addMember = async (request, manager, { name, ...scope }) => {
  const member = await signInToApi(request);
  const invite = await manager.post('/invites', { email: member.email, ...scope });
  await member.post(`/invites/${invite.id}/accept`);
  const { membership } = await member.patch('/me', { name });
  return { ...member, uid: membership.uid };
};
