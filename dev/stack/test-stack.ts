import { startServerProcess } from './child-process';

/**
 * Starts an empty test stack, unless `RUNNING_STACK` names a stack that is already running.
 * Afterwards `RUNNING_STACK` is set, for this process and its children. Returns the teardown.
 */
export async function startTestStack(): Promise<() => Promise<void>> {
  if (process.env.RUNNING_STACK) return () => Promise.resolve();
  const stack = startServerProcess({
    command: process.execPath,
    args: ['--import', 'tsx', 'dev/scripts/start-stack.ts', '--stack', 'test'],
    readyPattern: /Passada is running/,
    // The stack must receive the terminal's Ctrl-C, which ends this process without a teardown.
    isDetached: false,
  });
  await stack.ready;
  process.env.RUNNING_STACK = 'test';
  return async () => {
    delete process.env.RUNNING_STACK;
    await stack.stop();
  };
}

export async function runWithTestStack<Result>(operation: () => Promise<Result>): Promise<Result> {
  const stopStack = await startTestStack();
  try {
    return await operation();
  } finally {
    await stopStack();
  }
}
