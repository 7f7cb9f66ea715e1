// Checks what can be checked of both native builds without the Android SDK or Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync, rmSync, statSync, mkdirSync } from 'node:fs';
import { relative } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/native-check';
const MAX_BYTECODE_BYTES = 5_000_000;
const DEV_ONLY_SOURCE = /^(dev|test|server)\/|\.test\.js$/;
const API_URL = 'https://api.pacewell.example';
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
};

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const readManifest = packageName => readJson(`node_modules/${packageName}/package.json`);

function runReactNative(...args) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    env: { ...process.env, API_URL },
  });
}

function listNativePackages() {
  return Object.keys(readJson('package.json').dependencies).filter(
    name => name !== 'react-native' && existsSync(`node_modules/${name}/android`)
  );
}

function checkAutolinking(packageNames) {
  const { dependencies } = JSON.parse(runReactNative('config'));
  PLATFORMS.forEach(platform => {
    const unlinkedNames = packageNames.filter(name => !dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinkedNames, [], `Not autolinked on ${platform}: ${unlinkedNames}`);
    console.log(`${platform}: ${packageNames.length} libraries autolinked`);
  });
}

function checkCodegen(platform, packageNames) {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runReactNative('codegen', '--platform', platform, '--outputPath', outputPath);
  const generatedPaths = readdirSync(outputPath, { recursive: true });
  const specNames = packageNames
    .map(name => readManifest(name).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  const missingNames = specNames.filter(name => !generatedPaths.some(path => path.includes(name)));
  assert.deepEqual(missingNames, [], `No ${platform} codegen output for: ${missingNames}`);
  console.log(`${platform}: ${specNames.length} specs generated`);
}

function createReleaseBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/index.${platform}.bundle`;
  // The options of the Gradle and Xcode release builds, which leave minification to Hermes.
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--assets-dest=${OUTPUT_DIRECTORY}/assets-${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`
  );
  return bundlePath;
}

function checkBundleContents(bundlePath) {
  const devSources = readJson(`${bundlePath}.map`)
    .sources.map(path => relative('.', path))
    .filter(path => DEV_ONLY_SOURCE.test(path));
  assert.deepEqual(devSources, [], `${bundlePath} includes development code: ${devSources}`);

  const bundle = readFileSync(bundlePath, 'utf8');
  const testEmails = readJson('dev/accounts.json').map(account => account.email);
  const devStrings = [...testEmails, '/dev/sign-in-code'].filter(text => bundle.includes(text));
  assert.deepEqual(devStrings, [], `${bundlePath} includes a test login: ${devStrings}`);
  assert.ok(bundle.includes(API_URL), `${bundlePath} does not include API_URL (${API_URL})`);
}

function checkBytecodeSize(platform, bundlePath) {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  // As in a release build, -output-source-map moves the debug information out of the bytecode.
  execFileSync(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `${bytecodePath} has ${size} bytes, over ${MAX_BYTECODE_BYTES}`
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const nativePackages = listNativePackages();
checkAutolinking(nativePackages);
PLATFORMS.forEach(platform => {
  checkCodegen(platform, nativePackages);
  const bundlePath = createReleaseBundle(platform);
  checkBundleContents(bundlePath);
  checkBytecodeSize(platform, bundlePath);
});
