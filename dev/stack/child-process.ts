import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Turns off telemetry, update checks and the probe for a cloud metadata server. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

const STARTUP_TIMEOUT_MS = 300_000;
const STARTUP_LOG_LINE_COUNT = 40;

interface ServerProcessOptions {
  command: string;
  args: string[];
  directory?: string;
  environment?: Record<string, string>;
  /** In its own process group, the process gets SIGINT from `stop` and never from the terminal. */
  isDetached: boolean;
  /** Matches the output line that the process prints once it accepts requests. */
  readyPattern: RegExp;
  /** Matches an earlier line that reports a failure which the process itself survives. */
  failurePattern?: RegExp;
  /** Receives each output line once the process is ready. */
  onLine?: (line: string) => void;
}

export interface ServerProcess {
  /** Rejects with the last lines of output when the process exits, fails or times out first. */
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

export function startServerProcess(options: ServerProcessOptions): ServerProcess {
  const child = spawn(options.command, options.args, {
    cwd: options.directory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: options.isDetached,
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill('SIGINT'));
  const ready = new Promise<void>((resolve, reject) => {
    const startupLines: string[] = [];
    let isReady = false;
    const rejectWithOutput = (reason: string): void => {
      const output = startupLines.slice(-STARTUP_LOG_LINE_COUNT).join('\n');
      reject(new Error(`"${options.command} ${options.args.join(' ')}" ${reason}:\n${output}`));
    };
    const handleLine = (line: string): void => {
      if (isReady) {
        options.onLine?.(line);
        return;
      }
      startupLines.push(line);
      if (options.failurePattern?.test(line)) rejectWithOutput('failed');
      isReady = options.readyPattern.test(line);
      if (isReady) resolve();
    };
    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
    child.on('close', (code) => rejectWithOutput(`exited with code ${String(code)}`));
    AbortSignal.timeout(STARTUP_TIMEOUT_MS).onabort = () => rejectWithOutput('timed out');
  });
  return {
    ready,
    exited,
    stop: async () => {
      child.kill('SIGINT');
      await exited;
    },
  };
}
