import { AppState } from 'react-native';

import { buildErrorResponse } from '../../test/fakeApi';
import { addPlan } from '../../test/fakeApi/handlers/plans';
import { WRITE_EXAMPLES } from '../../test/queuedWrites';
import { advanceClock, startStore } from '../../test/startStore';
import { createWorkspace } from '../../test/workspace';
import { signOut } from '../actions/sessionActions';
import { planApi } from '../api/planApi';
import { selectWrites } from '../selectors/writeQueue';

let workspace;
let app;

const countCalls = operationId => workspace.api.getCalls(operationId).length;

/** Resolves to how many calls of `operationId` follow `action` within ten seconds. */
const countCallsAfter = async (operationId, action) => {
  const initialCount = countCalls(operationId);
  await action();
  await advanceClock(10000);
  return countCalls(operationId) - initialCount;
};

const changeAppState = (...appStates) => {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(appState => listener(appState));
};

const returnFromBackground = () => changeAppState('background', 'active');

const enqueueEntry = value => app.dispatch(WRITE_EXAMPLES['sales entry'].enqueue(workspace, value));

const enqueueEntriesOffline = async (...values) => {
  workspace.platform.network.setConnected(false);
  for (const value of values) await enqueueEntry(value);
  await advanceClock();
};

const restart = async () => {
  app.stop();
  app = await startStore(workspace);
};

const dropConnection = () => Promise.reject(new TypeError('Network request failed'));

beforeEach(async () => {
  workspace = await createWorkspace();
  const plan = addPlan(workspace.db);
  app = await startStore(workspace);
  await advanceClock();
  await app.dispatch(planApi.endpoints.getPlan.initiate(plan.id));
});

afterEach(() => app.stop());

describe('with a plan open', () => {
  test.each(['getProfile', 'getPlan'])('a return from the background calls %s once', async id => {
    expect(await countCallsAfter(id, returnFromBackground)).toBe(1);
  });

  test('a return from the background refetches without the socket', async () => {
    workspace.api.setSocketAvailable(false);

    expect(await countCallsAfter('getPlan', returnFromBackground)).toBe(1);
  });

  test('a system prompt refetches nothing', async () => {
    expect(await countCallsAfter('getPlan', () => changeAppState('inactive', 'active'))).toBe(0);
  });

  test('a change of signal strength refetches nothing', async () => {
    expect(await countCallsAfter('getPlan', workspace.platform.network.refresh)).toBe(0);
  });

  test('the replay of three entries refetches once', async () => {
    await enqueueEntriesOffline(1, 2, 3);

    const reconnect = () => workspace.platform.network.setConnected(true);

    expect(await countCallsAfter('getPlan', reconnect)).toBe(1);
  });

  test('a slow write does not hold back a refresh', async () => {
    workspace.api.intercept('addEntry', () => new Promise(() => {}));
    await enqueueEntry(1);

    expect(await countCallsAfter('getPlan', returnFromBackground)).toBe(1);
  });

  test('a sent entry stays on screen while the refetch fails', async () => {
    workspace.api.intercept('getPlan', dropConnection);

    await enqueueEntry(1);
    await advanceClock();

    expect(selectWrites(app.getState())).toMatchObject([{ status: 'sent' }]);
  });

  test('a dropped refetch is retried although a later request succeeded', async () => {
    await app.dispatch(planApi.endpoints.getDashboard.initiate());
    const restore = workspace.api.intercept('getPlan', () => {
      restore();
      return dropConnection();
    });

    expect(await countCallsAfter('getPlan', returnFromBackground)).toBe(2);
  });

  test('a sent entry is released once a refetch succeeds', async () => {
    const restore = workspace.api.intercept('getPlan', dropConnection);
    await enqueueEntry(1);
    await advanceClock();

    restore();
    await advanceClock(1000);

    expect(selectWrites(app.getState())).toEqual([]);
  });
});

test('the socket reopens after a return from the background during a sync', async () => {
  workspace.api.intercept('getPlan', async respond => {
    await new Promise(resolve => {
      setTimeout(resolve, 1000);
    });
    return respond();
  });
  app.syncNow();
  await advanceClock();

  returnFromBackground();
  await advanceClock(1000);

  expect(workspace.api.sockets.at(-1).isClosed).toBe(false);
});

test('a start that meets a server error still sends the queue later', async () => {
  await enqueueEntriesOffline(300);
  app.stop();
  workspace.platform.network.setConnected(true);
  const restore = workspace.api.intercept('getProfile', () => buildErrorResponse(503, 'busy'));
  await restart();
  await advanceClock();

  restore();
  await advanceClock(1000);

  expect(workspace.db.entries).toMatchObject([{ value: 300 }]);
});

test('a refused profile request is retried only with backoff', async () => {
  workspace.api.intercept('getProfile', () => buildErrorResponse(403, 'https_required'));

  expect(await countCallsAfter('getProfile', app.syncNow)).toBeLessThanOrEqual(5);
});

test('a restart does not prefetch what is still fresh', async () => {
  expect(await countCallsAfter('listChains', restart)).toBe(0);
});

test('a sync prefetches what is older than five minutes', async () => {
  jest.setSystemTime(Date.now() + 5 * 60 * 1000);

  expect(await countCallsAfter('listChains', returnFromBackground)).toBe(1);
});

test('a server error does not count as a sync', async () => {
  const { lastSyncedAt } = app.getState().connection;
  workspace.api.intercept('getProfile', () => buildErrorResponse(500, 'internal_error'));
  await advanceClock(1000);

  await app.syncNow();

  expect(app.getState().connection.lastSyncedAt).toBe(lastSyncedAt);
});

test('sign-out forgets the time of the last sync', async () => {
  await app.dispatch(signOut());

  expect(app.getState().connection.lastSyncedAt).toBeNull();
});
