import { defineConfig } from '@playwright/test';

export default defineConfig({
  projects: [
    { name: 'journeys', testMatch: '{journeys,support}/*.test.ts' },
    { name: 'package', testMatch: 'package/*.test.ts' },
  ],
  globalSetup: './support/seedDemo.ts',
  fullyParallel: true,
  // Each journey runs a server and one browser or more.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
