import { replayCadence } from './cadence-replay';
import { replayFiles } from './replay-files';

replayFiles('cadence:replay', (csv) => ({ cadenceSpm: replayCadence(csv) }));
