import { addPlan } from '../../test/fakeApi/handlers/plans';
import { addEntry } from '../../test/fakeApi/handlers/sales';
import { createPhoto, WRITE_EXAMPLES } from '../../test/queuedWrites';
import { advanceClock, startStore } from '../../test/startStore';
import { createWorkspace } from '../../test/workspace';
import { enqueueWriteWithFiles } from '../actions/attachmentActions';
import { salesApi } from '../api/salesApi';
import { selectPendingWrites } from '../selectors/writeQueue';

const MAX_ATTACHMENT_BYTES = 716_800;

const enqueueEveryKind = async (app, workspace) => {
  workspace.platform.network.setConnected(false);
  for (const example of Object.values(WRITE_EXAMPLES)) {
    await app.dispatch(example.enqueue(workspace, 1));
  }
};

const restart = (app, workspace) => {
  app.stop();
  return startStore(workspace);
};

test('the queue is intact after five full-size photos and 9,300 browsed entries', async () => {
  const workspace = await createWorkspace();
  const { db, platform } = workspace;
  const plan = addPlan(db);
  Array.from({ length: 9300 }).forEach(() => addEntry(db, { value: 1 }));
  const app = await startStore(workspace);
  const { listPlanEntries } = salesApi.endpoints;
  let result = await app.dispatch(listPlanEntries.initiate({ planId: plan.id }));
  while (result.hasNextPage) {
    result = await app.dispatch(
      listPlanEntries.initiate({ planId: plan.id }, { direction: 'forward' })
    );
  }
  await enqueueEveryKind(app, workspace);
  const photos = Array.from({ length: 5 }, () => createPhoto(platform, MAX_ATTACHMENT_BYTES));
  await app.dispatch(enqueueWriteWithFiles({ kind: 'taskStatus', payload: {} }, photos));
  const expectedWrites = selectPendingWrites(app.getState());

  const restartedApp = await restart(app, workspace);

  expect(result.data.pages.flatMap(page => page.items)).toHaveLength(9300);
  expect(selectPendingWrites(restartedApp.getState())).toEqual(expectedWrites);
  expect(platform.files.getKeptKeys()).toEqual(expect.arrayContaining(photos.map(({ id }) => id)));
});

test('an unreadable cache is dropped without touching the queue', async () => {
  const workspace = await createWorkspace();
  const app = await startStore(workspace);
  await enqueueEveryKind(app, workspace);
  await workspace.platform.cacheStorage.setItem('oversized', 'x'.repeat(3_000_000));

  const restartedApp = await restart(app, workspace);

  expect(await workspace.platform.cacheStorage.getAllKeys()).toEqual([]);
  expect(selectPendingWrites(restartedApp.getState())).toHaveLength(5);
});

// Phones hold writes in this form. A later format must still send it.
test('a write stored in format version 1 is sent', async () => {
  const workspace = await createWorkspace();
  const plan = addPlan(workspace.db);
  const id = '7d7d3c0e-52a5-4a43-9d0e-3f1c5f0b7a11';
  const value = {
    id,
    kind: 'salesEntry',
    payload: { planId: plan.id, storeId: workspace.store.id, date: plan.startDate, value: 300 },
    fileKeys: [],
    ownerId: workspace.user.id,
    createdAt: '2027-03-18T09:41:00.000Z',
    sequence: 1,
    status: 'pending',
    serverErrorCount: 0,
  };
  await workspace.platform.queueStorage.setItem(id, JSON.stringify({ version: 1, value }));

  await startStore(workspace);
  await advanceClock();

  expect(workspace.db.entries).toMatchObject([{ id, value: 300 }]);
});
