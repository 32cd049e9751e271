import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/stack/prerequisites';
import { getPreviewUrl, getStack } from './dev/stack/stacks';

const TIME_ZONE = 'America/Sao_Paulo';

// Seeds are dated in this process, so it shares the browser's time zone.
process.env.TZ = TIME_ZONE;

// Playwright empties its output directory, so concurrent runs need one each.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 600_000 },
    { name: 'bench', testDir: 'tests/bench', timeout: 900_000, workers: 1 },
  ],
  globalSetup: ['./tests/support/start-test-stack.ts', './tests/support/warm-up-metro.ts'],
  globalTeardown: './tests/support/stop-test-stack.ts',
  outputDir: `test-results/playwright-${process.env.TEST_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: getPreviewUrl(getStack(process.env.RUNNING_STACK ?? 'test')),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    hasTouch: true,
    locale: 'pt-BR',
    timezoneId: TIME_ZONE,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
});
