/** Stand-ins beneath the adapters of src/platform, so that the libraries' own JavaScript runs. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'];

let rootDirectory;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pacewell-device-'));
});

afterEach(() => {
  fs.rmSync(rootDirectory, { recursive: true });
});

/** Writes a file on the simulated device and returns its absolute path. */
export function writeDeviceFile(relativePath, content) {
  const filePath = path.join(rootDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return filePath;
}

export function readDeviceFile(uri) {
  return fs.readFileSync(new URL(uri), 'utf8');
}

/** Returns the relative path of every file on the simulated device. */
export function listDeviceFiles() {
  return fs
    .readdirSync(rootDirectory, { recursive: true })
    .filter(relativePath => fs.statSync(path.join(rootDirectory, relativePath)).isFile());
}

/** As on iOS, copy and move refuse to overwrite. Like both phones, it does not percent-decode. */
function createFileSystemModule() {
  const copyFile = (source, target) =>
    fs.promises.copyFile(source, target, fs.constants.COPYFILE_EXCL);

  return {
    getConstants: () => ({
      CachesDirectoryPath: path.join(rootDirectory, 'Caches'),
      DocumentDirectoryPath: path.join(rootDirectory, 'Documents'),
    }),
    exists: async filePath => fs.existsSync(filePath),
    stat: filePath => fs.promises.stat(filePath),
    mkdir: jest.fn(filePath => fs.promises.mkdir(filePath, { recursive: true })),
    unlink: filePath => fs.promises.rm(filePath, { recursive: true }),
    readFile: filePath => fs.promises.readFile(filePath, 'base64'),
    writeFile: jest.fn((filePath, base64) => fs.promises.writeFile(filePath, base64, 'base64')),
    copyFile,
    async moveFile(source, target) {
      await copyFile(source, target);
      await fs.promises.rm(source);
    },
  };
}

/**
 * Loads `src/platform/<adapterName>` afresh, for `platform` and on top of `nativeModules`.
 * The adapter's file system is a temporary directory.
 */
export function loadAdapter(adapterName, platform, nativeModules = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  const fileSystemModule = createFileSystemModule();
  Platform.OS = platform;
  Object.assign(NativeModules, { ReactNativeFs: fileSystemModule }, nativeModules);
  return { ...jest.requireActual(`../src/platform/${adapterName}`), fileSystemModule };
}
