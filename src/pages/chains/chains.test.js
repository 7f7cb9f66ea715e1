import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { addChain } from '../../../test/fakeApi/handlers/chains';
import {
  fillField,
  pressLabel,
  pressText,
  renderApp,
  restartApp,
  setConnected,
} from '../../../test/renderApp';
import { createWorkspace } from '../../../test/workspace';

const openChains = async workspace => {
  await renderApp(workspace);
  await pressLabel('Chains');
};

const fillNewChain = async workspace => {
  await openChains(workspace);
  await pressText('Add chain');
  await fillField('Chain name', 'Green Cross');
};

test('a double tap on Save creates one chain', async () => {
  const workspace = await createWorkspace();
  await fillNewChain(workspace);

  const saveButton = screen.getByText('Save');
  await act(async () => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);

  await screen.findByText('Chain saved');
  expect(workspace.api.getCalls('createChain')).toHaveLength(1);
});

test('saving offline says so and keeps the input', async () => {
  const workspace = await createWorkspace();
  await fillNewChain(workspace);
  await setConnected(workspace, false);

  await pressText('Save');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Chain name')).toHaveDisplayValue('Green Cross');
});

test('saving again removes the earlier error', async () => {
  const workspace = await createWorkspace();
  await fillNewChain(workspace);
  await setConnected(workspace, false);
  await pressText('Save');
  await screen.findByText(/Check your connection/);
  await setConnected(workspace, true);
  workspace.api.intercept('createChain', () => new Promise(() => {}));

  await pressText('Save');

  expect(screen.queryByText(/Check your connection/)).toBeNull();
});

test('closing an edited form asks first', async () => {
  await fillNewChain(await createWorkspace());

  await pressLabel('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a search without matches has its own state', async () => {
  await openChains(await createWorkspace());

  await fillField('Search chains', 'zzz');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('a rep is not offered Add chain', async () => {
  await openChains(await createWorkspace({ role: 'rep' }));

  await screen.findByText('North Line');

  expect(screen.queryByText('Add chain')).toBeNull();
});

test('Retry loads a list that failed', async () => {
  const workspace = await createWorkspace();
  const restore = workspace.api.intercept('listChains', () =>
    buildErrorResponse(500, 'server_error')
  );
  await openChains(workspace);
  await screen.findByText('Couldn’t load this');
  restore();

  await pressText('Retry');

  expect(await screen.findByText('North Line')).toBeOnTheScreen();
});

test('after an offline restart the list opens from the cache with its age', async () => {
  const workspace = await createWorkspace();
  addChain(workspace.db, { name: 'Green Cross' });
  await openChains(workspace);
  await screen.findByText('Green Cross');
  await setConnected(workspace, false);

  await restartApp(workspace);
  await pressLabel('Chains');

  expect(await screen.findByText('Green Cross')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline. Last updated: Today/)).toBeOnTheScreen();
});

test('with every chain archived, the list does not ask for a first one', async () => {
  const workspace = await createWorkspace();
  workspace.chain.archived = true;

  await openChains(workspace);

  expect(await screen.findByText('No current chains')).toBeOnTheScreen();
});
