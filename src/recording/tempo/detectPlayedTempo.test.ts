import assert from 'node:assert/strict';
import { test } from 'node:test';

import { detectPlayedTempo } from './detectPlayedTempo';

const BOOM_BAP_BEATS = [0, 1, 1.5, 2.5, 3, 4, 5, 5.5, 6.5, 7];
const QUARTER_BEATS = [0, 1, 2, 3, 4, 5, 6, 7];
const JITTER_MS = [0, 14, -18, 9, -6, 20, -12, 4, 16, -9];

function playBeats(beats, bpm) {
  return beats.map((beat, index) => 300 + (beat * 60_000) / bpm + JITTER_MS[index]);
}

for (const bpm of [90, 100, 120]) {
  test(`a loose beat at ${bpm} BPM is detected within 1 BPM`, () => {
    const detectedBpm = detectPlayedTempo(playBeats(BOOM_BAP_BEATS, bpm), 140);

    assert.ok(Math.abs(detectedBpm - bpm) <= 1, `Detected ${detectedBpm} BPM`);
  });
}

for (const bpm of [70, 137, 140, 144]) {
  test(`quarter notes at ${bpm} BPM count as 140 BPM`, () => {
    assert.equal(detectPlayedTempo(playBeats(QUARTER_BEATS, bpm), 140), null);
  });
}

test('three hits are too few to tell a tempo', () => {
  assert.equal(detectPlayedTempo(playBeats([0, 1, 2], 100), 140), null);
});

test('hits with no pulse give no tempo', () => {
  const timesMs = [0, 137, 611, 893, 1471, 1559, 2203, 2741, 2897, 3613, 3989, 4177];

  assert.equal(detectPlayedTempo(timesMs, 140), null);
});
