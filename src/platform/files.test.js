import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import {
  PLATFORMS,
  listDeviceFiles,
  loadAdapter,
  readDeviceFile,
  writeDeviceFile,
} from '../../test/nativeModules';

describe.each(PLATFORMS)('files on %s', platform => {
  let files;
  let sourceUri;

  beforeEach(() => {
    files = loadAdapter('files', platform);
    sourceUri = pathToFileURL(writeDeviceFile('tmp/año 100%.csv', 'sales')).href;
  });

  test('reads a percent-encoded URI as base64', async () => {
    expect(await files.readBase64(sourceUri)).toBe(btoa('sales'));
  });

  test('rejects a missing file as unreadable', async () => {
    await expect(files.readBase64(`${sourceUri}.missing`)).rejects.toMatchObject({
      code: 'file_unreadable',
    });
  });

  test('finds a kept file by its key after a restart', async () => {
    await files.keepFile(sourceUri, 'proof');

    const uri = await loadAdapter('files', platform).getKeptFileUri('proof');

    expect(readDeviceFile(uri)).toBe('sales');
  });

  test('keeps files outside the cache and out of backups', async () => {
    await files.keepFile(sourceUri, 'proof');

    expect(files.fileSystemModule.mkdir).toHaveBeenCalledWith(
      expect.stringMatching(/Documents\/kept$/),
      { NSURLIsExcludedFromBackupKey: true }
    );
  });

  test('keeping a kept file again under its own key preserves it', async () => {
    const keptUri = await files.keepFile(sourceUri, 'proof');

    expect(readDeviceFile(await files.keepFile(keptUri, 'proof'))).toBe('sales');
  });

  test('a deleted key has no file', async () => {
    await files.keepFile(sourceUri, 'proof');

    await files.deleteKeptFile('proof');

    expect(await files.getKeptFileUri('proof')).toBeNull();
  });

  test('deleting an unknown key succeeds', async () => {
    await expect(files.deleteKeptFile('unknown')).resolves.toBeUndefined();
  });

  test.each([
    'Informe nº 3 #2?.pdf',
    '../../../Documents/escape.pdf',
    '..',
    `${'😀'.repeat(200)}.pdf`,
  ])('stores the name %.30s in the cache directory of its key', async name => {
    await files.writeCacheFile('a1', name, btoa('report'));

    const uri = await files.findCacheFile('a1', name);

    expect(uri).toMatch(/\/Caches\/files\/a1\/[^/]+$/);
    expect(readDeviceFile(uri)).toBe('report');
  });

  test('a write that fails midway leaves no cache file', async () => {
    files.fileSystemModule.writeFile.mockImplementation(async path => {
      writeFileSync(path, 'rep');
      throw new Error('ENOSPC: no space left on device');
    });

    await expect(files.writeCacheFile('a1', 'report.pdf', btoa('report'))).rejects.toMatchObject({
      code: 'file_unwritable',
    });
    expect(await files.findCacheFile('a1', 'report.pdf')).toBeNull();
  });

  test('clearFiles deletes kept and cached files only', async () => {
    await files.keepFile(sourceUri, 'proof');
    await files.writeCacheFile('a1', 'report.pdf', btoa('report'));

    await files.clearFiles();

    expect(listDeviceFiles()).toEqual(['tmp/año 100%.csv']);
  });
});
