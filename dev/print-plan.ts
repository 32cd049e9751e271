import { createInterface } from 'node:readline';

import { createPlanResult } from './plan-result';

/** Prints the template plan for each JSON line of standard input. */
async function printPlans(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    const result = createPlanResult(line, lineNumber);
    // An error takes its line's position in the output, so results stay aligned with the input.
    process.stdout.write(`${JSON.stringify(result)}\n`);
    if ('error' in result) {
      process.stderr.write(`${result.error}\n`);
      process.exitCode = 1;
    }
  }
}

void printPlans();
