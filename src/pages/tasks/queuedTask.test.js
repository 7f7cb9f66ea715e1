import { applyQueuedWrites } from './queuedTask';

const buildTask = fields => ({ id: 'task', status: 'new', rejectReason: null, ...fields });

const buildWrite = (expectedStatus, status, fields) => ({
  id: `write-${status}`,
  status: 'pending',
  payload: { taskId: 'task', expectedStatus, status },
  ...fields,
});

test('pending writes apply in order', () => {
  const writes = [buildWrite('new', 'in_progress'), buildWrite('in_progress', 'submitted')];

  expect(applyQueuedWrites(buildTask(), writes)).toMatchObject({
    status: 'submitted',
    writeStatus: 'pending',
  });
});

test('the server’s status wins over a write that expected another', () => {
  const task = buildTask({ status: 'cancelled' });

  expect(applyQueuedWrites(task, [buildWrite('new', 'in_progress')]).status).toBe('cancelled');
});

test('a refused write shows its badge and changes no status', () => {
  const write = buildWrite('new', 'in_progress', { status: 'failed' });

  expect(applyQueuedWrites(buildTask(), [write])).toMatchObject({
    status: 'new',
    writeStatus: 'failed',
  });
});

test('a write that is among the task’s events is not applied again', () => {
  const write = buildWrite('rejected', 'in_progress', { status: 'sent' });
  const task = buildTask({ status: 'rejected', events: [{ id: write.id }] });

  expect(applyQueuedWrites(task, [write]).status).toBe('rejected');
});

test('another task’s write is ignored', () => {
  const task = applyQueuedWrites(buildTask({ id: 'other' }), [buildWrite('new', 'in_progress')]);

  expect([task.status, task.writeStatus]).toEqual(['new', undefined]);
});
