// Makes localhost:8000 on an Android emulator or USB device reach the development API.

import { execFileSync } from 'node:child_process';

import { API_URL } from './environment.mjs';

const DEVICE_PORT = 8000;

const { ANDROID_HOME } = process.env;
const adb = ANDROID_HOME ? `${ANDROID_HOME}/platform-tools/adb` : 'adb';

execFileSync(adb, ['reverse', `tcp:${DEVICE_PORT}`, `tcp:${new URL(API_URL).port}`], {
  stdio: 'inherit',
});
