import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { addMessage } from '../../../test/fakeApi/handlers/messages';
import {
  COMPOSER_LABEL,
  createConversationWorkspace,
  openConversation,
  sendText,
} from '../../../test/messages';
import {
  fillField,
  pressLabel,
  pressText,
  renderApp,
  restartApp,
  setConnected,
} from '../../../test/renderApp';

const SIXTY_TEXTS = Array.from({ length: 60 }, (_, index) => `Message ${index}`);

const startConversation = async (receivedTexts = ['Good morning']) => {
  const workspace = await createConversationWorkspace();
  const { db, conversation, peer } = workspace;
  receivedTexts.forEach(text => addMessage(db, conversation.id, peer, { text }));
  await renderApp(workspace);
  await openConversation();
  return workspace;
};

const getSentTexts = ({ db, user }) =>
  db.messages.filter(({ senderUid }) => senderUid === user.membership.uid).map(({ text }) => text);

const waitForMessageCount = count =>
  waitFor(() => expect(screen.getByTestId('message-list').props.data).toHaveLength(count));

const scrollToOldestMessage = async () => {
  const list = await screen.findByTestId('message-list');
  await act(async () => fireEvent(list, 'endReached'));
};

test('a sent message appears once and empties the composer', async () => {
  await startConversation();

  await sendText('On my way');

  await screen.findByText('Sent');
  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('');
});

test('a double tap on Send stores one message', async () => {
  const workspace = await startConversation();
  await fillField(COMPOSER_LABEL, 'On my way');

  const sendButton = screen.getByLabelText('Send');
  await act(async () => [fireEvent.press(sendButton), fireEvent.press(sendButton)]);

  await screen.findByText('Sent');
  expect(getSentTexts(workspace)).toEqual(['On my way']);
});

test('blank text cannot be sent', async () => {
  await startConversation();

  await fillField(COMPOSER_LABEL, ' \n');

  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a message written offline is pending until the phone reconnects', async () => {
  const workspace = await startConversation();
  await setConnected(workspace, false);
  await sendText('On my way');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await setConnected(workspace, true);

  await screen.findByText('Sent');
  expect(screen.queryByText('Pending')).toBeNull();
  expect(getSentTexts(workspace)).toEqual(['On my way']);
});

test('a message sent during the replay follows the queued ones', async () => {
  const workspace = await startConversation();
  await setConnected(workspace, false);
  for (const text of ['1', '2', '3']) await sendText(text);
  let releaseReplies;
  const release = new Promise(resolve => {
    releaseReplies = resolve;
  });
  workspace.api.intercept('sendMessage', respond => release.then(respond));
  await setConnected(workspace, true);

  await sendText('4');
  releaseReplies();

  await waitFor(() => expect(screen.getAllByText('Sent')).toHaveLength(4));
  expect(getSentTexts(workspace)).toEqual(['1', '2', '3', '4']);
});

test('a refused message keeps its text and can be retried', async () => {
  const workspace = await startConversation();
  const undo = workspace.api.intercept('sendMessage', () =>
    buildErrorResponse(409, 'recipient_left')
  );
  await sendText('On my way');
  await screen.findByText('Not sent');

  undo();
  await pressText('Retry');

  await screen.findByText('Sent');
  expect(getSentTexts(workspace)).toEqual(['On my way']);
});

test('the text stays in the composer if it cannot be saved', async () => {
  const { platform } = await startConversation();
  jest.spyOn(platform.queueStorage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await sendText('On my way');

  await screen.findByText('Something went wrong on this phone. Try again.');
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('On my way');
});

test('a draft survives a restart', async () => {
  const workspace = await startConversation();
  await fillField(COMPOSER_LABEL, 'Half a thought');

  await restartApp(workspace);
  await openConversation();

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Half a thought');
});

test('opening a conversation clears its unread count', async () => {
  await startConversation(['First', 'Second']);

  await pressLabel('Back');

  expect(await screen.findByLabelText(/^Priya Nair, Second/)).toBeOnTheScreen();
});

test('a message that the other member has read says so', async () => {
  const workspace = await createConversationWorkspace();
  const { db, conversation, user, peer } = workspace;
  addMessage(db, conversation.id, user, { text: 'Hello', readBy: [peer.membership.uid] });
  await renderApp(workspace);

  await openConversation();

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

test('each day has one separator', async () => {
  jest.setSystemTime(new Date('2027-03-18T12:00:00Z'));
  const workspace = await createConversationWorkspace();
  ['2027-03-15T09:00:00Z', '2027-03-18T09:00:00Z', '2027-03-18T10:00:00Z'].forEach(sentAt =>
    addMessage(workspace.db, workspace.conversation.id, workspace.peer, { text: 'Hi', sentAt })
  );
  await renderApp(workspace);

  await openConversation();

  expect(await screen.findAllByText(/^(Today|Monday 15 March)$/)).toHaveLength(2);
});

test('scrolling to the oldest loaded message loads the page before it', async () => {
  await startConversation(SIXTY_TEXTS);
  await waitForMessageCount(50);

  await scrollToOldestMessage();

  await waitForMessageCount(60);
});

test('a new message keeps the earlier pages without refetching them', async () => {
  const { api } = await startConversation(SIXTY_TEXTS);
  await scrollToOldestMessage();
  await waitForMessageCount(60);

  await sendText('On my way');

  await screen.findByText('Sent');
  await waitForMessageCount(61);
  expect(api.getCalls('listMessages').filter(({ query }) => query.cursor)).toHaveLength(1);
});

test('a conversation with someone who has left has no composer', async () => {
  await renderApp(await createConversationWorkspace({ canSend: false }));

  await openConversation();

  await screen.findByText('This person has left, so they can’t be messaged.');
  expect(screen.queryByLabelText(COMPOSER_LABEL)).toBeNull();
});

test('a session that expires in a conversation keeps the message queued', async () => {
  const { api, platform } = await startConversation();
  api.intercept('sendMessage', () => buildErrorResponse(401, 'unauthorized'));

  await sendText('On my way');

  await screen.findByDisplayValue('maya@example.com');
  expect(await platform.queueStorage.getAllKeys()).toHaveLength(1);
});
