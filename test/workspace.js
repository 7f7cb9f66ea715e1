import { createVersionedStorage } from '../src/sync/versionedStorage';
import { createFakeApi, FAKE_API_URL } from './fakeApi';
import { addOrganisation, addUser, buildMembership, startSession } from './fakeApi/handlers/auth';
import { addChain, addStore } from './fakeApi/handlers/chains';
import { createFakePlatform } from './fakePlatform';

/** A phone with nothing stored, and an empty fake API that follows its connectivity. */
export const createDevice = ({ deviceLocale } = {}) => {
  const platform = createFakePlatform({ deviceLocale });
  const api = createFakeApi({ isConnected: platform.network.isConnected });
  return { api, db: api.db, platform, apiUrl: FAKE_API_URL, transport: api.transport };
};

/** A device signed in as `role` to Alder Pharma, which has `chain` North Line and its `store`. */
export const createWorkspace = async ({ role = 'manager', profile, deviceLocale } = {}) => {
  const device = createDevice({ deviceLocale });
  const { db, platform } = device;
  const organisation = addOrganisation(db, {
    name: 'Alder Pharma',
    country: 'GB',
    timeZone: 'UTC',
  });
  const chain = addChain(db, { name: 'North Line' });
  const store = addStore(db, { chainId: chain.id, name: 'Store 12', city: 'Leeds' });
  const scope = {
    chain_coordinator: { chainId: chain.id },
    store_employee: { chainId: chain.id, storeIds: [store.id] },
  }[role];
  const user = addUser(db, {
    email: 'maya@example.com',
    name: 'Maya Okafor',
    language: deviceLocale?.languageCode ?? 'en',
    membership: buildMembership(organisation, { role, ...scope }),
    ...profile,
  });

  await createVersionedStorage(platform.sessionStorage).saveMany({
    session: { token: startSession(db, user), profile: user },
  });
  return { ...device, organisation, chain, store, user };
};
