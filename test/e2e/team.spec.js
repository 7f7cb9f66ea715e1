import { expect, test } from '@playwright/test';

import {
  addMember,
  createManager,
  createWorkspace,
  generateEmail,
  getSignInCode,
} from './support/api';
import { fillField, getText, openApp, openTab, pressButton, selectOption } from './support/app';
import { createAssignedTask, openTask, TASK_TITLE } from './support/tasks';

const openMoreRow = async (page, title) => {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
};

const signInWithCode = async (page, request, email) => {
  await fillField(page, 'Work e-mail', email);
  await pressButton(page, 'Send code');
  await getText(page, 'Check your e-mail').waitFor();
  await fillField(page, 'Six-digit code', await getSignInCode(request, email));
};

const addCoordinator = (request, { manager, chain }) =>
  addMember(request, manager, { name: 'Priya Nair', role: 'chain_coordinator', chainId: chain.id });

const requestDeletion = async page => {
  await openMoreRow(page, 'Profile');
  await pressButton(page, 'Request data deletion');
  await getText(page, 'Your work stays').waitFor();
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Delete my data');
};

test('a coordinator’s Chains tab lists only their chain', async ({ page, request }) => {
  const workspace = await createWorkspace(request);
  await workspace.manager.post('/chains', { name: 'Green Cross' });
  await openApp(page, (await addCoordinator(request, workspace)).email);

  await openTab(page, 'Chains');

  await expect(getText(page, 'North Line')).toBeVisible();
  await expect(page.getByText('Green Cross')).toHaveCount(0);
});

test('a deletion request signs a rep out, and a manager sees it', async ({ page, request }) => {
  const { manager } = await createWorkspace(request);
  const rep = await addMember(request, manager, { name: 'Tom Whitfield', role: 'rep' });
  await openApp(page, rep.email);

  await requestDeletion(page);

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(rep.get('/me')).rejects.toThrow('401');
  await signInWithCode(page, request, manager.email);
  await openMoreRow(page, 'Team');
  await expect(page.getByRole('button', { name: /Tom Whitfield/ })).toContainText(
    'Deletion pending'
  );
});

test('signing in again lets the user cancel the deletion', async ({ page, request }) => {
  const { manager } = await createWorkspace(request);
  await openApp(page, manager.email);
  await requestDeletion(page);
  await signInWithCode(page, request, manager.email);

  await pressButton(page, 'Cancel the request');

  await openTab(page, 'Chains');
  await expect(getText(page, 'North Line')).toBeVisible();
});

test('an invited store employee joins and gets only their tabs', async ({ page, request }) => {
  const { manager } = await createWorkspace(request);
  const email = generateEmail();
  await openApp(page, manager.email);
  await openMoreRow(page, 'Team');
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Work e-mail', email.toUpperCase());
  await selectOption(page, 'Role', 'Store employee');
  await selectOption(page, 'Chain', 'North Line');
  await pressButton(page, 'Stores:');
  await page.getByRole('checkbox', { name: 'Store 12' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Send invite');
  await expect(getText(page, email, { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out');

  await signInWithCode(page, request, email);
  await expect(getText(page, 'Store 12')).toBeVisible();
  await pressButton(page, 'Accept invite');
  await fillField(page, 'Your name', 'Noor Aziz');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('tab')).toHaveText([/Dashboard/, /Chains/, /Tasks/, /More/]);
});

test('a removed member’s open app drops the workspace', async ({ page, request }) => {
  const workspace = await createWorkspace(request);
  const coordinator = await addCoordinator(request, workspace);
  await openApp(page, coordinator.email);
  await openTab(page, 'Chains');
  await getText(page, 'North Line').waitFor();

  await workspace.manager.delete(`/members/${coordinator.uid}`);

  await expect(getText(page, 'You no longer belong to Alder Pharma')).toBeVisible();
  await expect(page.getByText('North Line')).toHaveCount(0);
});

test('a removed member can read the change that was not sent', async ({ page, request }) => {
  const { manager, employee } = await createAssignedTask(request);
  await openTask(page, employee.email);
  await page.context().setOffline(true);
  await pressButton(page, 'Start task');
  await manager.delete(`/members/${employee.uid}`);
  await page.context().setOffline(false);
  await getText(page, '1 change on this phone wasn’t sent').waitFor();

  await pressButton(page, 'View');

  await expect(getText(page, TASK_TITLE)).toBeVisible();
});

test('someone who created an organisation by mistake joins another', async ({ page, request }) => {
  const { manager, chain } = await createWorkspace(request);
  const { email } = await createManager(request);
  await manager.post('/invites', { email, role: 'chain_coordinator', chainId: chain.id });
  await openApp(page, email);

  await pressButton(page, 'View');
  await pressButton(page, 'Leave organisation');
  await pressButton(page, 'Leave', { exact: true });
  await pressButton(page, 'Accept invite');

  await openTab(page, 'Chains');
  await expect(getText(page, 'North Line')).toBeVisible();
});
