import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';

import { createCueService } from './cues.real';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

async function speakAll(...texts) {
  const service = createCueService();
  for (const text of texts) service.speak(text);
  await jest.advanceTimersByTimeAsync(0);
}

async function endUtterance() {
  speak.mock.lastCall[1].onDone();
  await jest.advanceTimersByTimeAsync(0);
}

it('speaks Brazilian Portuguese', async () => {
  await speakAll('Trote.');
  expect(speak).toHaveBeenCalledWith('Trote.', expect.objectContaining({ language: 'pt-BR' }));
});

it('plays while locked and silenced, over ducked music', async () => {
  await speakAll('Trote.');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

it('restores the music only after the last queued cue', async () => {
  await speakAll('Trote.', 'Acelere um pouco.');
  await endUtterance();
  await endUtterance();
  expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [true], [false]]);
});

it('restores the music when an utterance never reports its end', async () => {
  await speakAll('Trote.');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

it('cancels an utterance that never reports its end', async () => {
  await speakAll('Trote.');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(stop).toHaveBeenCalledTimes(1);
});

it('speaks the next cue after the audio session was refused', async () => {
  setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Session activation failed'));
  await speakAll('Trote.', 'Tiro.');
  expect(speak.mock.calls.map(([text]) => text)).toEqual(['Tiro.']);
});
