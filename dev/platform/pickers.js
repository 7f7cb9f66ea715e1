import { assertFileSize } from '../../src/utilities/DeviceError';
import { createBlobUri } from './blobs';

const ACCEPTED_TYPES_BY_KIND = {
  spreadsheet: '.csv,.xlsx,.txt',
  attachment: 'image/*,.pdf,.docx,.xlsx,.csv,.txt',
};

const toLocalFile = file => ({
  uri: createBlobUri(file),
  name: file.name,
  mime: file.type || 'application/octet-stream',
  sizeBytes: file.size,
});

function openFileChooser(properties) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...properties });
    input.addEventListener('change', () =>
      resolve(input.files[0] ? toLocalFile(input.files[0]) : null)
    );
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function pickFile({ kind, maxBytes = Infinity }) {
  const file = await openFileChooser({ accept: ACCEPTED_TYPES_BY_KIND[kind] });
  if (file) {
    assertFileSize(file, maxBytes);
  }
  return file;
}

/** A desktop browser has no camera picker, so both sources choose an image file. */
export function pickPhoto() {
  return openFileChooser({ accept: 'image/*' });
}
