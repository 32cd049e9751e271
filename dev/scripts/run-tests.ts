// Runs every test layer and prints the totals.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, rm } from 'node:fs/promises';

import { OFFLINE_ENVIRONMENT } from '../stack/child-process';
import { findChromium } from '../stack/prerequisites';
import { runWithTestStack } from '../stack/test-stack';

const REPORT_DIRECTORY = 'test-results';
const REPORT_PATH = `${REPORT_DIRECTORY}/report.json`;

interface LayerResult {
  passedCount: number;
  failedCount: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number };
}

/** A command that fails without a failed test, or before it writes its report, is one failure. */
async function runLayer(
  commandLine: string,
  parseReport?: (json: string) => LayerResult,
): Promise<LayerResult> {
  console.log(`\n> ${commandLine}`);
  await rm(REPORT_PATH, { force: true });
  const child = spawn(commandLine, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
  });
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  const json = await readFile(REPORT_PATH, 'utf8').catch(() => null);
  const { passedCount = 0, failedCount = 0 } = json && parseReport ? parseReport(json) : {};
  return { passedCount, failedCount: exitCode === 0 ? failedCount : Math.max(failedCount, 1) };
}

function runJest(projectNames: string): Promise<LayerResult> {
  const commandLine = `jest --json --outputFile ${REPORT_PATH} --selectProjects ${projectNames}`;
  return runLayer(commandLine, (json) => {
    const report = JSON.parse(json) as JestReport;
    const failedCount = report.numFailedTests + report.numRuntimeErrorTestSuites;
    return { passedCount: report.numPassedTests, failedCount };
  });
}

function runPlaywright(): Promise<LayerResult> {
  return runLayer('playwright test --project e2e --reporter list,json', (json) => {
    const { stats } = JSON.parse(json) as PlaywrightReport;
    return { passedCount: stats.expected, failedCount: stats.unexpected };
  });
}

async function runTests(): Promise<void> {
  // A missing browser is reported now, not after the other layers.
  findChromium();
  await mkdir(REPORT_DIRECTORY, { recursive: true });
  const results = [
    ...(await runWithTestStack(async () => [await runJest('emulator'), await runPlaywright()])),
    await runJest('node ios android'),
    await runLayer('npm run --silent backend:build'),
    await runLayer('npm run --silent bundle:check'),
  ];
  const passedCount = results.reduce((total, result) => total + result.passedCount, 0);
  const failedCount = results.reduce((total, result) => total + result.failedCount, 0);
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

runTests().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
