import { assert as assertProperty, integer, property } from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CHANNEL_COUNT } from '@/src/audio/pcm';
import { cutPlan } from '@/src/audio/plan/cutPlan';
import { planSequence } from '@/src/audio/plan/planSequence';
import { resolveSelection } from '@/src/audio/plan/selection';
import { VOICE_FADE_FRAMES, type Voice } from '@/src/audio/plan/voice';
import type { Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';
import { convertFramesToMs, convertMsToFrames } from '@/src/synth/musicalTime';
import { runJobSync } from '@/src/utils/job';
import {
  buildBarSequence,
  buildEventsAt,
  DEFAULT_SAMPLES,
  listStartFrames,
} from '@/test/fixtures/editorSequences';
import { buildMixRequest } from '@/test/fixtures/mixRequest';
import { getMaxDifference, renderPlainMix } from '@/test/fixtures/plainMixer';
import { buildEvent, buildSample, buildSampleMap } from '@/test/fixtures/records';
import { buildSampleKit, createNoisePcm } from '@/test/fixtures/sampleKit';
import { createSequenceArbitrary } from '@/test/fixtures/sequenceArbitrary';

import { cropToSelection } from './cropToSelection';

const MIDDLE_BARS = { startMs: 1714, endMs: 5143 };
const FREE_SELECTION = { startMs: 1000, endMs: 3000 };

function runCrop(...args: Parameters<typeof cropToSelection>) {
  return runJobSync(cropToSelection(...args));
}

function cropLayers(layers: Partial<Layer>[], selection = FREE_SELECTION) {
  return runCrop(buildBarSequence(4, layers), selection, DEFAULT_SAMPLES);
}

function cropEvents(...events: Partial<PadEvent>[]) {
  return cropLayers([{ events: events.map(buildEvent) }]).layers.flatMap((layer) => layer.events);
}

test('a selection of whole bars keeps a length in bars', () => {
  const { bars, lengthMs } = cropLayers([{ events: buildEventsAt(2000) }], MIDDLE_BARS);

  assert.deepEqual({ bars, lengthMs }, { bars: 2, lengthMs: 3429 });
});

test('any other selection gives a free length', () => {
  const { bars, lengthMs } = cropLayers([{ events: buildEventsAt(2000) }]);

  assert.deepEqual({ bars, lengthMs }, { bars: undefined, lengthMs: 2000 });
});

test('a hold begun before the selection continues from its middle', () => {
  assert.deepEqual(cropEvents({ tMs: 500, releaseMs: 1800 }), [
    buildEvent({ tMs: 0, releaseMs: 800, offsetFrames: 22_050 }),
  ]);
});

test('a sound that outlasts the selection fades out at its end', () => {
  assert.deepEqual(cropEvents({ tMs: 2500 }), [buildEvent({ tMs: 1500, releaseMs: 1992 })]);
});

test('a sound that was choked before the selection stays silent', () => {
  assert.deepEqual(
    cropEvents({ tMs: 0, releaseMs: 2000, choke: 'A' }, { tMs: 300, releaseMs: 400, choke: 'A' }),
    [],
  );
});

test('a quantised downbeat that was played before the selection is kept', () => {
  const cropped = cropLayers([{ events: buildEventsAt(1690), grid: '1/16' }], MIDDLE_BARS);

  assert.deepEqual(listStartFrames(cropped), [0]);
});

test('a crop on a beat keeps raw times, so quantising stays reversible', () => {
  const [layer] = cropLayers([{ events: buildEventsAt(2160), grid: '1/4' }], MIDDLE_BARS).layers;

  assert.deepEqual([layer.grid, layer.events[0].tMs], ['1/4', 446]);
});

test('a crop between beats keeps a quantised hit where it sounded', () => {
  const cropped = cropLayers([{ events: buildEventsAt(2160), grid: '1/4' }]);

  assert.deepEqual(listStartFrames(cropped).map(convertFramesToMs), [1143]);
});

test('a muted layer is cropped too', () => {
  const [layer] = cropLayers([{ events: buildEventsAt(500), isMuted: true }]).layers;

  assert.deepEqual(layer.events, [buildEvent({ tMs: 0, offsetFrames: 22_050 })]);
});

test('a hit whose sample is missing is kept', () => {
  assert.deepEqual(cropEvents({ tMs: 1500, sampleId: 'missing' }), [
    buildEvent({ tMs: 500, sampleId: 'missing' }),
  ]);
});

test('sections are cut to the selection', () => {
  const sections = [
    { name: 'Intro', startMs: 0, endMs: 1000 },
    { name: 'Build', startMs: 1000, endMs: 2500 },
    { name: 'Drop', startMs: 2500, endMs: 6857 },
  ];
  const sequence = { ...buildBarSequence(4, [{}]), sections };

  assert.deepEqual(runCrop(sequence, FREE_SELECTION, DEFAULT_SAMPLES).sections, [
    { name: 'Build', startMs: 0, endMs: 1500 },
    { name: 'Drop', startMs: 1500, endMs: 2000 },
  ]);
});

test('a crop of quantised bars equals their export between the edge fades', () => {
  const kit = buildSampleKit({ 'sample-1': { pcm: createNoisePcm(44_100, 6000, 1) } });
  const sequence = buildBarSequence(4, [
    { events: buildEventsAt(1400, 1700, 1830, 3530, 4830), grid: '1/16', swing: 0.4 },
    { events: [buildEvent({ tMs: 420, releaseMs: 6000 })], grid: '1/4', volume: 0.5 },
  ]);
  const fadeValueCount = CHANNEL_COUNT * (VOICE_FADE_FRAMES + convertMsToFrames(1));
  const renderInterior = (source: Sequence, selection = {}) =>
    renderPlainMix(buildMixRequest(source, kit, selection)).subarray(
      fadeValueCount,
      -fadeValueCount,
    );

  const cropped = runCrop(sequence, MIDDLE_BARS, kit.samples);

  assert.equal(getMaxDifference(renderInterior(cropped), renderInterior(sequence, MIDDLE_BARS)), 0);
});

test('random crops play the voices of the exported selection, to within 2 ms', () => {
  const samples = buildSampleMap([
    buildSample({ id: 'short', frameCount: 3000 }),
    buildSample({ id: 'long' }),
  ]);
  const toleranceFrames = convertMsToFrames(2);
  const isSameVoice = (first: Voice, second: Voice) =>
    first.layerId === second.layerId &&
    first.sampleId === second.sampleId &&
    first.offsetFrames === second.offsetFrames &&
    Math.abs(first.startFrame - second.startFrame) <= toleranceFrames &&
    Math.abs(first.endFrame - second.endFrame) <= toleranceFrames;
  const listUnmatched = (voices: readonly Voice[], others: readonly Voice[]) =>
    voices
      .filter(({ startFrame, endFrame }) => endFrame - startFrame > 2 * VOICE_FADE_FRAMES)
      .filter((voice) => !others.some((other) => isSameVoice(voice, other)));

  const cropProperty = property(
    // At this length, tails from earlier passes do not reach the voice limit.
    createSequenceArbitrary([...samples.keys()]).map((sequence) => ({
      ...sequence,
      lengthMs: 4000,
    })),
    integer({ min: 1, max: 380 }),
    integer({ min: 500, max: 1500 }),
    (sequence, startMs, endMs) => {
      const selection = { startMs, endMs };
      const range = resolveSelection(selection, sequence);
      const expected = cutPlan(planSequence(sequence, samples), range, samples).voices;

      const actual = planSequence(runCrop(sequence, selection, samples), samples).voices;

      assert.deepEqual(
        [listUnmatched(expected, actual), listUnmatched(actual, expected)],
        [[], []],
      );
    },
  );
  assertProperty(cropProperty, { seed: 8, numRuns: 300 });
});
