import { render, screen } from '@testing-library/react-native';

import { pressText } from '../test/renderApp';
import { createDevice } from '../test/workspace';
import { App } from './App';

test('after a failed start, Restart opens the app', async () => {
  const device = createDevice();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(device.platform.sessionStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O'));
  render(<App {...device} />);

  await pressText('Restart Pacewell');

  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});
