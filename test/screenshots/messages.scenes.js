import { Buffer } from 'node:buffer';

import { addMember, createManager } from '../e2e/support/api';
import { chooseFile, fillField, getText, openApp, pressButton } from '../e2e/support/app';
import { captureNoResults } from './support/navigation';
import { ALL_ROLES, definePageScenes, defineScene } from './support/scenes';

const openMessages = ({ page, t }) => pressButton(page, new RegExp(`^${t('messages.title')}`));

const openConversation = async (context, title) => {
  await openMessages(context);
  await pressButton(context.page, title);
};

// Opening a conversation must not change the unread counts that other scenes show.
const skipReadReceipts = ({ page }) =>
  page.route('**/api/conversations/*/read', route => route.fulfill({ status: 204 }));

const buildPdf = (name, sizeBytes) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(sizeBytes, '%PDF-1.4\n'),
});

definePageScenes('conversations', {
  roles: ALL_ROLES,
  requests: /api\/conversations(\?|$)/,
  open: openMessages,
});

const CONTACT_NAMES = {
  manager: /^Priya Nair/,
  rep: /^Sam Ellis/,
  coordinator: /^Maya Okafor/,
  employee: /^Tom Whitfield/,
};

definePageScenes('conversation', {
  roles: ALL_ROLES,
  requests: /api\/conversations\/.+\/messages/,
  open: async context => {
    await skipReadReceipts(context);
    await openConversation(context, CONTACT_NAMES[context.role ?? 'manager']);
  },
});

definePageScenes('new-conversation', {
  roles: ALL_ROLES,
  requests: /api\/contacts/,
  open: context => openConversation(context, context.t('messages.new')),
});

defineScene('new-conversation--no-results', ['manager'], async context => {
  await openConversation(context, context.t('messages.new'));
  await captureNoResults(context);
});

defineScene('task-conversation', ['manager'], async context => {
  const { page, t, capture } = context;
  await skipReadReceipts(context);
  await openConversation(context, /^Vitamin D window display/);
  await capture();
  await pressButton(page, t('messages.openTask'));
  await getText(page, t('messages.comments.reply')).waitFor();
  await capture('card', { isWhole: true });
});

defineScene('message-photo', ['manager'], async context => {
  const { page, capture } = context;
  await openConversation(context, /^Tom Whitfield/);
  await capture('thumbnail');
  await pressButton(page, 'bay.png');
  await capture('viewer');
  await pressButton(page, 'bay.png');
  await capture('zoomed');
});

defineScene('first-message', [], async context => {
  const { page, request, t, capture } = context;
  const attachFile = file => chooseFile(page, t('messages.attach'), file);
  const sendText = async text => {
    await fillField(page, t('messages.composer'), text);
    await pressButton(page, t('messages.send'), { exact: true });
  };
  const manager = await createManager(request);
  await openApp(page, manager.email);
  await openMessages(context);
  await capture('no-conversations');
  await pressButton(page, t('messages.new'));
  await capture('no-contacts');
  await addMember(request, manager, { name: 'Tom Whitfield', role: 'rep' });
  await pressButton(page, /^Tom Whitfield/);
  await capture('empty');

  await attachFile({ ...buildPdf('Damaged.pdf', 100), buffer: Buffer.alloc(100) });
  await sendText(`https://example.com/${'catalogue'.repeat(8)}`);
  await getText(page, t('sync.status.failed'), { exact: true }).waitFor();
  await pressButton(page, t('common.close'));
  await attachFile(buildPdf('Spring price list for North Line, final version.pdf', 212_000));
  await attachFile({ name: 'Screen.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await fillField(page, t('messages.composer'), 'The new prices.\nThey apply from Monday.');
  await capture('draft');

  await page.route('**/api/**', route => route.abort());
  await pressButton(page, t('messages.send'), { exact: true });
  await capture('pending', { isWhole: true });
  await pressButton(page, t('common.back'));
  await capture('pending-row');
});
