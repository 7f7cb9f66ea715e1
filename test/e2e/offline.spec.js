import { expect, test } from '@playwright/test';

import { getText, openApp, openTab, pressButton } from './support/app';
import { createAssignedTask, openTask, TASK_TITLE } from './support/tasks';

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

test('an open task list follows another user’s change', async ({ page, request }) => {
  const { manager, employee, task } = await createAssignedTask(request);
  await openApp(page, manager.email);
  await openTab(page, 'Tasks');
  await getText(page, TASK_TITLE).waitFor();

  await employee.post(`/tasks/${task.id}/status`, { status: 'in_progress' });

  await expect(getText(page, 'In progress')).toBeVisible();
});
