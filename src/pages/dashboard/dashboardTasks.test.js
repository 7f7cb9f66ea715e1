import { screen } from '@testing-library/react-native';

import { pressLabel, pressText, renderApp } from '../../../test/renderApp';
import { createTaskWorkspace } from '../../../test/taskWorkspace';

const openDashboard = async role => {
  const workspace = await createTaskWorkspace(role);
  workspace.addStoreTask({ title: 'Shelf labels', status: 'submitted' });
  workspace.addStoreTask({
    title: 'Stock count',
    dueDate: '2020-01-01',
    assigneeUid: workspace.managerUid,
  });
  await renderApp(workspace);
};

test('the Overdue tile opens the overdue tasks', async () => {
  await openDashboard('manager');

  await pressLabel('Overdue: 1');

  expect(await screen.findByText('Stock count')).toBeOnTheScreen();
  expect(screen.queryByText('Shelf labels')).toBeNull();
});

test('the Open tasks tile clears an earlier assignee filter', async () => {
  await openDashboard('manager');
  await pressLabel('Tasks');
  await pressText('Anyone');
  await pressText('You');
  await pressLabel('Dashboard');

  await pressLabel('Open tasks: 2');

  expect(await screen.findByText('Shelf labels')).toBeOnTheScreen();
});

test('the review banner opens the submitted tasks', async () => {
  await openDashboard('manager');
  await screen.findByText('1 task is waiting for your review');

  await pressText('Review');

  expect(await screen.findByText('Shelf labels')).toBeOnTheScreen();
  expect(screen.queryByText('Stock count')).toBeNull();
});

test('the Unread tile opens the unread conversations', async () => {
  await openDashboard('manager');

  await pressLabel('Unread: 0');

  expect(await screen.findByRole('checkbox', { name: 'Unread' })).toBeChecked();
});

test('the counts follow an approval', async () => {
  await openDashboard('manager');
  await pressLabel('Open tasks: 2');
  await pressText('Shelf labels');

  await pressText('Approve');
  await pressLabel('Back');
  await pressLabel('Dashboard');

  expect(await screen.findByLabelText('Open task: 1')).toBeOnTheScreen();
});

test('a store employee’s Dashboard lists only their own tasks', async () => {
  await openDashboard('store_employee');

  expect(await screen.findByText('Shelf labels')).toBeOnTheScreen();
  expect(screen.queryByText('Stock count')).toBeNull();
});
