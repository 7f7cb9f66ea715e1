import { advanceClock, startStore } from '../../test/startStore';
import { createWorkspace } from '../../test/workspace';
import { signOut } from '../actions/sessionActions';
import { storeApi } from '../api/storeApi';

const { getStore } = storeApi.endpoints;

/** Starts with Store 12 open, then renames it on the server. */
const startWithOpenStore = async () => {
  const workspace = await createWorkspace();
  const app = await startStore(workspace);
  await app.dispatch(getStore.initiate(workspace.store.id));
  await advanceClock();
  workspace.store.name = 'Leeds Central';
  const getShownName = () => getStore.select(workspace.store.id)(app.getState()).data.name;
  return { ...workspace, app, getShownName, sockets: workspace.api.sockets };
};

const receiveMessage = async (socket, message) => {
  socket.onmessage({ data: JSON.stringify(message) });
  await advanceClock();
};

test('the token is the first message and is not in the URL', async () => {
  const { app, sockets } = await startWithOpenStore();

  expect(sockets[0].url).toBe('wss://api.test/events');
  expect(JSON.parse(sockets[0].sentMessages[0]).token).toBe(app.getState().session.token);
});

test('a change refetches the open resource', async () => {
  const { sockets, store, getShownName } = await startWithOpenStore();

  await receiveMessage(sockets[0], {
    type: 'changes',
    changes: [{ resource: 'store', id: store.id }],
  });

  expect(getShownName()).toBe('Leeds Central');
});

test('a change to another resource leaves the open one alone', async () => {
  const { sockets, getShownName } = await startWithOpenStore();

  await receiveMessage(sockets[0], {
    type: 'changes',
    changes: [{ resource: 'store', id: 'other' }],
  });

  expect(getShownName()).toBe('Store 12');
});

test('a slow request does not delay the refetch', async () => {
  const { api, app, sockets, store, getShownName } = await startWithOpenStore();
  api.intercept('listStores', () => new Promise(() => {}));
  app.dispatch(storeApi.endpoints.listStores.initiate({}));

  await receiveMessage(sockets[0], {
    type: 'changes',
    changes: [{ resource: 'store', id: store.id }],
  });

  expect(getShownName()).toBe('Leeds Central');
});

test('a reconnect refetches what was missed', async () => {
  const { sockets, getShownName } = await startWithOpenStore();

  sockets[0].onclose({ code: 1006 });
  await advanceClock(1000);

  expect(getShownName()).toBe('Leeds Central');
});

test('each failed attempt doubles the delay', async () => {
  const { api, sockets } = await startWithOpenStore();
  api.setSocketAvailable(false);
  for (const delayMs of [1000, 2000, 4000]) {
    sockets.at(-1).onclose({ code: 1006 });
    await advanceClock(delayMs);
  }

  sockets.at(-1).onclose({ code: 1006 });
  await advanceClock(3999);

  expect(sockets).toHaveLength(4);
});

test('a silent socket is replaced', async () => {
  const { sockets } = await startWithOpenStore();

  await advanceClock(61000);

  expect(sockets).toHaveLength(2);
});

test('a socket closed for a revoked session signs the user out', async () => {
  const { app, db, sockets } = await startWithOpenStore();
  db.sessions.pop();

  sockets[0].onclose({ code: 4401 });
  await advanceClock();

  expect(app.getState().session.token).toBeNull();
});

test('no socket opens after sign-out', async () => {
  const { app, sockets } = await startWithOpenStore();

  await app.dispatch(signOut());
  await advanceClock(120000);

  expect(sockets).toHaveLength(1);
});
