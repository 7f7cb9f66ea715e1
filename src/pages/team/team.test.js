import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { addChain, addStore } from '../../../test/fakeApi/handlers/chains';
import { addMember, buildDeletionRequest } from '../../../test/fakeApi/handlers/team';
import {
  openMoreRow,
  pressLabel,
  pressText,
  renderApp,
  selectOption,
  setConnected,
} from '../../../test/renderApp';
import { createWorkspace } from '../../../test/workspace';

const addEmployee = ({ db, chain, store }, fields) =>
  addMember(db, {
    name: 'Sam Ellis',
    role: 'store_employee',
    chainId: chain.id,
    storeIds: [store.id],
    ...fields,
  });

const openMember = async (workspace, name) => {
  await openMoreRow(workspace, 'Team');
  await pressText(name);
  await screen.findByText('Access');
};

test('members are grouped under the supplier and their chain', async () => {
  const workspace = await createWorkspace();
  addEmployee(workspace);

  await openMoreRow(workspace, 'Team');

  expect(await screen.findByRole('heading', { name: 'Alder Pharma' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'North Line' })).toBeOnTheScreen();
});

test('a store employee has no Team row', async () => {
  await renderApp(await createWorkspace({ role: 'store_employee' }));

  await pressLabel('More');

  expect(await screen.findByText('Profile')).toBeOnTheScreen();
  expect(screen.queryByText('Team')).toBeNull();
});

test('a rep can neither change nor remove a member', async () => {
  const workspace = await createWorkspace({ role: 'rep' });
  addEmployee(workspace);

  await openMember(workspace, 'Sam Ellis');

  expect(screen.queryByText(/^(Change|Remove from team)$/)).toBeNull();
});

test('a coordinator removes a store employee', async () => {
  const workspace = await createWorkspace({ role: 'chain_coordinator' });
  addEmployee(workspace);
  await openMember(workspace, 'Sam Ellis');

  await pressText('Remove from team');
  await pressText('Remove');

  expect(await screen.findByText('Members 1')).toBeOnTheScreen();
});

test('promoting a store employee drops their chain and stores', async () => {
  const workspace = await createWorkspace();
  const { membership } = addEmployee(workspace);
  await openMember(workspace, 'Sam Ellis');
  await pressText('Change');

  await selectOption('Role', 'Field representative');
  await pressText('Save');

  await screen.findByText('Access changed');
  expect(membership).toMatchObject({ role: 'rep', chainId: null, storeIds: [] });
});

test('choosing another chain clears the stores', async () => {
  const workspace = await createWorkspace();
  addEmployee(workspace);
  addChain(workspace.db, { name: 'Green Cross' });
  await openMember(workspace, 'Sam Ellis');
  await pressText('Change');

  await selectOption('Chain', 'Green Cross');
  await pressText('Save');

  expect(await screen.findByText('Choose at least one store.')).toBeOnTheScreen();
});

test('a closed store can be taken from a member', async () => {
  const workspace = await createWorkspace();
  const { db, chain, store } = workspace;
  const closedStore = addStore(db, { chainId: chain.id, name: 'Old Mill', status: 'closed' });
  const { membership } = addEmployee(workspace, { storeIds: [store.id, closedStore.id] });
  await openMember(workspace, 'Sam Ellis');
  await pressText('Change');

  await selectOption('Stores', 'Old Mill');
  await pressText('Done (1)');
  await pressText('Save');

  await screen.findByText('Access changed');
  expect(membership.storeIds).toEqual([store.id]);
});

test('the last manager is told why they cannot step down', async () => {
  const workspace = await createWorkspace();
  workspace.api.intercept('updateMember', () => buildErrorResponse(409, 'last_manager'));
  await openMember(workspace, 'Maya Okafor (you)');
  await pressText('Change');
  await selectOption('Role', 'Field representative');

  await pressText('Save');
  await pressText('Change my role');

  expect(await screen.findByText(/Make someone else a manager first/)).toBeOnTheScreen();
});

test('a member whose deletion is pending is flagged', async () => {
  const workspace = await createWorkspace();
  addEmployee(workspace, buildDeletionRequest());

  await openMoreRow(workspace, 'Team');

  expect(await screen.findByText('Deletion pending')).toBeOnTheScreen();
});

test('a listed member’s phone number can be read offline', async () => {
  const workspace = await createWorkspace();
  addEmployee(workspace, { phone: '+44 7700 900123' });
  await openMoreRow(workspace, 'Team');
  await screen.findByText('Sam Ellis');
  await setConnected(workspace, false);

  await pressText('Sam Ellis');

  expect(await screen.findByText('+44 7700 900123')).toBeOnTheScreen();
});

test('an address cannot add header fields to the mail link', async () => {
  const workspace = await createWorkspace();
  addEmployee(workspace, { email: 'sam?bcc=x@example.com' });
  await openMember(workspace, 'Sam Ellis');

  await pressText('sam?bcc=x@example.com');

  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:sam%3Fbcc%3Dx@example.com');
});

test('a store employee can call a contact from the chain’s page', async () => {
  const workspace = await createWorkspace({ role: 'store_employee' });
  addEmployee(workspace, { phone: '+44 7700 900123' });
  await renderApp(workspace);
  await pressLabel('Chains');
  await pressText('North Line');

  await pressLabel('Call Sam Ellis');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+447700900123');
});
