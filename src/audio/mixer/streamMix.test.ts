import { range } from 'es-toolkit';
import { assert as assertProperty, asyncProperty, constantFrom, integer } from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { PadEvent } from '@/src/storage/records/sequence';
import { createArrayReader } from '@/src/storage/sampleFiles';
import { CancelledError } from '@/src/utils/errors';
import { buildMixRequest } from '@/test/fixtures/mixRequest';
import { getMaxDifference, renderPlainMix } from '@/test/fixtures/plainMixer';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';
import {
  buildSampleKit,
  createConstantPcm,
  createNoisePcm,
  createRampPcm,
} from '@/test/fixtures/sampleKit';
import { createSequenceArbitrary } from '@/test/fixtures/sequenceArbitrary';

import { BYTES_PER_FRAME, getPcmBytes, type Pcm } from '../pcm';
import { CHUNK_FRAMES } from './mixSource';
import { mixToMemory, streamMix } from './streamMix';
import { CUT_FADE_FRAMES } from '../plan/cutPlan';

const RAMP = createRampPcm(150_000);
const KIT = buildSampleKit({
  ramp: { pcm: RAMP },
  shortRamp: { pcm: createRampPcm(1000) },
  constant: { pcm: createConstantPcm(44_100, 13_200) },
  fullScale: { pcm: createConstantPcm(1000, -32_768) },
  noise: { pcm: createNoisePcm(70_000, 32_767, 1) },
});

function buildTake(events: Partial<PadEvent>[]) {
  return buildSequence({
    lengthMs: 4000,
    layers: [buildLayer({ events: events.map(buildEvent) })],
  });
}

function mixEvents(events: Partial<PadEvent>[], options?: Parameters<typeof buildMixRequest>[2]) {
  return mixToMemory(buildMixRequest(buildTake(events), KIT, options));
}

function getLeftValues(pcm: Pcm, frames: number[]) {
  return frames.map((frame) => pcm[2 * frame]);
}

test('a hit at 0 ms and full level is exported bit for bit', async () => {
  const pcm = await mixEvents([{ sampleId: 'ramp' }]);
  assert.equal(getMaxDifference(pcm.subarray(0, RAMP.length), RAMP), 0);
});

test('1 to 3 s repeated four times has 352,800 frames', async () => {
  const request = buildMixRequest(buildTake([]), KIT, { startMs: 1000, endMs: 3000, loopCount: 4 });
  let frameCount = 0;
  await streamMix(request, (block) => {
    frameCount += block.length / 2;
  });
  assert.equal(frameCount, 352_800);
});

test('a sound begun before the selection is exported from its middle', async () => {
  const pcm = await mixEvents([{ sampleId: 'ramp', tMs: 500 }], { startMs: 1000, endMs: 3000 });
  assert.deepEqual(getLeftValues(pcm, [200, 201]), [22_250, 22_251]);
});

test('a sound that is cut fades in and out over 3 ms', async () => {
  const pcm = await mixEvents([{ sampleId: 'constant' }], { startMs: 100, endMs: 200 });
  const frames = [0, 1, CUT_FADE_FRAMES, 4410 - CUT_FADE_FRAMES, 4409];
  assert.deepEqual(getLeftValues(pcm, frames), [0, 100, 13_200, 13_200, 100]);
});

test('a sound that exactly fills the selection is not faded', async () => {
  const pcm = await mixEvents([{ sampleId: 'constant', tMs: 1000 }], {
    startMs: 1000,
    endMs: 2000,
  });
  assert.deepEqual(getLeftValues(pcm, [0, 44_099]), [13_200, 13_200]);
});

test('a tail rings into the second repeat of the whole sequence', async () => {
  const pcm = await mixEvents([{ sampleId: 'ramp', tMs: 3900 }], { loopCount: 2 });
  assert.deepEqual(getLeftValues(pcm, [0, 176_399, 176_400]), [0, 4409, 4410]);
});

test('a tail that outlasts two repeats builds up over three', async () => {
  const sequence = { ...buildTake([{ sampleId: 'constant', velocity: 0.5 }]), lengthMs: 400 };
  const pcm = await mixToMemory(buildMixRequest(sequence, KIT, { loopCount: 6 }));
  const passStartFrames = range(6).map((passIndex) => passIndex * 17_640);
  assert.deepEqual(
    getLeftValues(pcm, passStartFrames),
    [6600, 13_200, 19_800, 19_800, 19_800, 19_800],
  );
});

test('a partial selection carries no tail into its next repeat', async () => {
  const pcm = await mixEvents([{ sampleId: 'ramp', tMs: 900 }], { endMs: 1000, loopCount: 2 });
  assert.equal(getMaxDifference(pcm.subarray(88_200), pcm.subarray(0, 88_200)), 0);
});

test('a held sample loops without a gap', async () => {
  const pcm = await mixEvents([{ sampleId: 'shortRamp', releaseMs: 100 }]);
  assert.deepEqual(getLeftValues(pcm, [999, 1000, 1001, 4410]), [999, 0, 1, 410]);
});

test('the sum is clipped at full scale', async () => {
  const pcm = await mixEvents([{ sampleId: 'ramp' }, { sampleId: 'ramp' }]);
  assert.deepEqual([...pcm.subarray(60_000, 60_002)], [32_767, -32_768]);
});

test('300 full-scale voices in phase clip without wrapping', async () => {
  const pcm = await mixEvents(range(300).map(() => ({ sampleId: 'fullScale', releaseMs: 10 })));
  assert.deepEqual([...pcm.subarray(0, 2)], [-32_768, -32_768]);
});

test('any selection of any sequence is within 1 LSB of the plain mixer', async () => {
  const matchesOracle = asyncProperty(
    createSequenceArbitrary([...KIT.samples.keys()]),
    constantFrom(0, 123),
    integer({ min: 1, max: 6 }),
    async (sequence, startMs, loopCount) => {
      const request = buildMixRequest(sequence, KIT, { startMs, loopCount });
      return getMaxDifference(await mixToMemory(request), renderPlainMix(request)) <= 1;
    },
  );
  await assertProperty(matchesOracle, { seed: 1, numRuns: 60 });
});

test('a long sample is read only in the chunks that sound', async (context) => {
  const reader = createArrayReader(getPcmBytes(RAMP));
  const readBytes = context.mock.fn(reader.readBytes);
  const sampleFiles = { ...KIT.sampleFiles, openReader: async () => ({ ...reader, readBytes }) };
  const take = buildTake([{ sampleId: 'ramp' }]);
  await mixToMemory(buildMixRequest(take, { ...KIT, sampleFiles }, { startMs: 2000, endMs: 2500 }));

  const chunkBytes = CHUNK_FRAMES * BYTES_PER_FRAME;
  assert.deepEqual(
    readBytes.mock.calls.map((call) => call.arguments),
    [[chunkBytes, chunkBytes]],
  );
});

test('cancelling stops the mix before the next block', async () => {
  const controller = new AbortController();
  let blockCount = 0;
  const writeBlock = () => {
    blockCount += 1;
    controller.abort();
  };
  const request = buildMixRequest(buildTake([]), KIT);
  await assert.rejects(
    streamMix(request, writeBlock, { signal: controller.signal }),
    CancelledError,
  );
  assert.equal(blockCount, 1);
});

test('a sequence with a missing sample is refused', async () => {
  await assert.rejects(mixEvents([{ sampleId: 'deleted' }]), /This sequence is missing 1 sound/);
});
