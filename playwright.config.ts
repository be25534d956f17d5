import os from 'node:os';
import {defineConfig} from '@playwright/test';
import {PHONE} from './e2e/support/screens';
import {chromium} from './scripts/lib/programs.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(os.availableParallelism(), 8),
  projects: [
    {name: 'journeys', testIgnore: '*.ci.spec.ts'},
    {name: 'ci', testMatch: '*.ci.spec.ts', timeout: 1_200_000},
  ],
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: process.env.CI
    ? [['list'], ['./e2e/support/no-skips-reporter.ts']]
    : 'list',
  use: {
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromium.find(),
      args: ['--disable-quic'],
    },
  },
});
