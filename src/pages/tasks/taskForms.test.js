import { act, fireEvent, screen } from '@testing-library/react-native';

import { addStore } from '../../../test/fakeApi/handlers/chains';
import { fillField, pressLabel, pressText } from '../../../test/renderApp';
import { createTaskWorkspace, openTask, openTasksTab } from '../../../test/taskWorkspace';

const selectOptions = async (fieldLabel, ...optionLabels) => {
  await pressLabel(new RegExp(`^${fieldLabel}:`));
  for (const label of optionLabels) await pressText(label);
};

const fillNewTask = async () => {
  const workspace = await createTaskWorkspace();
  addStore(workspace.db, { chainId: workspace.chain.id, name: 'Harbour Road' });
  await openTasksTab(workspace);
  await pressText('New task');
  await fillField('Title', 'Shelf labels');
  await selectOptions('Chain', 'North Line');
  return workspace;
};

const chooseWholeChain = async () => {
  const wholeChainSwitch = await screen.findByLabelText('Every store in the chain');
  await act(async () => fireEvent(wholeChainSwitch, 'valueChange', true));
};

test('a task is created with every field of the form', async () => {
  const { db, store, employeeUid } = await fillNewTask();
  await fillField('Instructions (optional)', 'Before opening');
  await pressText('Promo');
  await selectOptions('Stores', 'Store 12', 'Done (1)');
  await selectOptions('Assignee', 'Sam Ellis');
  await pressLabel(/^Due date:/);
  await fillField('Due date', '2099-03-01');
  await pressText('Done');

  await pressText('Create task');

  await screen.findByText('Task created');
  expect(db.tasks).toMatchObject([
    {
      title: 'Shelf labels',
      description: 'Before opening',
      type: 'promo',
      storeId: store.id,
      assigneeUid: employeeUid,
      dueDate: '2099-03-01',
      proofRequired: true,
    },
  ]);
});

test('a task needs a store', async () => {
  await fillNewTask();

  await pressText('Create task');

  expect(await screen.findByText('Choose at least one store.')).toBeOnTheScreen();
});

test('without a chain, the form says that one is needed', async () => {
  const workspace = await createTaskWorkspace();
  workspace.chain.archived = true;
  await openTasksTab(workspace);

  await pressText('New task');

  expect(await screen.findByText(/there is no chain yet/)).toBeOnTheScreen();
});

test('the store picker selects every listed store at once', async () => {
  await fillNewTask();

  await selectOptions('Stores', 'Select all', 'Done (2)');

  expect(await screen.findByText('Create 2 tasks')).toBeOnTheScreen();
});

test('a whole chain gets one task for each store', async () => {
  await fillNewTask();
  await chooseWholeChain();
  await selectOptions('Assignee', 'Sam Ellis');

  await pressText('Create 2 tasks');

  expect(await screen.findByText('2 tasks created')).toBeOnTheScreen();
});

test('a store without staff is named beside the assignee', async () => {
  await fillNewTask();
  await chooseWholeChain();

  await pressText('Create 2 tasks');

  expect(await screen.findByText(/^Harbour Road has no employee/)).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  const { api } = await openTask('manager');
  await pressLabel('More actions');
  await pressText('Edit task');

  await fillField('Title', 'Autumn display');
  await pressText('Save');

  await screen.findByText('Task saved');
  expect(api.getCalls('updateTask')[0].body).toEqual({ title: 'Autumn display' });
});
