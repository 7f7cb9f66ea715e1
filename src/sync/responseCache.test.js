import { buildErrorResponse } from '../../test/fakeApi';
import { advanceClock, startStore } from '../../test/startStore';
import { createWorkspace } from '../../test/workspace';
import { api } from '../api/api';
import { storeApi } from '../api/storeApi';
import {
  getCacheKey,
  MAX_CACHE_SIZE,
  MAX_RESPONSE_COUNT,
  MAX_RESPONSE_SIZE,
  saveResponse,
} from './responseCache';

const { getStore, listStores } = storeApi.endpoints;

const getCachedStore = (app, id) => app.getState().responseCache[getCacheKey(getStore, id)]?.data;

const startWithCachedStore = async () => {
  const workspace = await createWorkspace();
  const app = await startStore(workspace);
  await app.dispatch(getStore.initiate(workspace.store.id, { subscribe: false }));
  await advanceClock();
  return { workspace, app, storeId: workspace.store.id };
};

const restartOffline = (app, workspace) => {
  app.stop();
  workspace.platform.network.setConnected(false);
  return startStore(workspace);
};

const saveStores = async (app, count, size) => {
  for (let index = 0; index < count; index += 1) {
    await app.dispatch(saveResponse(getCacheKey(getStore, `${index}`), 'x'.repeat(size)));
  }
};

test('an invalidated response is still there after an offline restart', async () => {
  const { workspace, app, storeId } = await startWithCachedStore();
  app.dispatch(api.util.invalidateTags(['store']));

  const restartedApp = await restartOffline(app, workspace);

  expect(getCachedStore(restartedApp, storeId).name).toBe('Store 12');
});

test('a response that became inaccessible is evicted', async () => {
  const { workspace, app, storeId } = await startWithCachedStore();
  workspace.api.intercept('getStore', () => buildErrorResponse(404, 'not_found'));

  await app.dispatch(getStore.initiate(storeId, { forceRefetch: true }));

  expect(getCachedStore(app, storeId)).toBeUndefined();
});

test('a change of role clears the cache', async () => {
  const { workspace, app, storeId } = await startWithCachedStore();
  workspace.user.membership.role = 'rep';

  await app.syncNow();

  expect(await workspace.platform.cacheStorage.getItem(getCacheKey(getStore, storeId))).toBeNull();
});

test('a corrupt cache is dropped and the session stays', async () => {
  const { workspace, app } = await startWithCachedStore();
  await workspace.platform.cacheStorage.setItem('broken', '{"version":1,"val');

  const state = (await restartOffline(app, workspace)).getState();

  expect(state.responseCache).toEqual({});
  expect(state.session.profile.email).toBe(workspace.user.email);
});

test('a search is not cached', async () => {
  const { app } = await startWithCachedStore();

  await app.dispatch(listStores.initiate({ search: '12' }));

  expect(app.getState().responseCache[getCacheKey(listStores, { search: '12' })]).toBeUndefined();
});

test('a response over the size limit is not stored', async () => {
  const { app } = await startWithCachedStore();

  await saveStores(app, 1, MAX_RESPONSE_SIZE);

  expect(getCachedStore(app, '0')).toBeUndefined();
});

test('the oldest response is evicted past the count limit', async () => {
  const { workspace, app, storeId } = await startWithCachedStore();
  await advanceClock(1);

  await saveStores(app, MAX_RESPONSE_COUNT, 1);

  expect(getCachedStore(app, storeId)).toBeUndefined();
  expect(await workspace.platform.cacheStorage.getAllKeys()).toHaveLength(MAX_RESPONSE_COUNT);
});

test('the total size stays within its limit', async () => {
  const { app } = await startWithCachedStore();

  await saveStores(app, 20, MAX_RESPONSE_SIZE - 100);

  const sizes = Object.values(app.getState().responseCache).map(({ size }) => size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_CACHE_SIZE);
});
