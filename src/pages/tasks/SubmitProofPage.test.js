import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, pressLabel, pressText } from '../../../test/renderApp';
import { openTask } from '../../../test/taskWorkspace';
import { DeviceError } from '../../utilities/DeviceError';

const PHOTO = { name: 'shelf.jpg', mime: 'image/jpeg', sizeBytes: 1000 };
const PDF = { name: 'count.pdf', mime: 'application/pdf', sizeBytes: 1000 };

const openProofForm = async () => {
  const workspace = await openTask('store_employee', {
    status: 'in_progress',
    proofRequired: true,
  });
  await pressText('Submit proof');
  return workspace;
};

const takePhoto = async ({ platform }, result = PHOTO) => {
  platform.photoPicker.enqueueResult(result);
  await pressText('Take photo');
};

const chooseFile = async ({ platform }, result = PDF) => {
  platform.filePicker.enqueueResult(result);
  await pressText('Choose file');
};

test('submitting without required proof is blocked', async () => {
  const { api } = await openProofForm();

  await pressText('Submit');

  expect(await screen.findByText(/^This task needs proof/)).toBeOnTheScreen();
  expect(api.getCalls('changeTaskStatus')).toEqual([]);
});

test('a photo and a note arrive with the submission', async () => {
  const workspace = await openProofForm();
  await takePhoto(workspace);
  await fillField('Note (optional)', 'By the door');

  await pressText('Submit');

  await waitFor(() =>
    expect(workspace.task.events).toMatchObject([
      { status: 'submitted', note: 'By the door', attachments: [{ name: 'shelf.jpg' }] },
    ])
  );
});

test('a removed photo is not sent', async () => {
  const workspace = await openProofForm();
  await takePhoto(workspace);
  await chooseFile(workspace);

  await pressLabel('Remove shelf.jpg');
  await pressText('Submit');

  await waitFor(() => expect(workspace.task.status).toBe('submitted'));
  expect(workspace.db.attachments).toMatchObject([{ name: 'count.pdf' }]);
});

test('a 5 MB PDF is refused with its size and the limit', async () => {
  const workspace = await openProofForm();

  await chooseFile(workspace, { ...PDF, sizeBytes: 5 * 1024 * 1024 });

  expect(await screen.findByText('count.pdf is 5 MB. The limit is 700 KB.')).toBeOnTheScreen();
});

test('a file can be chosen after camera access is refused', async () => {
  const workspace = await openProofForm();
  await takePhoto(workspace, new DeviceError('permission_denied', 'Camera access denied'));
  await screen.findByText(/no access to the camera/);

  await chooseFile(workspace);

  expect(await screen.findByText('count.pdf')).toBeOnTheScreen();
});

test('a refusal of camera access leads to the phone’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await takePhoto(await openProofForm(), new DeviceError('permission_denied', 'Access denied'));

  await pressText('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('no sixth attachment can be added', async () => {
  const workspace = await openProofForm();

  for (let index = 0; index < 6; index += 1) await takePhoto(workspace);

  expect(screen.getAllByLabelText('Remove shelf.jpg')).toHaveLength(5);
});

test('closing with a photo added asks first', async () => {
  await takePhoto(await openProofForm());

  await pressLabel('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
