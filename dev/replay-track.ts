import { replayFiles } from './replay-files';
import { parseTrackCsv, replayTrack } from './track-replay';

replayFiles('track:replay', (csv, file) => {
  const { distanceM, movingTimeS, splits } = replayTrack(parseTrackCsv(csv));
  return { file, distanceM, movingTimeS, splits };
});
