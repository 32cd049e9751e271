import path from 'node:path';

import type { Stack } from './stacks';

// Scripts and tests run from the repository root.

/** The dev stack's accounts and records, kept between starts. */
export const DEV_DATA_DIRECTORY = path.resolve('dev/.data');

/**
 * The files that a stack regenerates at each start. No segment may start with a dot, or the
 * Functions emulator would not reload the bundle.
 */
export function getStackPath(stack: Stack, ...segments: string[]): string {
  return path.resolve('dev/dist', stack.name, ...segments);
}
