import { Buffer } from 'node:buffer';

import { addMember, createWorkspace } from './api';
import { openApp, openTab, pressButton } from './app';

export const TASK_TITLE = 'Spring window display';

export const buildPdf = sizeBytes => {
  const buffer = Buffer.alloc(sizeBytes, ' ').fill('%PDF-1.4\n', 0, 9);
  return { name: 'report.pdf', mimeType: 'application/pdf', buffer };
};

/** `createWorkspace`, with `employee` Sam Ellis at its store. */
export const createStaffedWorkspace = async request => {
  const workspace = await createWorkspace(request);
  const employee = await addMember(request, workspace.manager, {
    name: 'Sam Ellis',
    role: 'store_employee',
    chainId: workspace.chain.id,
    storeIds: [workspace.store.id],
  });
  return { ...workspace, employee };
};

export const createTask = async (assigner, store, fields) => {
  const { items } = await assigner.post('/tasks', {
    storeIds: [store.id],
    title: TASK_TITLE,
    type: 'display',
    dueDate: '2099-03-31',
    ...fields,
  });
  return items[0];
};

/** A staffed workspace with a `task`, which its employee has moved through `statuses`. */
export const createAssignedTask = async (request, { statuses = [], ...fields } = {}) => {
  const workspace = await createStaffedWorkspace(request);
  const task = await createTask(workspace.manager, workspace.store, fields);
  for (const status of statuses) {
    await workspace.employee.post(`/tasks/${task.id}/status`, { status });
  }
  return { ...workspace, task };
};

export const openTask = async (page, email, tabName = 'Tasks') => {
  await openApp(page, email);
  await openTab(page, tabName);
  await pressButton(page, TASK_TITLE);
};
