import { omit, once } from 'es-toolkit';
import {
  array,
  assert as assertProperty,
  asyncProperty,
  constantFrom,
  integer,
  nat,
  oneof,
  option,
  record,
} from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { GRIDS } from '@/constants/grids';
import { measureLevels } from '@/src/audio/mixer/measureLevels';
import { mixToMemory } from '@/src/audio/mixer/streamMix';
import { decodePcm } from '@/src/audio/pcm';
import { listVoicesInRange } from '@/src/audio/plan/passes';
import { BUILT_IN_PACKS, BUILT_IN_SAMPLES } from '@/src/storage/builtInLibrary';
import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';
import type { PadAssignment } from '@/src/storage/records/pack';
import { sequenceSchema, type Sequence } from '@/src/storage/records/sequence';
import { convertBeatsToFrames } from '@/src/synth/musicalTime';
import { buildEvent } from '@/test/fixtures/records';
import { measureLevelDb } from '@/test/fixtures/testSignals';
import {
  buildBarLoop,
  createBuiltInSource,
  createWholeTrackRequest,
} from '@/test/fixtures/trackFixtures';

import { buildDropTrack } from './buildDropTrack';
import { createDemoSequence } from '../createDemoSequence';

/** The built-in audio as an import has it: with no family, key, tempo or descriptive name. */
const UNTAGGED_SAMPLES = BUILT_IN_SAMPLES.map((sample, index) => ({
  ...omit(sample, ['family', 'key', 'bpm']),
  id: `untagged-${sample.id}`,
  name: `Recording ${index}`,
}));
const source = createBuiltInSource(UNTAGGED_SAMPLES);

async function renderDrop(loop: Sequence, pads: readonly PadAssignment[], seed: number) {
  const originalJson = JSON.stringify(loop);
  const track = await buildDropTrack(loop, { pads, source, seed });
  const request = createWholeTrackRequest(track, source);
  const { left } = decodePcm(await mixToMemory(request));
  const getFrame = (beat: number) => convertBeatsToFrames(beat, loop.bpm!);
  return { loop, originalJson, track, request, left, getFrame };
}

type RenderedDrop = Awaited<ReturnType<typeof renderDrop>>;

const GUARANTEES: Record<string, (drop: RenderedDrop) => void | Promise<void>> = {
  'leaves the loop unchanged': ({ loop, originalJson }) => {
    assert.equal(JSON.stringify(loop), originalJson);
  },
  'is a valid record': ({ track }) => {
    assert.equal(sequenceSchema.safeParse(track).error, undefined);
  },
  'is 32 bars to the frame': ({ left, getFrame }) => {
    assert.equal(left.length, getFrame(128));
  },
  'does not clip': async ({ request }) => {
    assert.deepEqual((await measureLevels(request)).clippedRanges, []);
  },
  'has a drop at least 3 dB above its intro': ({ left, getFrame }) => {
    const introDb = measureLevelDb(left.subarray(0, getFrame(32)));
    const dropDb = measureLevelDb(left.subarray(getFrame(64)));
    assert.ok(dropDb - introDb >= 3, `introDb is ${introDb} and dropDb is ${dropDb}`);
  },
  'plays only a vocal in the beat before the drop': ({ request, getFrame }) => {
    const range = { startFrame: getFrame(63), endFrame: getFrame(64) };
    const families = listVoicesInRange(request.plan, range, 1).map(
      ({ sampleId }) => source.samples.get(sampleId)?.family,
    );
    assert.deepEqual(families, ['voices']);
  },
};

/** Defines a test for each guarantee. They share one render. */
function defineGuaranteeTests(loop: Sequence, pads: readonly PadAssignment[], seed: number) {
  const getDrop = once(() => renderDrop(loop, pads, seed));
  for (const [description, assertGuarantee] of Object.entries(GUARANTEES)) {
    test(description, async () => assertGuarantee(await getDrop()));
  }
}

for (const [seed, pack] of BUILT_IN_PACKS.entries()) {
  describe(`the track from the demo of ${pack.name}`, () =>
    defineGuaranteeTests(createDemoSequence(pack, pack.demo!), pack.pads, seed));
}

for (const sampleId of ['forge-beat', 'untagged-forge-beat', 'untagged-bedrock-sub']) {
  describe(`the track from ${sampleId} alone, with empty pads`, () => {
    const events = [buildEvent({ sampleId, releaseMs: 3429 })];
    defineGuaranteeTests(buildBarLoop({ bars: 2, layers: [{ events }] }), [], 0);
  });
}

function createLoopArbitrary(timing: { bars: number; bpm: number }) {
  const { lengthMs } = buildBarLoop(timing);
  const fraction = integer({ min: 15, max: 100 }).map((percent) => percent / 100);
  const event = record({
    padIndex: nat(15),
    sampleId: constantFrom(...source.samples.keys()),
    tMs: oneof(nat(lengthMs - 1), nat(60), integer({ min: lengthMs - 60, max: lengthMs - 1 })),
    heldMs: option(integer({ min: 20, max: 2 * lengthMs }), { freq: 2 }),
    velocity: fraction,
    choke: constantFrom(undefined, 'self' as const, 'A' as const),
  }).map(({ heldMs, ...fields }) => ({ ...fields, releaseMs: heldMs && fields.tMs + heldMs }));
  const layer = record({
    events: array(event, { minLength: 1, maxLength: 6 }),
    grid: option(constantFrom(...GRIDS), { nil: undefined, freq: 2 }),
    swing: option(fraction, { nil: undefined, freq: 2 }),
    volume: fraction,
  });
  return array(layer, { minLength: 1, maxLength: 3 }).map((layers) =>
    buildBarLoop({ ...timing, layers }),
  );
}

test('the guarantees hold for any whole-bar loop', () => {
  const loops = record({
    bars: integer({ min: 1, max: 16 }),
    bpm: integer({ min: MIN_BPM, max: MAX_BPM }),
  }).chain(createLoopArbitrary);
  const padLists = constantFrom([], ...BUILT_IN_PACKS.map(({ pads }) => pads));
  const property = asyncProperty(loops, padLists, nat(1000), async (loop, pads, seed) => {
    const drop = await renderDrop(loop, pads, seed);
    for (const assertGuarantee of Object.values(GUARANTEES)) {
      await assertGuarantee(drop);
    }
  });

  return assertProperty(property, { seed: 1, numRuns: 10, endOnFailure: true });
});
