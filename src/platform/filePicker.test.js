import { pathToFileURL } from 'node:url';

import {
  PLATFORMS,
  listDeviceFiles,
  loadAdapter,
  readDeviceFile,
  writeDeviceFile,
} from '../../test/nativeModules';

const CONTENT = '0012,2027-03-01,5';
const OPTIONS = { kind: 'spreadsheet', maxBytes: CONTENT.length };
const DOCUMENTS = {
  android: {
    uri: 'content://com.android.providers.downloads.documents/document/41',
    nativeType: 'text/csv',
  },
  ios: {
    uri: 'file:///tmp/com.pacewell.app-Inbox/ventas%20a%C3%B1o.csv',
    nativeType: 'public.comma-separated-values-text',
  },
};

const createNativeError = code => Object.assign(new Error(code), { code });

describe.each(PLATFORMS)('pickFile on %s', platform => {
  const document = {
    ...DOCUMENTS[platform],
    name: 'ventas año.csv',
    type: 'text/csv',
    size: CONTENT.length,
    error: null,
  };
  let nativePicker;
  let pickFile;

  beforeEach(() => {
    nativePicker = {
      pick: jest.fn(async () => [{ ...document }]),
      keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }) => {
        const localUri = pathToFileURL(
          writeDeviceFile(`Caches/6F9619FF/${fileName}`, CONTENT)
        ).href;
        return [{ status: 'success', sourceUri: uri, localUri }];
      }),
    };
    ({ pickFile } = loadAdapter('filePicker', platform, { RNDocumentPicker: nativePicker }));
  });

  test('returns a readable copy of the document', async () => {
    const file = await pickFile(OPTIONS);

    expect(file).toMatchObject({
      name: 'ventas año.csv',
      mime: 'text/csv',
      sizeBytes: CONTENT.length,
    });
    expect(readDeviceFile(file.uri)).toBe(CONTENT);
  });

  test('leaves the only copy where clearFiles deletes it', async () => {
    await pickFile(OPTIONS);

    expect(listDeviceFiles()).toEqual([expect.stringMatching(/^Caches\/files\//)]);
  });

  test("filters by the platform's own type identifiers", async () => {
    await pickFile(OPTIONS);

    expect(nativePicker.pick.mock.calls[0][0].type).toContain(document.nativeType);
  });

  test('fills in a name, type and size that the provider omits', async () => {
    nativePicker.pick.mockResolvedValue([{ ...document, name: null, type: null, size: null }]);

    expect(await pickFile(OPTIONS)).toMatchObject({
      name: 'file',
      mime: 'application/octet-stream',
      sizeBytes: CONTENT.length,
    });
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns null on %s', async code => {
    nativePicker.pick.mockRejectedValue(createNativeError(code));

    expect(await pickFile(OPTIONS)).toBeNull();
  });

  test('refuses a file over maxBytes without copying it', async () => {
    nativePicker.pick.mockResolvedValue([{ ...document, size: 5_000_000 }]);

    await expect(pickFile(OPTIONS)).rejects.toMatchObject({
      code: 'file_too_large',
      params: { name: 'ventas año.csv', sizeBytes: 5_000_000, maxBytes: OPTIONS.maxBytes },
    });
    expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses a file of unknown size whose copy is over maxBytes', async () => {
    nativePicker.pick.mockResolvedValue([{ ...document, size: null }]);

    await expect(pickFile({ ...OPTIONS, maxBytes: CONTENT.length - 1 })).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });

  test('rejects when the provider denies access to the document', async () => {
    nativePicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', sourceUri: document.uri, copyError: 'Permission Denial' },
    ]);

    await expect(pickFile(OPTIONS)).rejects.toMatchObject({
      code: 'file_unreadable',
      message: 'Permission Denial',
    });
  });

  test('rejects when the picker cannot open', async () => {
    nativePicker.pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

    await expect(pickFile(OPTIONS)).rejects.toMatchObject({ code: 'picker_failed' });
  });
});
