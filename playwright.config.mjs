import { defineConfig } from '@playwright/test';
import which from 'which';

// Apart from the dev ports, so that tests can run beside `npm run dev`.
const ports = {
  API_PORT: process.env.TEST_API_PORT ?? '8100',
  PREVIEW_PORT: process.env.TEST_PREVIEW_PORT ?? '5273',
};
const viteOptions = '--config dev/preview/vite.config.mjs --logLevel error';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.');

const screenshotProject = { testDir: 'test/screenshots', testMatch: '*.scenes.js' };

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${ports.PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots-en', ...screenshotProject },
    {
      name: 'screenshots-es',
      ...screenshotProject,
      use: { viewport: { width: 320, height: 680 }, locale: 'es-ES' },
    },
    { name: 'large-text', ...screenshotProject, metadata: { textScale: 2 } },
  ],
  webServer: [
    {
      command: 'node dev/scripts/python.mjs -m dev --temporary-database',
      url: `http://127.0.0.1:${ports.API_PORT}/health`,
      env: ports,
      timeout: 180_000,
      stderr: 'ignore',
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions}`,
      url: `http://127.0.0.1:${ports.PREVIEW_PORT}`,
      env: ports,
      timeout: 180_000,
    },
  ],
});
