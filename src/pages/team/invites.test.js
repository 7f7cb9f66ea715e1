import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { addInvite, addMember } from '../../../test/fakeApi/handlers/team';
import {
  fillField,
  openMoreRow,
  pressLabel,
  pressText,
  renderApp,
  selectOption,
} from '../../../test/renderApp';
import { createWorkspace } from '../../../test/workspace';

const fillInvite = async workspace => {
  await openMoreRow(workspace, 'Team');
  await pressText('Invite someone');
  await fillField('Work e-mail', 'noor@example.com');
};

describe('sending', () => {
  test('a sent invite is listed', async () => {
    await fillInvite(await createWorkspace());
    await selectOption('Role', 'Chain coordinator');
    await selectOption('Chain', 'North Line');

    await pressText('Send invite');

    expect(await screen.findByText('noor@example.com')).toBeOnTheScreen();
  });

  test('a coordinator chooses only the stores', async () => {
    const workspace = await createWorkspace({ role: 'chain_coordinator' });
    await fillInvite(workspace);
    await selectOption('Stores', 'Store 12');
    await pressText('Done (1)');

    await pressText('Send invite');

    await screen.findByText('Invites 1');
    expect(workspace.db.invites).toMatchObject([
      { role: 'store_employee', chainId: workspace.chain.id, storeIds: [workspace.store.id] },
    ]);
  });

  test('a double tap sends one invite', async () => {
    const workspace = await createWorkspace();
    await fillInvite(workspace);
    await selectOption('Role', 'Field representative');

    const button = screen.getByText('Send invite');
    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

    await screen.findByText('Invite sent to noor@example.com');
    expect(workspace.api.getCalls('createInvite')).toHaveLength(1);
  });

  test('a mail failure is shown and the input is kept', async () => {
    const workspace = await createWorkspace();
    workspace.api.intercept('createInvite', () => buildErrorResponse(503, 'mail_unavailable'));
    await fillInvite(workspace);
    await selectOption('Role', 'Field representative');

    await pressText('Send invite');

    expect(await screen.findByText(/We couldn’t send the e-mail/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('noor@example.com');
  });

  test('a revoked invite leaves the list', async () => {
    const workspace = await createWorkspace();
    addInvite(workspace.db, { email: 'noor@example.com' });
    await openMoreRow(workspace, 'Team');
    await pressText('Invites 1');

    await pressText('Revoke invite');
    await pressText('Revoke');

    expect(await screen.findByText('No pending invites')).toBeOnTheScreen();
  });

  test('a coordinator cannot revoke an invite to a coordinator', async () => {
    const workspace = await createWorkspace({ role: 'chain_coordinator' });
    const scope = { role: 'chain_coordinator', chainId: workspace.chain.id };
    addInvite(workspace.db, { email: 'noor@example.com', ...scope });
    await openMoreRow(workspace, 'Team');

    await pressText('Invites 1');

    expect(await screen.findByText('noor@example.com')).toBeOnTheScreen();
    expect(screen.queryByText('Revoke invite')).toBeNull();
  });
});

describe('receiving', () => {
  const createNewcomer = async fields => {
    const workspace = await createWorkspace({
      profile: { name: null, membership: null, ...fields },
    });
    addMember(workspace.db, { name: 'Tom Whitfield', role: 'manager' });
    return workspace;
  };

  const createInvitee = async () => {
    const workspace = await createNewcomer({ pendingInviteCount: 1 });
    addInvite(workspace.db, { email: workspace.user.email });
    return workspace;
  };

  test('an invite that arrives after sign-in is found by "Check for invites"', async () => {
    const workspace = await createNewcomer();
    await renderApp(workspace);
    addInvite(workspace.db, { email: workspace.user.email });

    await pressText('Check for invites');

    expect(await screen.findByText('Alder Pharma')).toBeOnTheScreen();
  });

  test('checking again without an invite says so', async () => {
    await renderApp(await createNewcomer());
    await pressText('Check for invites');

    await pressText('Check again');

    expect(await screen.findByText('Still no invites')).toBeOnTheScreen();
  });

  test('a new member gives a name before the workspace opens', async () => {
    const workspace = await createInvitee();
    await renderApp(workspace);
    await pressText('Accept invite');

    await fillField('Your name', 'Noor Aziz');
    await pressText('Continue');

    await pressLabel('More');
    expect(await screen.findByText('Noor Aziz')).toBeOnTheScreen();
  });

  test('an invite revoked meanwhile disappears when it is accepted', async () => {
    const workspace = await createInvitee();
    await renderApp(workspace);
    await screen.findByText('Accept invite');
    workspace.db.invites.pop();

    await pressText('Accept invite');

    expect(await screen.findByText('No invites yet')).toBeOnTheScreen();
  });

  test('a member is told why they cannot accept another invite', async () => {
    const workspace = await createWorkspace({ role: 'rep' });
    addInvite(workspace.db, { email: workspace.user.email, organisationName: 'Birch Labs' });

    await openMoreRow(workspace, 'View');

    expect(await screen.findByText('You already belong to Alder Pharma')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Accept invite|Leave organisation)$/)).toBeNull();
  });

  test('an organisation’s only member can leave it, and is then offered the invite', async () => {
    const workspace = await createWorkspace();
    addInvite(workspace.db, { email: workspace.user.email, organisationName: 'Birch Labs' });
    await openMoreRow(workspace, 'View');

    await pressText('Leave organisation');
    await pressText('Leave');

    expect(await screen.findByText('Accept invite')).toBeOnTheScreen();
  });
});
