import { createManager } from '../e2e/support/api';
import {
  chooseFile,
  fillField,
  getText,
  openApp,
  openTab,
  pressButton,
  selectOption,
} from '../e2e/support/app';
import { createCameraPhoto } from '../e2e/support/photos';
import {
  buildPdf,
  createAssignedTask,
  createTask,
  openTask,
  TASK_TITLE,
} from '../e2e/support/tasks';
import { openCardList, openChain } from './support/navigation';
import {
  ALL_ROLES,
  definePageScenes,
  defineScene,
  defineWorkspaceScene,
  goOffline,
  OFFICE_ROLES,
} from './support/scenes';

const openTasks = ({ page, t }) => openTab(page, t('common.tabs.tasks'));

const pressChip = (page, name) => page.getByRole('checkbox', { name }).click();

const openDemoTask = async (context, name) => {
  await openTasks(context);
  await pressButton(context.page, name);
};

const openMenuAction = async ({ page, t }, key) => {
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t(key));
};

definePageScenes('tasks', { roles: ALL_ROLES, requests: /api\/tasks\?/, open: openTasks });

defineScene('tasks-filters', ['manager'], async context => {
  const { page, t, capture } = context;
  await openTasks(context);
  await pressChip(page, t('tasks.statuses.done'));
  await capture('done');
  await pressButton(page, t('tasks.filter.anyone'));
  await capture('assignees');
  await page.getByRole('radio', { name: 'Tom Whitfield' }).click();
  await capture('no-matches');
});

defineScene('tasks-from-dashboard', ['manager', 'employee'], async ({ page, t, capture }) => {
  await capture('dashboard');
  await pressButton(page, new RegExp(`^${t('dashboard.overdue', { count: 1 })}s?:`));
  await capture('overdue');
});

definePageScenes('store-tasks', {
  roles: ALL_ROLES,
  requests: /api\/tasks\?.*storeId/,
  open: async context => {
    await openChain(context);
    await openCardList(context, context.t('chains.stores'));
    await pressButton(context.page, /^Harbour Road/);
    await openCardList(context, context.t('common.tabs.tasks'));
  },
  filter: ({ page, t }) => pressChip(page, t('tasks.statuses.done')),
});

defineScene('tasks--empty', [], async context => {
  await openApp(context.page, (await createManager(context.request)).email);
  await openTasks(context);
  await context.capture();
  await pressButton(context.page, context.t('tasks.add'));
  await context.capture('form');
});

definePageScenes('task', {
  roles: ['employee', ...OFFICE_ROLES],
  requests: /api\/tasks\/[\da-f-]{36}$/,
  open: context => openDemoTask(context, /^Vitamin D window display/),
});

defineScene('task-review', ['manager'], async context => {
  const { page, t, capture } = context;
  await openDemoTask(context, /^Allergy range training/);
  await capture('', { isWhole: true });
  await pressButton(page, t('tasks.reject.open'));
  await pressButton(page, t('tasks.reject.submit'));
  await capture('reject');
});

defineScene('task-done', ['manager'], async context => {
  const { page, t, capture } = context;
  await openTasks(context);
  await pressChip(page, t('tasks.statuses.done'));
  await pressButton(page, /^Cold and flu end cap/);
  await capture('approved', { isWhole: true });
  await pressButton(page, t('attachments.openPhoto', { name: 'shelf 1.png' }));
  await capture('photo');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('tasks.statuses.cancelled'));
  await capture('cancelled');
});

defineScene('task-form', OFFICE_ROLES, async context => {
  const { page, t, role, capture } = context;
  await openTasks(context);
  await pressButton(page, t('tasks.add'));
  await pressButton(page, t('tasks.form.create', { count: 1 }));
  await capture('errors', { isWhole: true });
  await fillField(page, t('tasks.form.title'), 'Hay fever counter display');
  if (role !== 'coordinator') await selectOption(page, t('tasks.form.chain'), 'North Line');
  await pressButton(page, `${t('tasks.form.stores')}:`);
  await capture('stores');
  await pressButton(page, t('common.doneSelecting', { count: 0 }));
  await page.getByRole('switch', { name: t('tasks.form.wholeChain') }).click();
  await capture('whole-chain', { isWhole: true });
});

defineWorkspaceScene('task-assigner', OFFICE_ROLES, async context => {
  const { page, t, workspace, user, capture } = context;
  const task = await createTask(user, workspace.store);
  await openTask(page, user.email, t('common.tabs.tasks'));
  await openMenuAction(context, 'tasks.form.edit');
  await capture('edit', { isWhole: true });
  await pressButton(page, t('common.close'));
  await openMenuAction(context, 'tasks.reassign.action');
  await capture('reassign');
  await pressButton(page, t('common.close'));
  await openMenuAction(context, 'tasks.cancel.action');
  await capture('cancel');
  await pressButton(page, t('tasks.cancel.keep'));
  for (const status of ['in_progress', 'submitted']) {
    await workspace.employee.post(`/tasks/${task.id}/status`, { status });
  }
  await pressButton(page, t('tasks.reject.open'));
  await capture('reject');
});

defineWorkspaceScene('task-assignee', ALL_ROLES, async context => {
  const { page, t, workspace, user, capture } = context;
  const assigneeUid = (await user.get('/me')).membership.uid;
  await createTask(workspace.manager, workspace.store, { assigneeUid });
  await openTask(page, user.email, t('common.tabs.tasks'));
  await pressButton(page, t('tasks.start'));
  await pressButton(page, t('tasks.proof.openOptional'));
  await capture('submit');
});

defineScene('task-leaver', [], async ({ page, request, t, capture }) => {
  const { manager, employee } = await createAssignedTask(request);
  await manager.delete(`/members/${employee.uid}`);
  await openTask(page, manager.email, t('common.tabs.tasks'));
  await capture();
  await pressButton(page, t('tasks.reassign.action'));
  await capture('reassign');
});

defineScene('submit-proof', [], async ({ page, request, t, capture }) => {
  const { manager, employee, task } = await createAssignedTask(request, { proofRequired: true });
  await employee.patch('/me', { language: t.lng });
  await openTask(page, employee.email, t('common.tabs.tasks'));
  await getText(page, t('tasks.history')).waitFor();
  await goOffline(page);
  await pressButton(page, t('tasks.start'));
  await pressButton(page, t('tasks.proof.open'));
  await capture('empty');

  await chooseFile(page, t('tasks.proof.camera'), await createCameraPhoto(page));
  await chooseFile(page, t('tasks.proof.file'), buildPdf(217_000));
  await chooseFile(page, t('tasks.proof.file'), {
    ...buildPdf(5 * 1024 * 1024),
    name: 'catalogue.pdf',
  });
  await capture('too-large');

  await pressButton(page, t('tasks.proof.submit'), { exact: true });
  await capture('pending', { isWhole: true });
  await pressButton(page, t('common.back'));
  await capture('pending-list');

  await pressButton(page, TASK_TITLE);
  await manager.post(`/tasks/${task.id}/status`, { status: 'cancelled' });
  await page.context().setOffline(false);
  await getText(page, t('errors.task_status_conflict'), { exact: true }).waitFor();
  await capture('not-sent', { isWhole: true });
});
