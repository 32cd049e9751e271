import path from 'node:path';

import type { Stack } from './stacks';

/** Holds everything that a stack writes. Scripts and tests run from the repository root. */
export function getStackPath(stack: Stack, ...segments: string[]): string {
  return path.resolve('dev/.data', stack.name, ...segments);
}
