// The app's real store and queue against the real server, under injected faults.
// WRITE_COUNT and SEED choose the run. The seed fixes the random sequence, not the network's timing.

import { randomUUID } from 'node:crypto';

import { randomLcg } from 'd3-random';

import { enqueueWriteWithFiles } from '../../src/actions/attachmentActions';
import { completeSignIn } from '../../src/actions/sessionActions';
import { createApiClient } from '../../src/api/client';
import { selectIsSignedIn } from '../../src/selectors/session';
import { selectFailedWrites, selectPendingWrites } from '../../src/selectors/writeQueue';
import { addDays, getDateInZone } from '../../src/utilities/dates';
import { startDevServer } from './devServer';
import { createUnreliablePhone } from './unreliablePhone';

const WRITE_COUNT = Number(process.env.WRITE_COUNT ?? 100);
const SEED = Number(process.env.SEED ?? 1);
const TASK_COUNT = 10;
const TIMEOUT_MS = 900_000;
const NEXT_TASK_STATUSES = {
  new: 'in_progress',
  in_progress: 'submitted',
  submitted: 'rejected',
  rejected: 'in_progress',
};

/** A fault-free client, for setting up and for reading the result. */
const createManagerClient = apiUrl => {
  const callApi = createApiClient({ apiUrl, transport: { fetch } });
  const email = 'simulation@example.com';
  let token;

  const request = async (method, url, options) => {
    const { data, error } = await callApi({ method, url, ...options }, token);
    if (error) throw new Error(`${method} ${url} failed: ${JSON.stringify(error)}`);
    return data;
  };
  const get = (url, query) => request('GET', url, { query });
  const post = (url, body) => request('POST', url, { body });

  const listAll = async (url, cursor) => {
    const { items, nextCursor } = await get(url, { limit: 200, cursor });
    return nextCursor ? [...items, ...(await listAll(url, nextCursor))] : items;
  };

  const signIn = async () => {
    await post('/auth/code', { email });
    const { code } = await get('/dev/sign-in-code', { email });
    const session = await post('/auth/verify', { email, code });
    token = session.token;
    return session;
  };
  return { get, post, listAll, signIn };
};

const createRecords = async client => {
  const today = getDateInZone('UTC');
  const period = { startDate: addDays(today, -5), endDate: addDays(today, 5) };
  await client.signIn();
  await client.post('/organisations', { name: 'Alder Pharma', country: 'GB', timeZone: 'UTC' });
  const { membership } = await client.get('/me');
  const { id: chainId } = await client.post('/chains', { name: 'North Line' });
  const store = await client.post('/stores', { chainId, name: 'Store 12' });
  const planFields = { chainId, product: 'Vitamin D3', metric: 'units', target: 1e6, ...period };
  const plan = await client.post('/plans', planFields);
  await client.post(`/plans/${plan.id}/status`, { status: 'active' });

  const tasks = [];
  while (tasks.length < TASK_COUNT) {
    const fields = { title: 'Display', type: 'display', dueDate: today, storeIds: [store.id] };
    const { items } = await client.post('/tasks', { ...fields, assigneeUid: membership.uid });
    tasks.push(items[0]);
  }
  return { today, store, plan, tasks };
};

const generateWrites = ({ today, store, plan, tasks }, random) => {
  const statuses = new Map(tasks.map(({ id }) => [id, 'new']));

  return Array.from({ length: WRITE_COUNT }, (_, index) => {
    const id = randomUUID();
    const taskId = tasks[Math.floor(random() * tasks.length)].id;
    const choice = random();
    if (choice < 1 / 3) {
      const payload = { planId: plan.id, storeId: store.id, date: today, value: index };
      return { id, kind: 'salesEntry', payload, fileCount: 0 };
    }
    if (choice < 2 / 3) {
      const payload = { conversationId: taskId, text: `Message ${index}` };
      return { id, kind: 'message', payload, fileCount: random() < 0.2 ? 1 : 0 };
    }
    const expectedStatus = statuses.get(taskId);
    const status = NEXT_TASK_STATUSES[expectedStatus];
    statuses.set(taskId, status);
    const reason = status === 'rejected' ? 'Again, please' : undefined;
    const payload = { taskId, expectedStatus, status, reason };
    return { id, kind: 'taskStatus', payload, fileCount: status === 'submitted' ? 2 : 0 };
  });
};

/** Returns `{id, fileCount}` of every stored entry, message and task event, oldest first. */
const readStoredWrites = async (client, { plan, tasks }) => {
  const records = await client.listAll(`/plans/${plan.id}/entries`);
  for (const { id } of tasks) {
    const { events } = await client.get(`/tasks/${id}`);
    records.push(...events.filter(({ status }) => status !== 'new'));
    records.push(...(await client.listAll(`/conversations/${id}/messages`)));
  }
  const getTime = record => Date.parse(record.sentAt ?? record.createdAt);
  return records
    .sort((first, second) => getTime(first) - getTime(second))
    .map(({ id, attachments = [] }) => ({ id, fileCount: attachments.length }));
};

let server;

beforeAll(async () => {
  server = await startDevServer();
}, TIMEOUT_MS);

afterAll(() => server.stop());

test(
  `${WRITE_COUNT} writes each reach the server once and in order (seed ${SEED})`,
  async () => {
    const random = randomLcg(SEED);
    const client = createManagerClient(server.apiUrl);
    const records = await createRecords(client);
    const writes = generateWrites(records, random);
    const phone = createUnreliablePhone({ apiUrl: server.apiUrl, random });

    const getSignedInApp = async () => {
      const app = await phone.getApp();
      if (selectIsSignedIn(app.getState())) return app;
      await phone.completesBeforeCrash(app.dispatch(completeSignIn(await client.signIn())));
      return getSignedInApp();
    };

    // A user whose save was cut short by a crash enters it again, unless it shows as pending.
    const saveWrite = async ({ fileCount, ...write }) => {
      const app = await getSignedInApp();
      const files = Array.from({ length: fileCount }, () => ({
        id: randomUUID(),
        ...phone.platform.files.createFile({ name: 'count.txt', mime: 'text/plain' }),
      }));
      const isSaved =
        (await phone.completesBeforeCrash(app.dispatch(enqueueWriteWithFiles(write, files)))) ||
        (await phone.platform.queueStorage.getItem(write.id));
      if (!isSaved) await saveWrite({ fileCount, ...write });
    };

    for (const write of writes) {
      await saveWrite(write);
      while (random() < 0.9) await phone.tick();
    }
    while (selectPendingWrites((await getSignedInApp()).getState()).length > 0) await phone.tick();
    const failedWrites = selectFailedWrites((await phone.getApp()).getState());
    phone.stop();

    process.stdout.write(`Injected faults: ${JSON.stringify(phone.faultCounts)}\n`);
    expect(failedWrites).toEqual([]);
    expect(await readStoredWrites(client, records)).toEqual(
      writes.map(({ id, fileCount }) => ({ id, fileCount }))
    );
  },
  TIMEOUT_MS
);
