import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { addMember, createWorkspace } from './support/api';
import { chooseFile, fillField, getText, openApp, pressButton } from './support/app';

/** The manager has a conversation with a coordinator, who has sent `texts`. */
const createConversation = async (request, texts = ['Good morning']) => {
  const { manager, chain } = await createWorkspace(request);
  const coordinator = await addMember(request, manager, {
    name: 'Priya Nair',
    role: 'chain_coordinator',
    chainId: chain.id,
  });
  const { id } = await manager.post('/conversations', { memberUid: coordinator.uid });
  const messagesUrl = `/conversations/${id}/messages`;
  for (const text of texts) await coordinator.post(messagesUrl, { text });
  return { manager, coordinator, messagesUrl };
};

const openConversation = async (page, email, title) => {
  await openApp(page, email);
  await pressButton(page, /^Messages/);
  await pressButton(page, title);
};

const sendText = async (page, text) => {
  await fillField(page, 'Write a message', text);
  await pressButton(page, 'Send', { exact: true });
};

const getBubbleText = (page, text) =>
  page.getByTestId('message-list').getByText(text, { exact: true });

test('a message sent offline is pending, then delivered', async ({ page, context, request }) => {
  const { manager, coordinator, messagesUrl } = await createConversation(request);
  await openConversation(page, manager.email, 'Priya Nair');
  await expect(getBubbleText(page, 'Good morning')).toBeVisible();

  await context.setOffline(true);
  await sendText(page, 'On my way');
  await expect(getBubbleText(page, 'Pending')).toBeVisible();
  expect((await coordinator.get(messagesUrl)).items).toHaveLength(1);
  await context.setOffline(false);

  await expect(getBubbleText(page, 'Pending')).toHaveCount(0);
  const { items } = await coordinator.get(messagesUrl);
  expect(items.map(({ text }) => text)).toEqual(['On my way', 'Good morning']);
});

test('a new conversation reaches the other member live, who reads it', async ({
  page,
  browser,
  request,
}) => {
  const { manager } = await createWorkspace(request);
  const rep = await addMember(request, manager, { name: 'Tom Whitfield', role: 'rep' });
  const repPage = await browser.newPage();
  await openApp(repPage, rep.email);
  await openConversation(page, manager.email, 'New message');
  await pressButton(page, 'Tom Whitfield');

  await sendText(page, 'Welcome aboard');
  await pressButton(repPage, 'Messages, 1 unread');
  await pressButton(repPage, 'Maya Okafor');

  await expect(getBubbleText(repPage, 'Welcome aboard')).toBeVisible();
  await expect(getBubbleText(page, 'Read')).toBeVisible();
  await repPage.close();
});

test('a file of 716,800 bytes reaches the other member unchanged', async ({
  page,
  browser,
  request,
}) => {
  const { manager, coordinator } = await createConversation(request);
  const buffer = Buffer.alloc(716_800, '%PDF-1.4\n');
  await openConversation(page, manager.email, 'Priya Nair');
  await chooseFile(page, 'Attach a file', {
    name: 'precio ñ.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await pressButton(page, 'Send', { exact: true });

  const recipientPage = await browser.newPage();
  await openConversation(recipientPage, coordinator.email, 'Maya Okafor');
  const download = recipientPage.waitForEvent('download');
  await pressButton(recipientPage, 'precio ñ.pdf');

  expect(buffer.equals(await readFile(await (await download).path()))).toBe(true);
  await recipientPage.close();
});

test('a file of a type that is not allowed moves its message to Not sent', async ({
  page,
  request,
}) => {
  const { manager } = await createConversation(request);
  await openConversation(page, manager.email, 'Priya Nair');
  const file = { name: 'prices.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(100) };

  await chooseFile(page, 'Attach a file', file);
  await sendText(page, 'New prices');

  await expect(getBubbleText(page, 'Not sent')).toBeVisible();
  await expect(getText(page, 'Attach a JPEG, PNG')).toBeVisible();
});

test('older messages load on scroll', async ({ page, request }) => {
  const texts = Array.from({ length: 70 }, (_, index) => `Update ${index + 1}`);
  const { manager } = await createConversation(request, texts);
  await openConversation(page, manager.email, 'Priya Nair');
  await getBubbleText(page, 'Update 70').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getBubbleText(page, 'Update 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
