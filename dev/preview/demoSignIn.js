import { createApiClient } from '../../src/api/client';
import { networkTransport } from '../../src/api/transport';
import { createVersionedStorage } from '../../src/sync/versionedStorage';
import accounts from '../accounts.json';

/** Signs in through the dev server's own route, and stores the session as the app would. */
export const signInAs = async (email, { platform, apiUrl }) => {
  const callApi = createApiClient({ apiUrl, transport: networkTransport });
  const { data } = await callApi({ method: 'POST', url: '/dev/session', body: { email } });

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
