import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/server/chromium';
import { getLoopbackUrl } from './dev/server/ports';
import {
  API_URL,
  E2E_PORTS,
  PHONE_CONTEXT_OPTIONS,
} from './test/e2e/support/environment';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: getLoopbackUrl(E2E_PORTS.preview),
    launchOptions: getChromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx test/e2e/support/start-servers.ts',
    url: `${API_URL}/health`,
    reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
