import { assert as assertProperty, asyncProperty, integer } from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak } from '@/src/synth/blocks/gain';
import { buildMixRequest } from '@/test/fixtures/mixRequest';
import { sumPlainMix } from '@/test/fixtures/plainMixer';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';
import { buildSampleKit, createConstantPcm, createNoisePcm } from '@/test/fixtures/sampleKit';
import { createSequenceArbitrary } from '@/test/fixtures/sequenceArbitrary';

import { getFittingVolume, measureLevels } from './measureLevels';

const KIT = buildSampleKit({
  constant: { pcm: createConstantPcm(22_050, 24_576) },
  noise: { pcm: createNoisePcm(30_000, 20_000, 1) },
});

/** A sequence of 2 s, in which each hit lasts 500 ms at a level of 0.75. */
function buildTake(hitTimesMs: number[]) {
  const events = hitTimesMs.map((tMs) => buildEvent({ sampleId: 'constant', tMs }));
  return buildSequence({ layers: [buildLayer({ events })] });
}

test('a mix below full scale has its peak and no clipped range', async () => {
  const levels = await measureLevels(buildMixRequest(buildTake([0, 1000]), KIT));
  assert.deepEqual(levels, { peak: 0.75, clippedRanges: [] });
});

test('each overlap that clips is one range, in frames of the sequence', async () => {
  const request = buildMixRequest(buildTake([0, 200, 1000, 1200]), KIT, { startMs: 100 });
  assert.deepEqual((await measureLevels(request)).clippedRanges, [
    { startFrame: 8820, endFrame: 22_050 },
    { startFrame: 52_920, endFrame: 66_150 },
  ]);
});

test('a tail that clips the next repeat is marked at the start of the sequence', async () => {
  const request = buildMixRequest(buildTake([0, 1600]), KIT, { loopCount: 16 });
  assert.deepEqual((await measureLevels(request)).clippedRanges, [
    { startFrame: 0, endFrame: 4410 },
  ]);
});

test('the fitting volume brings the peak just below full scale', async () => {
  const take = { ...buildTake([0, 10, 20]), volume: 0.9 };
  const volume = getFittingVolume(0.9, (await measureLevels(buildMixRequest(take, KIT))).peak);
  const { peak } = await measureLevels(buildMixRequest({ ...take, volume }, KIT));
  assert.ok(peak > 0.97 && peak < 1, `peak is ${peak}`);
});

test("the peak of any sequence equals the plain mixer's", async () => {
  const matchesOracle = asyncProperty(
    createSequenceArbitrary([...KIT.samples.keys()]),
    integer({ min: 1, max: 4 }),
    async (sequence, loopCount) => {
      const request = buildMixRequest(sequence, KIT, { loopCount });
      const { peak } = await measureLevels(request);
      return Math.abs(peak - measurePeak(sumPlainMix(request))) < 1e-4;
    },
  );
  await assertProperty(matchesOracle, { seed: 1, numRuns: 30 });
});
