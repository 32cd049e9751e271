import { type ServerProcess, startServerProcess } from './child-process';
import type { Stack } from './stacks';

interface MetroOptions {
  isOpenToLan: boolean;
  seedId: string;
  /** The real model in use, for the dev panel. */
  modelName?: string;
}

export function startMetro(
  stack: Stack,
  { isOpenToLan, seedId, modelName = '' }: MetroOptions,
): ServerProcess {
  return startServerProcess({
    command: process.execPath,
    args: [
      require.resolve('expo/bin/cli'),
      ...['start', 'dev', '--dev-client', '--port', String(stack.ports.metro)],
      isOpenToLan ? '--lan' : '--localhost',
    ],
    environment: {
      EXPO_PUBLIC_STACK_NAME: stack.name,
      EXPO_PUBLIC_MODEL_NAME: modelName,
      EXPO_PUBLIC_SEED_ID: seedId,
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Headless, the CLI neither announces itself on the network nor downloads its debugger.
      EXPO_UNSTABLE_HEADLESS: isOpenToLan ? '0' : '1',
    },
    isDetached: false,
    readyPattern: /Waiting on http/,
    onLine: (line) => {
      if (line.trim() !== '') console.log(`[metro] ${line}`);
    },
  });
}
