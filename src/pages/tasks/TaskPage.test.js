import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { fillField, pressLabel, pressText } from '../../../test/renderApp';
import { openTask } from '../../../test/taskWorkspace';

const ACTION_PATTERN = /^(Start task|Start again|Submit for review|Reject|Approve)$/;

test.each([
  ['store_employee', 'new', ['Start task']],
  ['store_employee', 'in_progress', ['Submit for review']],
  ['store_employee', 'submitted', []],
  ['store_employee', 'rejected', ['Start again']],
  ['manager', 'new', []],
  ['manager', 'submitted', ['Reject', 'Approve']],
  ['rep', 'submitted', []],
])('a %s on a %s task is offered %j', async (role, status, expected) => {
  await openTask(role, { status });
  await screen.findByText('History');

  const labels = screen.queryAllByText(ACTION_PATTERN).map(({ props }) => props.children);

  expect(labels).toEqual(expected);
});

test('a double tap on Approve sends one change', async () => {
  const { api } = await openTask('manager', { status: 'submitted' });

  const button = await screen.findByText('Approve');
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

  await screen.findByText('Approved by you');
  expect(api.getCalls('changeTaskStatus')).toHaveLength(1);
});

test('a rejection without a reason is blocked', async () => {
  const { api } = await openTask('manager', { status: 'submitted' });
  await pressText('Reject');

  await fillField('Reason', '  ');
  await pressText('Reject and send back');

  expect(await screen.findByText(/^Give a reason/)).toBeOnTheScreen();
  expect(api.getCalls('changeTaskStatus')).toEqual([]);
});

test('a rejection is sent with its reason', async () => {
  const { task } = await openTask('manager', { status: 'submitted' });
  await pressText('Reject');

  await fillField('Reason', 'The poster is hidden');
  await pressText('Reject and send back');

  await waitFor(() => expect(task.rejectReason).toBe('The poster is hidden'));
});

test('the assignee still sees the reason while redoing the task', async () => {
  await openTask('store_employee', { status: 'rejected', rejectReason: 'The poster is hidden' });

  await pressText('Start again');

  await screen.findByText('Submit for review');
  expect(screen.getByText('The poster is hidden')).toBeOnTheScreen();
});

test('cancelling asks first', async () => {
  const { task } = await openTask('manager');
  await pressLabel('More actions');
  await pressText('Cancel task');

  await screen.findByText('Cancel this task?');
  expect(task.status).toBe('new');
  await pressText('Cancel task');

  await waitFor(() => expect(task.status).toBe('cancelled'));
});

test('a leaver’s task can be reassigned from its notice', async () => {
  const { task, managerUid } = await openTask('manager', { needsReassignment: true });

  await pressText('Reassign');
  await pressLabel(/^Assignee:/);
  await pressText('Maya Okafor');
  await pressText('Save');

  await waitFor(() => expect(task.assigneeUid).toBe(managerUid));
});

test('a task that is no longer accessible hides the list’s copy too', async () => {
  const { api } = await openTask('store_employee');
  api.intercept('getTask', () => buildErrorResponse(404, 'not_found'));
  api.intercept('changeTaskStatus', () => buildErrorResponse(404, 'not_found'));

  await pressText('Start task');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
