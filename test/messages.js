import { addDirectConversation } from './fakeApi/handlers/messages';
import { addMember } from './fakeApi/handlers/team';
import { fillField, pressLabel } from './renderApp';
import { createWorkspace } from './workspace';

export const COMPOSER_LABEL = 'Write a message';

/** A workspace whose user has an empty `conversation` with `peer`, Priya Nair. */
export const createConversationWorkspace = async fields => {
  const workspace = await createWorkspace();
  const peer = addMember(workspace.db, { name: 'Priya Nair' });
  const conversation = addDirectConversation(workspace.db, workspace.user, peer, fields);
  return { ...workspace, peer, conversation };
};

export const openMessages = () => pressLabel(/^Messages/);

export const openConversation = async () => {
  await openMessages();
  await pressLabel(/^Priya Nair/);
};

export const sendText = async text => {
  await fillField(COMPOSER_LABEL, text);
  await pressLabel('Send');
};
