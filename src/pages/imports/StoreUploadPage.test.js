import { act, screen } from '@testing-library/react-native';

import { pressLabel, pressText, renderApp, setConnected } from '../../../test/renderApp';
import { createWorkspace } from '../../../test/workspace';

const STORE_LIST = { name: 'stores.csv', content: 'Code,Name\n0012,Store 12\n0013,Harbour Road' };

const openStoreUpload = async () => {
  const workspace = await createWorkspace();
  await renderApp(workspace);
  await pressLabel('Chains');
  await pressText('North Line');
  await pressText('Upload stores');
  return workspace;
};

const chooseFile = async ({ platform }, file, buttonText = 'Choose a file') => {
  platform.filePicker.enqueueResult(file);
  await pressText(buttonText);
};

test('confirmed stores appear on the chain', async () => {
  await chooseFile(await openStoreUpload(), STORE_LIST);

  await pressText('Upload 2 rows');

  expect(await screen.findByText('1 store saved')).toBeOnTheScreen();
  expect(await screen.findByText('2 active stores')).toBeOnTheScreen();
});

test('a list that changes nothing offers no upload', async () => {
  await chooseFile(await openStoreUpload(), { ...STORE_LIST, content: 'Code,Name\n1,Store 12' });

  expect(await screen.findByText(/already has these stores/)).toBeOnTheScreen();
  expect(screen.getByText('Done')).toBeOnTheScreen();
});

test('a refused file shows its cause, and another can be chosen', async () => {
  const workspace = await openStoreUpload();
  await chooseFile(workspace, { name: 'empty.csv', content: 'Code,Name' });
  await screen.findByText('This file has no rows to upload.');

  await chooseFile(workspace, STORE_LIST, 'Choose another file');

  expect(await screen.findByText('Upload 2 rows')).toBeOnTheScreen();
});

test('a file over 10 MB is refused without being sent', async () => {
  const workspace = await openStoreUpload();

  await chooseFile(workspace, { name: 'big.csv', sizeBytes: 11 * 1024 * 1024 });

  expect(await screen.findByText('big.csv is 11 MB. The limit is 10 MB.')).toBeOnTheScreen();
  expect(workspace.api.getCalls('previewStoreImport')).toEqual([]);
});

test('a file chosen offline is checked on Retry', async () => {
  const workspace = await openStoreUpload();
  await setConnected(workspace, false);
  await chooseFile(workspace, STORE_LIST);
  await screen.findByText('The file wasn’t checked');
  await setConnected(workspace, true);

  await pressText('Retry');

  expect(await screen.findByText('Upload 2 rows')).toBeOnTheScreen();
});

test('the share of the file that has been sent is shown', async () => {
  const workspace = await openStoreUpload();
  const upload = jest.spyOn(workspace.transport, 'upload').mockReturnValue(new Promise(() => {}));
  await chooseFile(workspace, STORE_LIST);

  await act(async () => upload.mock.calls[0][1].onProgress(0.4));

  expect(screen.getByText('Sending the file… 40%')).toBeOnTheScreen();
});

test('the template opens in the share sheet', async () => {
  const { platform } = await openStoreUpload();

  await pressText('Share a template');

  expect(platform.share.sharedFiles).toMatchObject([{ name: 'Stores template.xlsx' }]);
});
