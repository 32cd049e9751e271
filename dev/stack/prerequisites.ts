import { spawnSync } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST, type Stack } from './stacks';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findOnPath(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, command))
    .find(isExecutable);
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findOnPath).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

/** Throws an error that names everything that keeps `stack` from starting. */
export async function assertPrerequisites(stack: Stack): Promise<void> {
  const problems: string[] = [];
  if (!findOnPath('firebase')) {
    problems.push('The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools');
  }
  // macOS ships a `java` stub that fails when no JDK is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    problems.push('Java is not on PATH. The Firestore emulator needs it: install a JDK.');
  }
  for (const [name, port] of Object.entries(stack.ports)) {
    if (!(await isPortFree(port))) problems.push(`Port ${port} (${name}) is in use.`);
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
