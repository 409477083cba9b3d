import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  PROJECT_DIRECTORY,
} from './support/environment';

const serverOptions = {
  cwd: PROJECT_DIRECTORY,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: {signal: 'SIGTERM', timeout: 15000},
  timeout: 300000,
};

export default defineConfig({
  testIgnore: ['benchmarks/**', 'screenshots/**'],
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120000,
  expect: {timeout: 20000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 800},
    timezoneId: 'Asia/Shanghai',
    // A click is lost when its target moves between press and release.
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: [
    {
      ...serverOptions,
      command:
        'server/.venv/bin/python -m dev.server --temporary-database --workers 2',
      url: `${API_URL}/health`,
      env: {API_PORT},
    },
    {
      ...serverOptions,
      command:
        'npx vite build --logLevel error dev/preview && npx vite preview dev/preview',
      url: PREVIEW_URL,
      // The development build of React reports errors that the release one omits.
      env: {API_PORT, PREVIEW_PORT, NODE_ENV: 'development'},
    },
  ],
});
