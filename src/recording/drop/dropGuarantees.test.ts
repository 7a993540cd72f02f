import { omit } from 'es-toolkit';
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
import { test } from 'node:test';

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

async function assertGuarantees(loop: Sequence, pads: readonly PadAssignment[], seed: number) {
  const originalJson = JSON.stringify(loop);
  const track = await buildDropTrack(loop, { pads, source, seed });
  const request = createWholeTrackRequest(track, source);
  const { left } = decodePcm(await mixToMemory(request));
  const getFrame = (beat: number) => convertBeatsToFrames(beat, loop.bpm!);
  const measureBeatsDb = (startBeat: number, endBeat: number) =>
    measureLevelDb(left.subarray(getFrame(startBeat), getFrame(endBeat)));
  const gapVoices = listVoicesInRange(
    request.plan,
    { startFrame: getFrame(63), endFrame: getFrame(64) },
    1,
  );

  assert.equal(JSON.stringify(loop), originalJson);
  assert.equal(sequenceSchema.safeParse(track).error, undefined);
  assert.equal(left.length, getFrame(128));
  assert.deepEqual((await measureLevels(request)).clippedRanges, []);
  assert.ok(
    measureBeatsDb(64, 128) - measureBeatsDb(0, 32) >= 3,
    'The drop is under 3 dB above the intro',
  );
  assert.deepEqual(
    gapVoices.map(({ sampleId }) => source.samples.get(sampleId)?.family),
    ['voices'],
  );
}

for (const [seed, pack] of BUILT_IN_PACKS.entries()) {
  test(`the guarantees hold for the demo of ${pack.name}`, () =>
    assertGuarantees(createDemoSequence(pack, pack.demo!), pack.pads, seed));
}

for (const sampleId of ['forge-beat', 'untagged-forge-beat', 'untagged-bedrock-sub']) {
  test(`the guarantees hold for ${sampleId} alone, with empty pads`, () => {
    const events = [buildEvent({ sampleId, releaseMs: 3429 })];
    return assertGuarantees(buildBarLoop({ bars: 2, layers: [{ events }] }), [], 0);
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

  return assertProperty(asyncProperty(loops, padLists, nat(1000), assertGuarantees), {
    seed: 1,
    numRuns: 10,
    endOnFailure: true,
  });
});
