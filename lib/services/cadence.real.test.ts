import { Accelerometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createAccelerationSamples } from '@/tests/support/acceleration';

import { createCadenceService } from './cadence.real';

const mockStepCounter = { start: jest.fn(), stop: jest.fn(), getReading: jest.fn() };
const removeListener = jest.fn();

jest.mock('@/modules/step-counter/step-counter', () => ({
  getStepCounterModule: () => mockStepCounter,
}));
jest.mock('expo-sensors', () => ({
  Accelerometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
  Pedometer: {
    isAvailableAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: 1_000_000 });
  Accelerometer.isAvailableAsync.mockResolvedValue(true);
  Accelerometer.addListener.mockReturnValue({ remove: removeListener });
  Pedometer.isAvailableAsync.mockResolvedValue(true);
  Pedometer.getPermissionsAsync.mockResolvedValue({ granted: false });
  Pedometer.requestPermissionsAsync.mockResolvedValue({ granted: true });
  mockStepCounter.start.mockReturnValue(true);
});

async function startService() {
  const service = createCadenceService();
  await service.start();
  return service;
}

/** expo-sensors gives timestamps in seconds since boot. */
function emitSamples(spm) {
  const [listener] = Accelerometer.addListener.mock.lastCall;
  for (const { timestampMs, ...acceleration } of createAccelerationSamples([[spm, 0.8]])) {
    listener({ ...acceleration, timestamp: 5000 + timestampMs / 1000 });
  }
}

test('samples at 50 Hz', async () => {
  await startService();
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
});

test('measures cadence from the accelerometer', async () => {
  const service = await startService();
  emitSamples(172);
  expect(service.getCadenceSpm(1_000_000)).toBe(172);
});

test('is null when the samples have stopped', async () => {
  const service = await startService();
  emitSamples(172);
  expect(service.getCadenceSpm(1_003_000)).toBeNull();
});

test('subscribes once when started twice', async () => {
  await (await startService()).start();
  expect(Accelerometer.addListener).toHaveBeenCalledTimes(1);
});

test('releases the accelerometer on stop', async () => {
  (await startService()).stop();
  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('reports a phone with no sensor', async () => {
  Accelerometer.isAvailableAsync.mockResolvedValue(false);
  Pedometer.isAvailableAsync.mockResolvedValue(false);
  expect(await createCadenceService().start()).toBe(false);
});

if (Platform.OS === 'ios') {
  test('asks for no permission on iOS', async () => {
    await startService();
    expect(Pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
  });
} else {
  test('uses the step counter while the screen is locked', async () => {
    const service = await startService();
    mockStepCounter.getReading.mockReturnValue({ stepCount: 9000, timestampMs: 1_000_000 });
    service.getCadenceSpm(1_000_000);
    mockStepCounter.getReading.mockReturnValue({ stepCount: 9027, timestampMs: 1_010_000 });
    expect(service.getCadenceSpm(1_010_000)).toBe(162);
  });

  test('does not start the step counter without the permission', async () => {
    Pedometer.requestPermissionsAsync.mockResolvedValue({ granted: false });
    await startService();
    expect(mockStepCounter.start).not.toHaveBeenCalled();
  });

  test('starts the step counter on an earlier grant when no prompt can be shown', async () => {
    Pedometer.getPermissionsAsync.mockResolvedValue({ granted: true });
    Pedometer.requestPermissionsAsync.mockResolvedValue({ granted: false });
    await startService();
    expect(mockStepCounter.start).toHaveBeenCalledTimes(1);
  });

  test('releases the step counter on stop', async () => {
    (await startService()).stop();
    expect(mockStepCounter.stop).toHaveBeenCalledTimes(1);
  });
}
