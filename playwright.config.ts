import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromium';

const APP_PORT = 8091;
const SERVER_PORT = 5051;

const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

export default defineConfig({
  fullyParallel: true,
  timeout: 60_000,
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    {
      name: 'benchmarks',
      testDir: 'test/benchmarks',
      testMatch: '*.spec.ts',
      timeout: 900_000,
      workers: 1,
    },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'test/screenshots',
      use: { viewport, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
  webServer: [
    {
      command: `expo export dev --platform web && serve --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT} dev/dist`,
      port: APP_PORT,
      env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${SERVER_PORT}`, NO_UPDATE_CHECK: '1' },
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `poetry -C server run python -m dev --bind 127.0.0.1:${SERVER_PORT}`,
      url: `http://127.0.0.1:${SERVER_PORT}/health`,
      env: {
        DATABASE_URL: process.env.TEST_DATABASE_URL ?? 'postgresql://localhost/spellcomb_test',
      },
      stderr: 'ignore',
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
