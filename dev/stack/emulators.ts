import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { type BuildContext, context } from 'esbuild';

import backendPackage from '@/backend/package.json';

import { type ServerProcess, startServerProcess } from './child-process';
import { DEV_DATA_DIRECTORY, getStackPath } from './paths';
import { LOOPBACK_HOST, type Stack } from './stacks';

// The CLI's progress messages ("i", "✔") and the functions library's line for every call.
const ROUTINE_LOG_LINE = /^[i✔] |^Serving at port|request verification passed|^\s*$/;

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

/** Bundles the dev back end. The emulator reloads the bundle whenever it is rewritten. */
export async function buildBackend(stack: Stack): Promise<BuildContext> {
  await writeJson(getStackPath(stack, 'functions/package.json'), {
    main: 'index.js',
    engines: { node: '22' },
    dependencies: backendPackage.dependencies,
  });
  const build = await context({
    entryPoints: ['dev/backend.ts'],
    outfile: getStackPath(stack, 'functions/index.js'),
    bundle: true,
    platform: 'node',
    external: Object.keys(backendPackage.dependencies),
    define: { 'process.env.STACK_NAME': JSON.stringify(stack.name) },
  });
  await build.rebuild();
  return build;
}

/** Only Auth and Functions, which the app calls, listen on `appHost`. */
export async function startEmulators(stack: Stack, appHost: string): Promise<ServerProcess> {
  const { ports } = stack;
  const host = LOOPBACK_HOST;
  await writeJson(getStackPath(stack, 'firebase.json'), {
    functions: { source: 'functions' },
    firestore: { rules: path.resolve('firestore.rules') },
    emulators: {
      auth: { host: appHost, port: ports.auth },
      functions: { host: appHost, port: ports.functions },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // A private CLI configuration has no login and no analytics opt-in, and a fresh "message of the
  // day" keeps the CLI from fetching one.
  await writeJson(getStackPath(stack, 'cli/configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  const dataArgs = stack.name === 'dev' ? ['--import', DEV_DATA_DIRECTORY, '--export-on-exit'] : [];
  return startServerProcess({
    command: 'firebase',
    args: [
      'emulators:start',
      ...['--only', 'auth,firestore,functions', '--project', stack.projectId, '--non-interactive'],
      ...dataArgs,
    ],
    directory: getStackPath(stack),
    environment: { XDG_CONFIG_HOME: getStackPath(stack, 'cli'), FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    // A second SIGINT would make the CLI exit without exporting its data.
    isDetached: true,
    // The last line of the banner that follows "All emulators ready".
    readyPattern: /Issues\? Report them/,
    failurePattern: /Failed to load function definition/,
    onLine: (line) => {
      if (!ROUTINE_LOG_LINE.test(stripVTControlCharacters(line))) console.log(`[firebase] ${line}`);
    },
  });
}
