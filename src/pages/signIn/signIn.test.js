import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/fakeApi';
import { SIGN_IN_CODE } from '../../../test/fakeApi/handlers/auth';
import { fillField, pressText, renderApp, setConnected } from '../../../test/renderApp';
import { createDevice, createWorkspace } from '../../../test/workspace';

const requestCode = async () => {
  await fillField('Work e-mail', ' New@Example.com ');
  await pressText('Send code');
};

test('a pasted code with a leading zero signs in', async () => {
  await renderApp(createDevice());
  await requestCode();

  await fillField('Six-digit code', `Your code is ${SIGN_IN_CODE}`);

  expect(await screen.findByLabelText('Supplier name')).toBeOnTheScreen();
});

test.each([
  ['code_wrong', /This code is wrong/],
  ['code_expired', /This code has expired/],
])('%s has its own message', async (code, expectedMessage) => {
  const device = createDevice();
  device.api.intercept('verifyCode', () => buildErrorResponse(422, code, { field: 'code' }));
  await renderApp(device);
  await requestCode();

  await fillField('Six-digit code', '111111');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('requesting a code offline says so', async () => {
  const device = createDevice();
  await renderApp(device);
  await setConnected(device, false);

  await requestCode();

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

test('a Spanish phone starts in Spanish', async () => {
  await renderApp(createDevice({ deviceLocale: { languageCode: 'es' } }));

  expect(await screen.findByText('Enviar código')).toBeOnTheScreen();
});

test('a revoked session returns to Sign-in with the address filled in', async () => {
  const workspace = await createWorkspace();
  workspace.db.sessions.pop();

  await renderApp(workspace);

  expect(await screen.findByLabelText('Work e-mail')).toHaveDisplayValue(workspace.user.email);
});
