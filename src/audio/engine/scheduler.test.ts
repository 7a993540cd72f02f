import assert from 'node:assert/strict';
import { test } from 'node:test';

import { shiftVoice, type Voice } from '@/src/audio/plan/voice';
import { createFakeAudioEngine } from '@/test/fakes/fakeAudioEngine';
import { buildVoice } from '@/test/fixtures/engineFixture';
import { buildSample } from '@/test/fixtures/records';

import { createScheduler } from './scheduler';

const SAMPLE = buildSample();
const CHANGE_FRAME = 4410;
const SOUNDING_VOICE = buildVoice(SAMPLE, 1000);
const WAITING_VOICE = buildVoice(SAMPLE, 20000);

/** Returns the engine's voices after the source changes at `CHANGE_FRAME`. */
async function changeVoices(oldVoices: Voice[], newVoices: Voice[]) {
  const engine = createFakeAudioEngine();
  const scheduler = createScheduler(engine);
  await engine.resume();
  scheduler.refresh({ listVoices: () => oldVoices, getSound: () => SAMPLE });
  await engine.advanceClock(100);
  scheduler.refresh({ listVoices: () => newVoices, getSound: () => SAMPLE });
  return engine.calls.voices.map(({ voice, stopFrame }) => ({ voice, stopFrame }));
}

test('schedules an unchanged voice once', async () => {
  assert.deepEqual(await changeVoices([WAITING_VOICE], [{ ...WAITING_VOICE }]), [
    { voice: WAITING_VOICE, stopFrame: null },
  ]);
});

test('replaces a waiting voice that moved', async () => {
  const movedVoice = shiftVoice(WAITING_VOICE, 500);
  assert.deepEqual(await changeVoices([WAITING_VOICE], [movedVoice]), [
    { voice: WAITING_VOICE, stopFrame: CHANGE_FRAME },
    { voice: movedVoice, stopFrame: null },
  ]);
});

test('gives a sounding voice its new envelope, but not its new start', async () => {
  const quietVoice = { ...SOUNDING_VOICE, envelope: [{ frame: 0, gain: 0.5 }] };
  assert.deepEqual(await changeVoices([SOUNDING_VOICE], [shiftVoice(quietVoice, 500)]), [
    { voice: quietVoice, stopFrame: null },
  ]);
});

test('stops a voice that left the source', async () => {
  assert.deepEqual(await changeVoices([SOUNDING_VOICE], []), [
    { voice: SOUNDING_VOICE, stopFrame: CHANGE_FRAME },
  ]);
});
