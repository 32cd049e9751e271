import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Vibration } from 'react-native';

import { createCueService } from './cues.real';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), getAvailableVoicesAsync: jest.fn() }));

async function speakWithVoices(voices) {
  jest.useFakeTimers();
  getAvailableVoicesAsync.mockResolvedValue(voices);
  createCueService().speak('Trote.');
  await jest.advanceTimersByTimeAsync(0);
}

it('speaks with an offline Brazilian voice', async () => {
  await speakWithVoices([
    { identifier: 'pt-pt-x-jfb-local', language: 'pt-PT' },
    { identifier: 'pt-br-x-afs-network', language: 'pt-BR' },
    { identifier: 'pt-br-x-afs-local', language: 'pt-BR' },
  ]);
  expect(speak).toHaveBeenLastCalledWith('Trote.', { language: 'pt', voice: 'pt-br-x-afs-local' });
});

it('speaks Portuguese when there is no Brazilian voice', async () => {
  await speakWithVoices([]);
  expect(speak).toHaveBeenLastCalledWith('Trote.', { language: 'pt', voice: undefined });
});

it('uses the system vibration, which works while locked', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  createCueService().vibrate();
  expect(vibrate).toHaveBeenCalledWith([0, 300, 150, 300]);
});
