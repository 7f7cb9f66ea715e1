import { createApiClient } from '../../src/api/client';
import { networkTransport } from '../../src/api/transport';
import { createVersionedStorage } from '../../src/sync/versionedStorage';
import accounts from '../accounts.json';

/** Signs in with the dev server's code, and stores the session as the app would. */
export const signInAs = async (email, { platform, apiUrl }) => {
  const callApi = createApiClient({ apiUrl, transport: networkTransport });
  await callApi({ method: 'POST', url: '/auth/code', body: { email } });
  const { data: sent } = await callApi({ url: '/dev/sign-in-code', query: { email } });
  const body = { email, code: sent.code };
  const { data } = await callApi({ method: 'POST', url: '/auth/verify', body });

  await Promise.all([platform.queueStorage.clear(), platform.sessionStorage.clear()]);
  await createVersionedStorage(platform.sessionStorage).saveMany({
    session: { token: data.token, profile: data.profile },
    settings: { language: data.profile.language, ownerId: data.profile.id },
  });
};

/** Adds a button to `container` for the first demo account of each role. */
export const renderAccountButtons = container => {
  const roles = [...new Set(accounts.map(({ role }) => role))];
  const buttons = roles.map(role => {
    const { email, name } = accounts.find(account => account.role === role);
    const button = document.createElement('button');
    button.textContent = `${name}, ${role.replace('_', ' ')}`;
    button.onclick = () => window.location.assign(`?account=${encodeURIComponent(email)}`);
    return button;
  });
  container.append('Sign in as', ...buttons);
};
