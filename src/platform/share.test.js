import { pathToFileURL } from 'node:url';

import { PLATFORMS, loadAdapter, readDeviceFile, writeDeviceFile } from '../../test/nativeModules';

describe.each(PLATFORMS)('shareFile on %s', platform => {
  let open;
  let shareFile;
  let file;

  beforeEach(() => {
    open = jest.fn(async () => ({ success: true, message: 'com.example.mail' }));
    ({ shareFile } = loadAdapter('share', platform, {
      RNShare: { open, getConstants: () => ({}), isBase64File: async () => false },
    }));
    const uri = pathToFileURL(writeDeviceFile('Documents/kept/a1.data', '%PDF')).href;
    file = { uri, name: 'Informe año.pdf', mime: 'application/pdf' };
  });

  test('shares a copy in the cache directory, under the given name', async () => {
    await shareFile(file);

    const [options] = open.mock.calls[0];
    const url = options.url ?? options.urls[0];
    expect(url).toMatch(/^file:\/\/.*\/Caches\/.*\/Informe%20a%C3%B1o\.pdf$/);
    expect(readDeviceFile(url)).toBe('%PDF');
  });

  test('reports a completed share', async () => {
    expect(await shareFile(file)).toEqual({ isDismissed: false });
  });

  test('reports a dismissed sheet without rejecting', async () => {
    open.mockResolvedValue({ success: false, message: 'CANCELED' });

    expect(await shareFile(file)).toEqual({ isDismissed: true });
  });

  test('rejects when no app can take the file', async () => {
    open.mockRejectedValue(new Error('not_available'));

    await expect(shareFile(file)).rejects.toMatchObject({ code: 'share_failed' });
  });
});
