import { screen, waitFor } from '@testing-library/react-native';

import { addMessage } from '../../../test/fakeApi/handlers/messages';
import { addMember } from '../../../test/fakeApi/handlers/team';
import {
  COMPOSER_LABEL,
  createConversationWorkspace,
  openConversation,
  openMessages,
  sendText,
} from '../../../test/messages';
import { fillField, pressLabel, pressText, renderApp, setConnected } from '../../../test/renderApp';
import { createWorkspace } from '../../../test/workspace';

const renderWithUnreadMessage = async () => {
  const workspace = await createConversationWorkspace();
  addMessage(workspace.db, workspace.conversation.id, workspace.peer, { text: 'Good morning' });
  await renderApp(workspace);
  return workspace;
};

test('the header button gives the unread count', async () => {
  await renderWithUnreadMessage();

  expect((await screen.findAllByLabelText('Messages, 1 unread'))[0]).toBeOnTheScreen();
});

test('a row gives the unread count and the last message', async () => {
  await renderWithUnreadMessage();

  await openMessages();

  expect(await screen.findByLabelText(/^Priya Nair, 1 unread, Good morning/)).toBeOnTheScreen();
});

test('a row shows a queued message as pending', async () => {
  const workspace = await renderWithUnreadMessage();
  await openConversation();
  await setConnected(workspace, false);
  await sendText('On my way');

  await pressLabel('Back');

  expect(await screen.findByLabelText(/Pending, You: On my way/)).toBeOnTheScreen();
});

test('a row shows a draft', async () => {
  await renderWithUnreadMessage();
  await openConversation();
  await fillField(COMPOSER_LABEL, 'Half a thought');

  await pressLabel('Back');

  expect(await screen.findByText('Draft: Half a thought')).toBeOnTheScreen();
});

test('the Unread filter leaves out a read conversation', async () => {
  await renderApp(await createConversationWorkspace());
  await openMessages();

  await pressText('Unread');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('a new conversation starts from the chosen person', async () => {
  const workspace = await createWorkspace();
  const peer = addMember(workspace.db, { name: 'Tom Whitfield' });
  await renderApp(workspace);
  await openMessages();

  await pressText('New message');
  await pressText('Tom Whitfield');
  await sendText('Hello');

  await screen.findByText('Sent');
  expect(workspace.db.conversations[0].memberUids).toContain(peer.membership.uid);
});

test('a member’s page, reached from More, leads to the conversation with them', async () => {
  await renderWithUnreadMessage();
  await pressLabel('More');
  await pressText('Team');
  await pressText('Priya Nair');

  await pressText('Send a message');

  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

test('a recent conversation opens offline without having been opened before', async () => {
  const workspace = await renderWithUnreadMessage();
  await waitFor(() => expect(workspace.api.getCalls('listMessages')).toHaveLength(1));
  await setConnected(workspace, false);

  await openConversation();

  expect(await screen.findByTestId('message-list')).toHaveTextContent(/Good morning/);
});
