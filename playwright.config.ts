import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/e2e/support/findChromium';

const previewPort = process.env.PREVIEW_PORT ?? '8093';
const exportedPreviewUrl = `http://127.0.0.1:${previewPort}`;
// Set PREVIEW_URL to test a running `npm run dev` instead of a fresh export.
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: runningPreviewUrl ?? exportedPreviewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Blocks every other host. Request interception would also hide CORS preflight failures.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.*, EXCLUDE localhost'],
    },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx tsx tests/e2e/support/servePreview.ts ${previewPort}`,
        cwd: __dirname,
        url: exportedPreviewUrl,
        timeout: 600_000,
      },
});
