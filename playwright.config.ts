import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { browserOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.e2e.ts',
  globalSetup: './testing/start-database.ts',
  globalTeardown: './testing/stop-database.ts',
  // Already compiled, and by a compiler that keeps the decorators' metadata.
  build: { external: ['**/dist/**'] },
  fullyParallel: true,
  workers: Math.ceil(availableParallelism() / 2),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: browserOptions(),
  },
});
