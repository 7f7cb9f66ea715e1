import { buildErrorResponse } from '../../test/fakeApi';
import { startSession } from '../../test/fakeApi/handlers/auth';
import { WRITE_EXAMPLES } from '../../test/queuedWrites';
import { advanceClock, startStore } from '../../test/startStore';
import { createWorkspace } from '../../test/workspace';
import { completeSignIn, signOut } from '../actions/sessionActions';
import { retryWrite } from '../actions/writeQueueActions';
import { selectFailedWrites, selectPendingWrites, selectWrites } from '../selectors/writeQueue';

const ONE_MINUTE_MS = 60000;

describe.each(Object.entries(WRITE_EXAMPLES))('a queued %s', (_name, example) => {
  let workspace;
  let app;

  const enqueue = label => app.dispatch(example.enqueue(workspace, label));
  const getStoredLabels = () => example.getStoredLabels(workspace);
  const intercept = interceptor => workspace.api.intercept(example.operationId, interceptor);

  const interceptOnce = interceptor => {
    const restore = intercept(respond => {
      restore();
      return interceptor(respond);
    });
  };

  const enqueueOffline = async (...labels) => {
    workspace.platform.network.setConnected(false);
    for (const label of labels) await enqueue(label);
    await advanceClock();
  };

  const reconnect = async () => {
    workspace.platform.network.setConnected(true);
    await advanceClock();
  };

  const restart = async () => {
    app.stop();
    app = await startStore(workspace);
    await advanceClock();
  };

  const signIn = async profile => {
    await app.dispatch(completeSignIn({ token: startSession(workspace.db, profile), profile }));
    await advanceClock();
  };

  beforeEach(async () => {
    workspace = await createWorkspace();
    app = await startStore(workspace);
    await advanceClock();
  });

  afterEach(() => app.stop());

  test('survives an offline restart and is sent on reconnect', async () => {
    await enqueueOffline(300, 150);
    await restart();

    await reconnect();

    expect(getStoredLabels()).toEqual([300, 150]);
  });

  test('is stored once when its response is lost and the app restarts', async () => {
    interceptOnce(respond => {
      respond();
      throw new TypeError('Network request failed');
    });
    await enqueue(300);
    await advanceClock();

    await restart();

    expect(workspace.api.getCalls(example.operationId)).toHaveLength(2);
    expect(getStoredLabels()).toEqual([300]);
  });

  test('waits after a 401 until the same user signs in', async () => {
    await enqueueOffline(300, 150);
    workspace.db.sessions.pop();
    await reconnect();

    await signIn(workspace.user);

    expect(getStoredLabels()).toEqual([300, 150]);
  });

  test('is deleted unsent when another user signs in', async () => {
    await enqueueOffline(300);
    workspace.db.sessions.pop();
    await reconnect();

    await signIn({ ...workspace.user, id: workspace.store.id });

    expect(getStoredLabels()).toEqual([]);
    expect(await workspace.platform.queueStorage.getAllKeys()).toEqual([]);
  });

  test('keeps its order when another is added during the replay', async () => {
    await enqueueOffline(1, 2, 3);
    interceptOnce(async respond => {
      await enqueue(4);
      return respond();
    });

    await reconnect();

    expect(getStoredLabels()).toEqual([1, 2, 3, 4]);
    expect(selectWrites(app.getState())).toEqual([]);
  });

  test('that is refused keeps its reason, and those behind it are sent', async () => {
    await enqueueOffline(1, 2, 3);
    interceptOnce(() => buildErrorResponse(422, 'invalid_request'));

    await reconnect();
    await restart();

    expect(getStoredLabels()).toEqual([2, 3]);
    expect(selectFailedWrites(app.getState())).toMatchObject([
      { error: { code: 'invalid_request' } },
    ]);
  });

  test('that was refused is sent by Retry', async () => {
    interceptOnce(() => buildErrorResponse(422, 'invalid_request'));
    await enqueue(1);
    await advanceClock();

    await app.dispatch(retryWrite(selectFailedWrites(app.getState())[0]));
    await advanceClock();

    expect(getStoredLabels()).toEqual([1]);
  });

  test.each([408, 429, 503])('stays pending while the server answers %i', async status => {
    intercept(() => buildErrorResponse(status, 'server_unavailable'));

    await enqueue(1);
    await advanceClock(5 * ONE_MINUTE_MS);

    expect(selectPendingWrites(app.getState())).toHaveLength(1);
  });

  test('is not sent after five 500s in a row', async () => {
    intercept(() => buildErrorResponse(500, 'server_error'));

    await enqueue(1);
    await advanceClock(ONE_MINUTE_MS);

    expect(workspace.api.getCalls(example.operationId)).toHaveLength(5);
    expect(selectFailedWrites(app.getState())).toHaveLength(1);
  });

  test('is rejected, and leaves nothing behind, if the disk write fails', async () => {
    const { queueStorage, files } = workspace.platform;
    jest.spyOn(queueStorage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

    await expect(enqueue(1)).rejects.toThrow('Disk full');

    expect([...selectWrites(app.getState()), ...files.getKeptKeys()]).toEqual([]);
  });

  test('is deleted with its files by sign-out', async () => {
    const { queueStorage, files } = workspace.platform;
    await enqueueOffline(1);

    await app.dispatch(signOut());

    expect([...(await queueStorage.getAllKeys()), ...files.getKeptKeys()]).toEqual([]);
  });
});
