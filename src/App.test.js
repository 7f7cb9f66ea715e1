import { act, render, screen } from '@testing-library/react-native';

import { pressLabel, pressText, renderApp } from '../test/renderApp';
import { createDevice, createWorkspace } from '../test/workspace';
import { App } from './App';

describe('after a failed start', () => {
  const startWithFailures = async failureCount => {
    const device = createDevice();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const getAllKeys = jest.spyOn(device.platform.sessionStorage, 'getAllKeys');
    for (let index = 0; index < failureCount; index += 1) {
      getAllKeys.mockRejectedValueOnce(new Error('I/O'));
    }
    await device.platform.cacheStorage.setItem('response', '{}');
    render(<App {...device} />);
    await screen.findByText('Restart Pacewell');
    return device.platform;
  };

  test('Restart opens the app', async () => {
    await startWithFailures(1);

    await pressText('Restart Pacewell');

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
  });

  test('the cache is kept', async () => {
    const { cacheStorage } = await startWithFailures(1);

    expect(await cacheStorage.getAllKeys()).toEqual(['response']);
  });

  test('a second failure clears the cache', async () => {
    const { cacheStorage } = await startWithFailures(2);

    await pressText('Restart Pacewell');
    await screen.findByText('Restart Pacewell');

    expect(await cacheStorage.getAllKeys()).toEqual([]);
  });
});

test('the end of the session closes an open dialog', async () => {
  const workspace = await createWorkspace();
  await renderApp(workspace);
  await pressLabel('More');
  await pressText('Sign out');
  await screen.findByTestId('confirm-dialog');
  workspace.db.sessions.pop();

  await act(async () => workspace.api.sockets[0].onclose({ code: 4401 }));
  await screen.findByLabelText('Work e-mail');

  expect(screen.queryByTestId('confirm-dialog')).toBeNull();
});
