import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak } from '@/src/synth/blocks/gain';
import { createRandomSource } from '@/src/synth/blocks/random';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import { createConstantAudio } from '@/test/fixtures/blockSignals';
import { measureFrequencyHz } from '@/test/fixtures/testSignals';

import type { Effect, PatchLayer, Source } from './patch';
import { renderPatch } from './renderPatch';

const DURATION_MS = 200;
const SINE: Source = { type: 'oscillator', waveform: 'sine', frequencyHz: 440 };
const CONSTANT: Source = { type: 'sound', name: 'Constant' };

function renderLayer(layer: PatchLayer, effects: Effect[] = []) {
  const getSound = () => createConstantAudio(convertMsToFrames(DURATION_MS), 0.5);
  return renderPatch(
    { durationMs: DURATION_MS, layers: [layer], effects },
    { getRandom: createRandomSource(1), getSound },
  );
}

function measurePitchHz(layer: PatchLayer): number {
  return Math.round(measureFrequencyHz(renderLayer(layer).left));
}

for (const waveform of ['sine', 'saw', 'square'] as const) {
  test(`a ${waveform} oscillator sounds at its frequency`, () => {
    assert.equal(measurePitchHz({ source: { ...SINE, waveform } }), 440);
  });
}

test('a bend of 12 semitones doubles the frequency', () => {
  assert.equal(measurePitchHz({ source: { ...SINE, bendSemitones: [[0, 12]] } }), 880);
});

test('a mode sounds at its ratio of the frequency', () => {
  assert.equal(
    measurePitchHz({ source: { type: 'modal', frequencyHz: 200, modes: [[1.5, 1, 400]] } }),
    300,
  );
});

test('varispeed scales the frequency', () => {
  assert.equal(
    measurePitchHz({ source: SINE, effects: [{ type: 'varispeed', speed: [[0, 0.5]] }] }),
    220,
  );
});

test('a layer is normalised to its peakDb', () => {
  assert.equal(measurePeak(renderLayer({ source: CONSTANT, peakDb: -20 })).toFixed(4), '0.1000');
});

test('a layer starts at its startMs', () => {
  assert.equal(renderLayer({ source: CONSTANT, startMs: 100 }).left.indexOf(1), 4410);
});

test('a layer panned right is silent on the left', () => {
  const { left, right } = renderLayer({ source: CONSTANT, pan: 1 });
  assert.deepEqual([left[0], right[0]], [0, 1]);
});

test('a decay falls by 60 dB in decayMs after its hold', () => {
  const { left } = renderLayer({ source: CONSTANT }, [{ type: 'decay', holdMs: 50, decayMs: 100 }]);
  assert.equal(left[convertMsToFrames(150)].toFixed(4), '0.0010');
});

test('the limiter keeps a driven signal at full scale', () => {
  const audio = renderLayer({ source: { type: 'noise', width: 1 } }, [
    { type: 'limit', driveDb: 12 },
  ]);
  assert.equal(measurePeak(audio).toFixed(4), '1.0000');
});
