import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/chromium';

const port = Number(process.env.TEST_PORT ?? 8137);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: {
    command: 'npm run -s serve -- --quiet',
    env: { PORT: String(port), HOST: '127.0.0.1' },
    url: `http://127.0.0.1:${port}`,
  },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    locale: 'en-GB',
    timezoneId: 'Europe/Athens',
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    launchOptions: launchOptions(),
  },
  projects: [
    { name: 'tablet', use: { viewport: { width: 1280, height: 800 } } },
    {
      name: 'phone',
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
      testMatch: /acceptance|setup|keypad|measurement|plant/,
    },
  ],
});
