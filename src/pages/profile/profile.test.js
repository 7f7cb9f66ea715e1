import { screen } from '@testing-library/react-native';

import { addMember, buildDeletionRequest } from '../../../test/fakeApi/handlers/team';
import {
  fillField,
  openMoreRow,
  pressLabel,
  pressText,
  renderApp,
  selectOption,
  setConnected,
} from '../../../test/renderApp';
import { createWorkspace } from '../../../test/workspace';

describe('profile', () => {
  test('a saved phone number is shown', async () => {
    await openMoreRow(await createWorkspace(), 'Profile');
    await pressLabel('Edit: Your details');

    await fillField('Phone (optional)', '\u202A+44\u00A07700 900123\u202C');
    await pressText('Save');

    expect(await screen.findByText('+44 7700 900123')).toBeOnTheScreen();
  });

  test('text that is not a phone number is refused', async () => {
    await openMoreRow(await createWorkspace(), 'Profile');
    await pressLabel('Edit: Your details');

    await fillField('Phone (optional)', 'call me');
    await pressText('Save');

    expect(await screen.findByText(/Enter a phone number/)).toBeOnTheScreen();
  });

  test('a new language applies at once', async () => {
    await openMoreRow(await createWorkspace(), 'Profile');

    await pressText('Español');

    expect(await screen.findByText('Reino Unido')).toBeOnTheScreen();
  });

  test('a manager changes the time zone', async () => {
    await openMoreRow(await createWorkspace(), 'Profile');
    await pressLabel('Edit: Organisation');

    await selectOption('Time zone', /^London/);
    await pressText('Save');

    await screen.findByText('Organisation saved');
    expect(await screen.findByText(/^London/)).toBeOnTheScreen();
  });

  test('a coordinator sees their chain', async () => {
    await openMoreRow(await createWorkspace({ role: 'chain_coordinator' }), 'Profile');

    expect(await screen.findByText('North Line')).toBeOnTheScreen();
  });

  test('a rep cannot edit the organisation', async () => {
    await openMoreRow(await createWorkspace({ role: 'rep' }), 'Profile');

    expect(await screen.findByText('Organisation')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit: Organisation')).toBeNull();
  });
});

describe('deletion', () => {
  const openDeletion = async workspace => {
    await openMoreRow(workspace, 'Profile');
    await pressText('Request data deletion');
    await screen.findByText('Your work stays');
  };

  const confirmDeletion = async () => {
    await pressText('Request data deletion');
    await pressText('Delete my data');
  };

  test('a request signs the user out', async () => {
    await openDeletion(await createWorkspace({ role: 'rep' }));

    await confirmDeletion();

    expect(await screen.findByText(/^Deletion requested/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('');
  });

  test('a request made offline fails and keeps the session', async () => {
    const workspace = await createWorkspace({ role: 'rep' });
    await openDeletion(workspace);
    await setConnected(workspace, false);

    await confirmDeletion();

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Work e-mail')).toBeNull();
  });

  test('the last manager must name a successor', async () => {
    const workspace = await createWorkspace();
    addMember(workspace.db, { name: 'Tom Whitfield' });
    await openDeletion(workspace);

    await pressText('Request data deletion');

    expect(await screen.findByText('Choose who takes over.')).toBeOnTheScreen();
  });

  test('the named successor is sent', async () => {
    const workspace = await createWorkspace();
    const { membership } = addMember(workspace.db, { name: 'Tom Whitfield' });
    await openDeletion(workspace);
    await selectOption('New manager', 'Tom Whitfield');

    await confirmDeletion();

    await screen.findByLabelText('Work e-mail');
    const [{ body }] = workspace.api.getCalls('requestDeletion');
    expect(body).toEqual({ successorUid: membership.uid });
  });

  test('a user with no membership can request it', async () => {
    await renderApp(await createWorkspace({ profile: { membership: null } }));
    await pressLabel('More actions');
    await pressText('Request data deletion');
    await screen.findByText('Your work stays');

    await confirmDeletion();

    expect(await screen.findByText(/^Deletion requested/)).toBeOnTheScreen();
  });

  test('a pending request hides the workspace until it is cancelled', async () => {
    await renderApp(await createWorkspace({ profile: buildDeletionRequest() }));
    expect(screen.queryByLabelText('More')).toBeNull();

    await pressText('Cancel the request');

    expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  });
});
