import { screen } from '@testing-library/react-native';

import { pressLabel, pressText, renderApp } from '../../../test/renderApp';
import { createTaskWorkspace, openTasksTab } from '../../../test/taskWorkspace';

const openTwoTasks = async fields => {
  const workspace = await createTaskWorkspace();
  workspace.addStoreTask({ title: 'Shelf labels' });
  workspace.addStoreTask({ title: 'Stock count', ...fields(workspace) });
  await openTasksTab(workspace);
  await screen.findByText('Shelf labels');
};

const findTitles = async () =>
  (await screen.findAllByText(/Shelf labels|Stock count/)).map(({ props }) => props.children);

test('an employee without tasks is told that nothing is assigned, with no action', async () => {
  await openTasksTab(await createTaskWorkspace('store_employee'));

  expect(await screen.findByText('Nothing is assigned')).toBeOnTheScreen();
  expect(screen.queryByText('New task')).toBeNull();
});

test('overdue tasks come first, under their own heading', async () => {
  await openTwoTasks(() => ({ dueDate: '2020-01-01' }));

  expect(await findTitles()).toEqual(['Stock count', 'Shelf labels']);
  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

test('the To review chip counts and lists the submitted tasks', async () => {
  await openTwoTasks(() => ({ status: 'submitted' }));

  await pressText('To review 1');

  expect(await findTitles()).toEqual(['Stock count']);
});

test('the list can be filtered by one status', async () => {
  await openTwoTasks(() => ({ status: 'cancelled' }));

  await pressText('Status');
  await pressText('Cancelled');

  expect(await findTitles()).toEqual(['Stock count']);
});

test('the list can be filtered by assignee', async () => {
  await openTwoTasks(({ managerUid }) => ({ assigneeUid: managerUid }));

  await pressText('Anyone');
  await pressText('You');

  expect(await findTitles()).toEqual(['Stock count']);
});

test('a filter without matches has its own state', async () => {
  await openTwoTasks(() => ({}));

  await pressText('Done');

  expect(await screen.findByText('No matching tasks')).toBeOnTheScreen();
});

test('a store’s page lists its tasks', async () => {
  const workspace = await createTaskWorkspace();
  workspace.addStoreTask({ title: 'Shelf labels' });
  await renderApp(workspace);

  await pressLabel('Chains');
  await pressText('North Line');
  await pressText('Store 12');

  expect(await findTitles()).toEqual(['Shelf labels']);
});
