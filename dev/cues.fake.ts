import type { CueService } from '@/lib/services/cues';

import { devClock } from './clock.fake';

interface FakeCueService extends CueService {
  spokenCues: { timestampMs: number; text: string }[];
  vibrationTimesMs: number[];
}

/** Records each cue instead of playing it. */
export function createFakeCueService(): FakeCueService {
  const spokenCues: FakeCueService['spokenCues'] = [];
  const vibrationTimesMs: number[] = [];
  return {
    spokenCues,
    vibrationTimesMs,
    speak: (text) => spokenCues.push({ timestampMs: devClock.getNowMs(), text }),
    vibrate: () => vibrationTimesMs.push(devClock.getNowMs()),
  };
}
