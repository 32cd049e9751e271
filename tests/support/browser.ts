import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { writeRecords, writeRoute } from '@/backend/records';
import { seedAccount } from '@/dev/seeds/seed-account';
import { DEV_SETTINGS_KEY } from '@/dev/settings-storage';
import { readInbox } from '@/dev/smtp-server.fake';
import { createStackDependencies } from '@/dev/stack/dependencies';
import { getStack } from '@/dev/stack/stacks';

import { DEFAULT_NOW } from './constants';
import { groupByCollection, toRecordChanges } from './record-changes';

export { expect };

const stack = getStack(process.env.RUNNING_STACK ?? 'test');

const SMALL_PHONE = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
const NOTCHED_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

const TEXT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);
const SCREENSHOT_DIRECTORY = TEXT_SCALE === 1 ? 'screenshots' : `screenshots/text-${TEXT_SCALE}`;
const STARTUP_TIMEOUT_MS = 120_000;

// Notices about the browser preview that a phone never prints.
const BROWSER_NOTICES = [
  // react-native-web deprecates props that React Native, and so the libraries, still use.
  /props\.pointerEvents is deprecated/,
  /"(shadow|textShadow)\*" style props are deprecated/,
  /TouchableWithoutFeedback is deprecated/,
  // A browser has no native animation driver.
  /`useNativeDriver` is not supported/,
  // The tests ask for reduced motion, so that screenshots show settled screens.
  /\[Reanimated\] Reduced motion setting is enabled/,
  // Chromium logs every HTTP error status, such as the 429 that reports a daily limit.
  /^Failed to load resource: the server responded with a status of/,
];

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !BROWSER_NOTICES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
  return problems;
}

/** Runs in the page. Imitates a phone's text size setting, with AppText's limit for large text. */
function scaleText(scale) {
  for (const element of document.querySelectorAll('div[dir=auto], h1, h2, input, textarea')) {
    const isLarge = parseFloat(getComputedStyle(element).fontSize) >= 22;
    element.style.zoom = isLarge ? Math.min(scale, 1.15) : scale;
  }
}

/** `records` replace the persona's records of the same id. `routes` are encoded, by run id. */
async function createAccount({ persona = 'new', records = {}, routes = {}, runCount }, nowMs) {
  const userId = randomUUID();
  const email = `${userId.slice(0, 8)}@passada.test`;
  const dependencies = createStackDependencies(stack, () => nowMs);
  const personaChanges = await seedAccount(dependencies, { userId, email, persona, runCount });
  const seededRecords = groupByCollection(personaChanges);
  const extraRecords = typeof records === 'function' ? records(seededRecords) : records;
  await writeRecords(dependencies, userId, toRecordChanges(extraRecords, userId));
  for (const [runId, encodedRoute] of Object.entries(routes)) {
    await writeRoute(dependencies, userId, runId, encodedRoute);
  }
  const token = await dependencies.auth.createCustomToken(userId);
  return { userId, email, token, dependencies, records: seededRecords };
}

async function createAppDriver(page) {
  const devTools = await page.context().newCDPSession(page);

  async function emulatePhone({ width, height, insets }) {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async function navigate(url) {
    await page.evaluate((href) => window.devControls.navigate(href), url);
  }

  function waitForSession(status) {
    return page.waitForFunction(
      (expected) => window.devControls?.getSessionStatus() === expected,
      status,
      { timeout: STARTUP_TIMEOUT_MS },
    );
  }

  /** With a `persona` or `records`, signs in to a new account that holds them and returns it. */
  async function open({ url, settings, now = DEFAULT_NOW, ...seed } = {}) {
    const nowMs = new Date(now).getTime();
    const isSignedIn = Boolean(seed.persona ?? seed.records);
    const account = isSignedIn ? await createAccount(seed, nowMs) : null;
    // Signing in needs the network and free space, so those two switches apply afterwards.
    const { isOffline = false, isStorageFull = false, ...initialSettings } = settings ?? {};
    await page.addInitScript(
      ([key, json]) => (localStorage[key] ??= json),
      [DEV_SETTINGS_KEY, JSON.stringify({ clockOffsetMs: nowMs - Date.now(), ...initialSettings })],
    );
    await emulatePhone(NOTCHED_PHONE);
    await page.goto('/');
    await waitForSession('signedOut');
    if (account) {
      await page.evaluate((token) => window.devControls.signIn(token), account.token);
      await waitForSession('signedIn');
    }
    await page.locator('#root [role=button]').filter({ visible: true }).first().waitFor();
    await setDevSettings({ isOffline, isStorageFull });
    if (url) await navigate(url);
    return account;
  }

  async function setDevSettings(settings) {
    await page.evaluate((changes) => window.devControls.setSettings(changes), settings);
  }

  /** Resolves once two consecutive frames match, or after a few frames of a running animation. */
  async function captureSettledFrame(path) {
    let previousFrame = await page.screenshot();
    for (let attempt = 0; attempt < 5; attempt += 1) {
      const frame = await page.screenshot({ path });
      if (frame.equals(previousFrame)) return;
      previousFrame = frame;
    }
  }

  async function capture(name) {
    for (const phone of [SMALL_PHONE, NOTCHED_PHONE]) {
      await emulatePhone(phone);
      if (TEXT_SCALE !== 1) await page.evaluate(scaleText, TEXT_SCALE);
      await captureSettledFrame(
        `${SCREENSHOT_DIRECTORY}/${name}-${phone.width}x${phone.height}.png`,
      );
    }
  }

  /** Waits for a sign-in e-mail to `address`, and returns the newest code. */
  async function readSignInCode(address) {
    const readCode = async () => (await readInbox(stack, address)).at(-1)?.code;
    await expect.poll(readCode).toBeDefined();
    return readCode();
  }

  return { open, navigate, setDevSettings, capture, readSignInCode };
}

export const test = base.extend({
  app: async ({ page }, runTest) => {
    const consoleProblems = collectConsoleProblems(page);
    // Without Metro's sockets, saving a file does not reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await runTest(await createAppDriver(page));
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});
