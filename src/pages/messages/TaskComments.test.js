import { screen, waitFor } from '@testing-library/react-native';

import { addMessage } from '../../../test/fakeApi/handlers/messages';
import { addMember } from '../../../test/fakeApi/handlers/team';
import { openMessages, sendText } from '../../../test/messages';
import { pressLabel, pressText, setConnected } from '../../../test/renderApp';
import { createTaskWorkspace, openTasksTab } from '../../../test/taskWorkspace';

const TITLE = 'Window display';

const openTasksWithComments = async texts => {
  const workspace = await createTaskWorkspace('store_employee');
  const task = workspace.addStoreTask({ title: TITLE });
  const sender = addMember(workspace.db, { name: 'Priya Nair' });
  texts.forEach(text => addMessage(workspace.db, task.id, sender, { text }));
  await openTasksTab(workspace);
  await screen.findByText(TITLE);
  return { ...workspace, task };
};

test('the card shows the latest three comments, oldest first', async () => {
  await openTasksWithComments(['Note 1', 'Note 2', 'Note 3', 'Note 4']);

  await pressText(TITLE);

  const texts = (await screen.findAllByText(/^Note/)).map(({ props }) => props.children);
  expect(texts).toEqual(['Note 2', 'Note 3', 'Note 4']);
});

test('comments that the card shows are marked read', async () => {
  const { db } = await openTasksWithComments(['Note 1']);

  await pressText(TITLE);

  await waitFor(() => expect(db.messages[0].readBy).toHaveLength(1));
});

test('a comment that the card hides stays unread', async () => {
  const { api } = await openTasksWithComments(['Note 1', 'Note 2', 'Note 3', 'Note 4']);

  await pressText(TITLE);

  await screen.findByText('Show earlier comments');
  expect(api.getCalls('markConversationRead')).toEqual([]);
});

test('the first comment on a task can be written offline', async () => {
  const workspace = await openTasksWithComments([]);
  await setConnected(workspace, false);
  await pressText(TITLE);
  await pressText('Add comment');

  await sendText('Which window?');
  await setConnected(workspace, true);

  await screen.findByText('Sent');
  expect(workspace.db.messages).toMatchObject([{ conversationId: workspace.task.id }]);
});

test('a task’s conversation leads to the task', async () => {
  await openTasksWithComments(['Note 1']);
  await openMessages();
  await pressLabel(/1 unread, Priya: Note 1/);

  await pressLabel('Open task');

  expect(await screen.findByText('Comments')).toBeOnTheScreen();
});
