import { expect, test } from '@playwright/test';

import { addMember, createWorkspace } from './support/api';
import { getText, openSyncedApp, openTab } from './support/app';
import { createActivePlan, getDate } from './support/plans';
import { createAssignedTask, TASK_TITLE } from './support/tasks';

/** Opens a manager's Dashboard. Resolves to a function with which a rep enters sales. */
const openDashboardWithPlan = async (page, request) => {
  const workspace = await createWorkspace(request);
  const { manager, store } = workspace;
  const plan = await createActivePlan(workspace);
  const rep = await addMember(request, manager, { name: 'Tom Reid', role: 'rep' });
  await openSyncedApp(page, manager.email);
  return value =>
    rep.post(`/plans/${plan.id}/entries`, { storeId: store.id, date: getDate(), value });
};

test('the Dashboard follows another user’s entry', async ({ page, request }) => {
  const enterRepSales = await openDashboardWithPlan(page, request);

  await enterRepSales(450);

  await expect(getText(page, '45.0%')).toBeVisible();
});

test('an open plan follows another user’s entry', async ({ page, request }) => {
  const enterRepSales = await openDashboardWithPlan(page, request);
  const planResponse = page.waitForResponse(/\/api\/plans\/[^/]+$/);
  await getText(page, 'Vitamin D3').click();
  await planResponse;

  await enterRepSales(450);

  await expect(getText(page, '45.0%')).toBeVisible();
  await expect(getText(page, 'Tom Reid')).toBeVisible();
});

test('an open task list follows another user’s change', async ({ page, request }) => {
  const { manager, employee, task } = await createAssignedTask(request);
  await openSyncedApp(page, manager.email);
  await openTab(page, 'Tasks');
  await getText(page, TASK_TITLE).waitFor();

  await employee.post(`/tasks/${task.id}/status`, { status: 'in_progress' });

  await expect(getText(page, 'In progress')).toBeVisible();
});
