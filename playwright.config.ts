import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL, getDatabaseUrl } from './e2e/support/environment';

const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return path;
}

export default defineConfig({
  outputDir: 'output/playwright',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 900_000,
    },
    { name: 'benchmark', testDir: 'benchmark', testMatch: '*.benchmark.ts', timeout: 900_000 },
  ],
  webServer: [
    {
      command: 'npx tsx dev/dropDatabase.ts && npm run dev',
      cwd: 'server',
      url: `${API_URL}/health`,
      env: { PORT: String(API_PORT), DATABASE_URL: getDatabaseUrl() },
      timeout: 180_000,
    },
    { command: `npx sirv output/web --port ${APP_PORT} --quiet`, url: APP_URL },
  ],
});
