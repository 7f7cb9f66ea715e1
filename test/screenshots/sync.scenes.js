import { getText, pressButton } from '../e2e/support/app';
import { createAssignedTask, openTask } from '../e2e/support/tasks';
import { ALL_ROLES, defineScene, goOffline } from './support/scenes';

defineScene('sync-status', ALL_ROLES, async ({ page, t, capture }) => {
  await pressButton(page, t('sync.title'));
  await capture();
});

defineScene('sync-status', [], async ({ page, request, t, capture }) => {
  const { manager, employee, task } = await createAssignedTask(request);
  await employee.patch('/me', { language: t.lng });
  await openTask(page, employee.email, t('common.tabs.tasks'));
  await page.getByRole('button', { name: t('tasks.start') }).waitFor();
  await goOffline(page);
  await pressButton(page, t('tasks.start'));
  await pressButton(page, t('sync.title'));
  await getText(page, t('sync.state.offline')).waitFor();
  await capture('pending');

  await manager.post(`/tasks/${task.id}/status`, { status: 'cancelled' });
  await page.context().setOffline(false);
  await getText(page, t('sync.state.failed')).waitFor();
  await capture('not-sent');
  await pressButton(page, t('sync.discard.action'));
  await capture('discard');
});
