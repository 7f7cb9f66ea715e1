import { screen } from '@testing-library/react-native';

import { addAttachment } from '../../../test/fakeApi/handlers/attachments';
import { addMessage } from '../../../test/fakeApi/handlers/messages';
import { createConversationWorkspace, openConversation } from '../../../test/messages';
import {
  pressLabel,
  pressText,
  renderApp,
  restartApp,
  setConnected,
} from '../../../test/renderApp';

/** Opens a conversation whose one message has `files`. */
const startConversation = async (files = []) => {
  const workspace = await createConversationWorkspace();
  const { db, conversation, peer } = workspace;
  const attachmentIds = files.map(
    file => addAttachment(db, { ...file, uploadedBy: peer.membership.uid }).id
  );
  addMessage(db, conversation.id, peer, { text: 'Good morning', attachmentIds });
  await renderApp(workspace);
  await openConversation();
  return workspace;
};

const attachFile = ({ platform }, fields) => {
  platform.filePicker.enqueueResult({ name: 'prices.pdf', mime: 'application/pdf', ...fields });
  return pressLabel('Attach a file');
};

test('a 5 MB file is refused with the limit', async () => {
  const workspace = await startConversation();

  await attachFile(workspace, { sizeBytes: 5 * 1024 * 1024 });

  await screen.findByText(/^prices.pdf is 5(.0)? MB. The limit is 700 KB.$/);
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a sixth file is refused', async () => {
  const workspace = await startConversation();

  for (const number of [1, 2, 3, 4, 5, 6]) await attachFile(workspace, { name: `${number}.pdf` });

  await screen.findByText('A message can have up to 5 files.');
  expect(screen.queryByText('6.pdf')).toBeNull();
});

test('a removed file is not sent', async () => {
  const workspace = await startConversation();
  await attachFile(workspace, { name: 'wrong.pdf' });
  await attachFile(workspace, { name: 'right.pdf' });

  await pressLabel('Remove wrong.pdf');
  await pressLabel('Send');

  await screen.findByText('Sent');
  expect(workspace.db.attachments.map(({ name }) => name)).toEqual(['right.pdf']);
});

test('leaving with an unsent file asks first', async () => {
  await attachFile(await startConversation());

  await pressLabel('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a queued file survives a restart, is uploaded, and is then deleted', async () => {
  const workspace = await startConversation();
  await setConnected(workspace, false);
  await attachFile(workspace, { content: '%PDF-' });
  await pressLabel('Send');
  await restartApp(workspace);
  await openConversation();

  await setConnected(workspace, true);

  await screen.findByText('Sent');
  expect(workspace.db.attachments).toMatchObject([{ data: 'JVBERi0=', parentType: 'message' }]);
  expect(workspace.platform.files.getKeptKeys()).toEqual([]);
});

test('a retry resumes after the last uploaded file', async () => {
  const workspace = await startConversation();
  const getUploadedNames = () =>
    workspace.api.getCalls('createAttachment').map(({ body }) => body.name);
  workspace.api.intercept('createAttachment', respond => {
    if (getUploadedNames().length === 2) throw new TypeError('Network request failed');
    return respond();
  });
  await attachFile(workspace, { name: '1.pdf' });
  await attachFile(workspace, { name: '2.pdf' });

  await pressLabel('Send');

  await screen.findByText('Sent', {}, { timeout: 10_000 });
  expect(getUploadedNames()).toEqual(['1.pdf', '2.pdf', '2.pdf']);
});

test('a write shows the progress of its uploads', async () => {
  const workspace = await startConversation();
  workspace.transport.upload = (_request, { onProgress }) => {
    onProgress(0.5);
    return new Promise(() => {});
  };
  await attachFile(workspace, { name: '1.pdf' });
  await attachFile(workspace, { name: '2.pdf' });

  await pressLabel('Send');

  expect(await screen.findByText('Uploading 25%')).toBeOnTheScreen();
});

test('a write whose file has been deleted moves to Not sent', async () => {
  const workspace = await startConversation();
  await setConnected(workspace, false);
  await attachFile(workspace);
  await pressLabel('Send');
  await workspace.platform.files.clearFiles();

  await setConnected(workspace, true);

  expect(await screen.findByText(/^An attached file is no longer/)).toBeOnTheScreen();
});

test('a file opens in the share sheet, and is downloaded only once', async () => {
  const { api, platform } = await startConversation([{ name: 'prices.pdf' }]);

  await pressText('prices.pdf');
  await pressText('prices.pdf');

  expect(platform.share.sharedFiles).toMatchObject(Array(2).fill({ name: 'prices.pdf' }));
  expect(api.getCalls('getAttachment')).toHaveLength(1);
});

test('a file that is not on the phone cannot be opened offline', async () => {
  const workspace = await startConversation([{ name: 'prices.pdf' }]);
  await setConnected(workspace, false);

  await pressText('prices.pdf');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('photos open full screen and can be stepped through', async () => {
  await startConversation(['a.jpg', 'b.jpg'].map(name => ({ name, mime: 'image/jpeg' })));

  await pressLabel('Open photo a.jpg');
  await pressLabel('Next photo');

  expect(await screen.findByLabelText('Zoom in on b.jpg')).toBeOnTheScreen();
});
