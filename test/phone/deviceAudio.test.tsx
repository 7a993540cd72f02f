import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { createDeviceAudioOutput } from '@/src/services/deviceAudio';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.requireActual('./FakeAndroidAudioContext').FakeAndroidAudioContext,
  AudioManager: { setAudioSessionOptions: jest.fn(), addSystemEventListener: jest.fn() },
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

async function createRunningContext() {
  const { context } = createDeviceAudioOutput();
  await Promise.all([context.resume(), jest.runAllTimersAsync()]);
  return context;
}

function countInterruptions(eventName, event) {
  const listener = jest.fn();
  createDeviceAudioOutput().addInterruptionListener(listener);
  new Map(AudioManager.addSystemEventListener.mock.calls).get(eventName)(event);
  return listener.mock.calls.length;
}

test('resume resolves only once the stream is running', async () => {
  const { context } = createDeviceAudioOutput();

  const stateAfterResume = context.resume().then(() => context.state);
  await jest.runAllTimersAsync();

  expect(await stateAfterResume).toBe('running');
});

test('two overlapping resumes leave the stream running', async () => {
  const { context } = createDeviceAudioOutput();

  await Promise.all([context.resume(), context.resume(), jest.runAllTimersAsync()]);

  expect(context.state).toBe('running');
});

test('a suspend and a resume during a change of device leave the stream running', async () => {
  const context = await createRunningContext();

  context.changeOutputDevice();
  await Promise.all([context.suspend(), context.resume(), jest.runAllTimersAsync()]);

  expect(context.state).toBe('running');
});

test('resume rejects if the stream does not start within the timeout', async () => {
  const { context } = createDeviceAudioOutput();
  context.startDelayMs = 60_000;

  const result = Promise.all([context.resume(), jest.runAllTimersAsync()]);

  await expect(result).rejects.toThrow('state is suspended');
});

test.each([
  ['interruption', { type: 'began' }, 1],
  ['interruption', { type: 'ended' }, 0],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['routeChange', { reason: 'NewDeviceAvailable' }, 0],
])('the event %s %j gives an interruption count of %i', (eventName, event, expectedCount) => {
  expect(countInterruptions(eventName, event)).toBe(expectedCount);
});
