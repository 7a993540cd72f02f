import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runJobSync } from '@/src/utils/job';
import { buildHits, buildSignal, buildSine } from '@/test/fixtures/testSignals';

import { createStereoAudio, type StereoAudio } from '../stereoAudio';
import { detectTransients } from './detectTransients';

const HIT_FRAMES = [0, 7001, 15555, 30123];

function assertHitsFound(audio: StereoAudio) {
  const frames = runJobSync(detectTransients(audio)).map(({ frame }) => frame);
  assert.equal(frames.length, HIT_FRAMES.length, `Found ${frames}`);
  frames.forEach((frame, index) => {
    const leadFrames = HIT_FRAMES[index] - frame;
    assert.ok(leadFrames >= 0 && leadFrames <= 44, `Found ${frames}`);
  });
}

test('each hit is found within the millisecond before its attack', () => {
  assertHitsFound(buildHits(44100, HIT_FRAMES));
});

test('hits are found over a loud sub bass', () => {
  const hits = buildHits(44100, HIT_FRAMES, [0.4, 0.4, 0.4, 0.4]);
  const bass = buildSine(43.65);
  assertHitsFound(buildSignal(44100, (frame) => hits.left[frame] + bass.left[frame]));
});

test('a louder hit has a greater strength', () => {
  const audio = buildHits(44100, [1000, 20000], [0.2, 0.8]);
  const [quiet, loud] = runJobSync(detectTransients(audio));
  assert.ok(loud.strength > 3 * quiet.strength);
});

test('a steady tone has no transient after its start', () => {
  for (const frequencyHz of [32.7, 55, 440]) {
    assert.equal(runJobSync(detectTransients(buildSine(frequencyHz))).length, 1);
  }
});

test('silence has no transient', () => {
  assert.deepEqual(runJobSync(detectTransients(createStereoAudio(44100))), []);
});
