import { readFileSync } from 'node:fs';

import { parseTrackCsv, replayTrack } from './track-replay';

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s track:replay -- FILE.csv...');
  process.exitCode = 2;
}

for (const filePath of filePaths) {
  try {
    const { distanceM, movingTimeS, splits } = replayTrack(
      parseTrackCsv(readFileSync(filePath, 'utf8')),
    );
    console.log(JSON.stringify({ file: filePath, distanceM, movingTimeS, splits }));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
