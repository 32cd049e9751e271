// Usage: npm run dev -- [--lan] [--runs COUNT]. The tests pass `--stack test`.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { startFakeModelServer } from '../model-server.fake';
import { seedTestLogins } from '../seeds/seed-account';
import { startSmtpSink } from '../smtp-server.fake';
import type { ServerProcess } from '../stack/child-process';
import { createStackDependencies } from '../stack/dependencies';
import { buildBackend, startEmulators } from '../stack/emulators';
import { startMetro } from '../stack/metro';
import { readModelEndpoint } from '../stack/model-endpoint';
import { assertPrerequisites } from '../stack/prerequisites';
import { getPreviewUrl, getStack, LOOPBACK_HOST, type Stack } from '../stack/stacks';
import { TEST_LOGIN_CODE, TEST_LOGINS } from '../test-logins';

const MAX_RUN_COUNT = 5000;

const servers: ServerProcess[] = [];
let isStopping = false;

async function stopStack(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (servers.length > 0) console.log('Stopping...');
  await Promise.all(servers.map((server) => server.stop()));
  process.exit(exitCode);
}

function parseRunCount(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  if (/^\d+$/.test(text) && Number(text) <= MAX_RUN_COUNT) return Number(text);
  throw new Error(`--runs must be an integer from 0 to ${MAX_RUN_COUNT}, but it is "${text}".`);
}

function describePhoneAccess(stack: Stack, isOpenToLan: boolean): string {
  if (!isOpenToLan) return 'restart with `npm run dev -- --lan`';
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${stack.ports.metro} in the development build`)
    .join(', or ');
}

function printSummary(stack: Stack, isOpenToLan: boolean): void {
  const logins = TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(22)}${description}`);
  console.log(`
Passada is running. Ctrl-C stops it.

  Preview  ${getPreviewUrl(stack)}
  Phone    ${describePhoneAccess(stack, isOpenToLan)}
  Model    ${readModelEndpoint(stack)?.model ?? 'fake (MODEL_BASE_URL selects a real one)'}

Test logins, with the code ${TEST_LOGIN_CODE}. Any other address gets its code printed here.

${logins.join('\n')}
`);
}

async function startStack(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      runs: { type: 'string' },
      stack: { type: 'string', default: 'dev' },
    },
  });
  const stack = getStack(options.stack);
  const runCount = parseRunCount(options.runs);
  const modelName = readModelEndpoint(stack)?.model;
  const seedId = Date.now().toString(36);
  await assertPrerequisites(stack);

  console.log('Starting the Firebase emulators and Metro...');
  const backendBuild = await buildBackend(stack);
  if (stack.name === 'dev') await backendBuild.watch();
  await startFakeModelServer({ host: LOOPBACK_HOST, port: stack.ports.model });
  await startSmtpSink(stack, ({ to, code, subject }) => {
    console.log(`[mail] ${to}: ${code ?? subject}`);
  });
  servers.push(await startEmulators(stack, options.lan ? '0.0.0.0' : LOOPBACK_HOST));
  servers.push(startMetro(stack, { isOpenToLan: options.lan, seedId, modelName }));
  await Promise.all(servers.map((server) => server.ready));

  console.log('Seeding the test logins...');
  await seedTestLogins(createStackDependencies(stack), { seedId, runCount });
  printSummary(stack, options.lan);
  await Promise.race(servers.map((server) => server.exited));
  throw new Error('A server exited unexpectedly.');
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopStack(0));

startStack().catch(async (error: unknown) => {
  if (!isStopping) console.error(error instanceof Error ? error.message : error);
  await stopStack(1);
});
