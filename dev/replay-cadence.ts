// Usage: npm run -s cadence:replay -- FILE…
// Prints one JSON line per CSV file (timestampMs,x,y,z in g): the cadence of each 10 s window.
import { readFileSync } from 'node:fs';

import { replayCadence } from './cadence-replay';

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s cadence:replay -- FILE…');
  process.exitCode = 2;
}

for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify({ cadenceSpm: replayCadence(readFileSync(filePath, 'utf8')) }));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
