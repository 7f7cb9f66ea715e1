import { expect, test } from '@playwright/test';

import { addMember, createWorkspace } from './support/api';
import { getText, openApp, openSyncedApp, openTab, pressButton } from './support/app';
import { createActivePlan, enterSales } from './support/plans';
import { createAssignedTask, openTask, TASK_TITLE } from './support/tasks';

const MAX_BACKOFF_TIMEOUT_MS = 45_000;

// Unlike `setOffline`, this lets the page reload, which is the app's cold start.
const disconnectApi = page => page.route('**/api/**', route => route.abort());

test('a status change that conflicts shows the server’s status and says why', async ({
  page,
  request,
}) => {
  const { manager, employee, task } = await createAssignedTask(request);
  await openTask(page, employee.email);
  await page.getByRole('button', { name: 'Start task' }).waitFor();
  await page.context().setOffline(true);
  await pressButton(page, 'Start task');
  await manager.post(`/tasks/${task.id}/status`, { status: 'cancelled' });

  await page.context().setOffline(false);

  await expect(getText(page, 'This task was changed before your update arrived')).toBeVisible();
  await expect(getText(page, 'Cancelled')).toBeVisible();
});

test('a pending change survives a cold start with no network', async ({ page, request }) => {
  const { employee, task } = await createAssignedTask(request);
  await openTask(page, employee.email);
  await page.getByRole('button', { name: 'Start task' }).waitFor();
  await disconnectApi(page);
  await pressButton(page, 'Start task');
  await getText(page, 'Pending').waitFor();

  await page.reload();
  await expect(getText(page, 'You’re offline. Last updated')).toBeVisible();
  await pressButton(page, 'Sync status');
  await expect(getText(page, TASK_TITLE)).toBeVisible();
  await page.unrouteAll();
  await pressButton(page, 'Sync now');

  await expect(getText(page, 'Nothing waiting to be sent')).toBeVisible();
  expect((await employee.get(`/tasks/${task.id}`)).status).toBe('in_progress');
});

test('a rep adds an entry offline to a plan that they never opened', async ({ page, request }) => {
  const workspace = await createWorkspace(request);
  const plan = await createActivePlan(workspace);
  const rep = await addMember(request, workspace.manager, { name: 'Tom Reid', role: 'rep' });
  await openSyncedApp(page, rep.email);
  await disconnectApi(page);
  await page.reload();

  await getText(page, plan.product).click();
  await enterSales(page, '300');
  await expect(getText(page, 'Pending', { exact: true })).toBeVisible();
  await page.unrouteAll();

  await expect(getText(page, '30.0%')).toBeVisible({ timeout: MAX_BACKOFF_TIMEOUT_MS });
  expect((await rep.get(`/plans/${plan.id}`)).actual).toBe(300);
});

test('a store that was only listed opens offline', async ({ page, request }) => {
  const { manager, chain, store } = await createWorkspace(request);
  await openApp(page, manager.email);
  await openTab(page, 'Chains');
  await pressButton(page, chain.name);
  await getText(page, store.name).waitFor();
  await page.context().setOffline(true);

  await pressButton(page, store.name);

  await expect(getText(page, store.externalCode, { exact: true })).toBeVisible();
});
