import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';

export default defineConfig({
  fullyParallel: true,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM ??
        execSync('command -v chromium').toString().trim(),
    },
  },
});
