import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform, Vibration } from 'react-native';

import { createSerialQueue } from '@/lib/domain/serial-queue';

import type { CueService } from './cues';

const VIBRATION_PATTERN_MS = { ios: [0, 600], android: [0, 300, 150, 300] };
// A phone call can interrupt an utterance without any callback, and later ones queue behind it.
const UTTERANCE_TIMEOUT_MS = 20_000;

function speakUntilDone(text: string): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(stop()), UTTERANCE_TIMEOUT_MS);
    const handleEnd = (): void => {
      clearTimeout(timeout);
      resolve();
    };
    speak(text, { language: 'pt-BR', onDone: handleEnd, onStopped: handleEnd, onError: handleEnd });
  });
}

/**
 * expo-speech never configures the iOS audio session. Without this, speech stops when the screen
 * locks, and music stays ducked after the first cue.
 */
function createIosSpeaker(): (text: string) => Promise<void> {
  const enqueue = createSerialQueue();
  let pendingCount = 0;
  return (text) => {
    pendingCount += 1;
    return enqueue(async () => {
      try {
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'duckOthers',
        });
        await setIsAudioActiveAsync(true);
        await speakUntilDone(text);
      } finally {
        pendingCount -= 1;
        if (pendingCount === 0) await setIsAudioActiveAsync(false);
      }
    });
  };
}

async function findBrazilianVoice(): Promise<string | undefined> {
  const voices = await getAvailableVoicesAsync().catch(() => []);
  // Android's `-network` voices are silent offline.
  return voices.find(
    ({ language, identifier }) => language === 'pt-BR' && !identifier.endsWith('-network'),
  )?.identifier;
}

/** Android treats `pt-BR` as an invalid language code, so the accent comes from the voice. */
function createAndroidSpeaker(): (text: string) => Promise<void> {
  let voice: Promise<string | undefined> | undefined;
  return async (text) => {
    voice ??= findBrazilianVoice();
    speak(text, { language: 'pt', voice: await voice });
  };
}

export function createCueService(): CueService {
  const isIos = Platform.OS === 'ios';
  const speakText = isIos ? createIosSpeaker() : createAndroidSpeaker();
  return {
    speak: (text) => {
      // The audio session is refused during a phone call. The vibration still marks the cue.
      speakText(text).catch(() => undefined);
    },
    // expo-haptics works only in the foreground.
    vibrate: () => {
      Vibration.vibrate(isIos ? VIBRATION_PATTERN_MS.ios : VIBRATION_PATTERN_MS.android);
    },
  };
}
