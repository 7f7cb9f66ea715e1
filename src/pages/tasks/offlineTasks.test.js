import { screen, waitFor } from '@testing-library/react-native';

import {
  pressLabel,
  pressText,
  renderApp,
  restartApp,
  setConnected,
} from '../../../test/renderApp';
import { createTaskWorkspace } from '../../../test/taskWorkspace';

/** The employee has never opened the task, or the Tasks tab, while online. */
const startAndSubmitOffline = async () => {
  const workspace = await createTaskWorkspace('store_employee');
  const task = workspace.addStoreTask({ proofRequired: true });
  await renderApp(workspace);
  await waitFor(() =>
    expect(workspace.api.getCalls('listTasks').map(({ query }) => query)).toContainEqual({
      status: 'open',
    })
  );
  await setConnected(workspace, false);

  await pressLabel('Tasks');
  await pressText(task.title);
  await pressText('Start task');
  await pressText('Submit proof');
  workspace.platform.photoPicker.enqueueResult({ name: 'shelf.jpg', sizeBytes: 1000 });
  await pressText('Take photo');
  await pressText('Submit');
  await screen.findByText(/^Submitted by you/);
  return { ...workspace, task };
};

test('the task shows its queued status and proof as pending', async () => {
  await startAndSubmitOffline();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open photo shelf.jpg')).toBeOnTheScreen();
});

test('after a restart the list shows the queued status as pending', async () => {
  await restartApp(await startAndSubmitOffline());

  await pressLabel('Tasks');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('on reconnect both changes arrive in order and the badge clears', async () => {
  const workspace = await startAndSubmitOffline();

  await setConnected(workspace, true);

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(workspace.task.events.map(({ status }) => status)).toEqual(['in_progress', 'submitted']);
});

test('if the task was cancelled meanwhile, the server’s status wins and the user is told', async () => {
  const workspace = await startAndSubmitOffline();
  workspace.task.status = 'cancelled';

  await setConnected(workspace, true);

  expect(await screen.findByText(/^Not sent. This task was changed/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Status: Cancelled')).toBeOnTheScreen();
});

test('a conflict moves the later submission to Not sent, with its photo', async () => {
  const workspace = await startAndSubmitOffline();
  workspace.task.status = 'cancelled';

  await setConnected(workspace, true);

  await waitFor(() => expect(screen.getAllByText('Not sent')).toHaveLength(2));
  expect(workspace.api.getCalls('createAttachment')).toEqual([]);
  expect(workspace.platform.files.getKeptKeys()).toHaveLength(1);
});
