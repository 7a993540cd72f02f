import { range, uniq } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planLayers } from '@/src/audio/plan/planSequence';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import type { PadEvent, Sequence } from '@/src/storage/records/sequence';
import { CancelledError } from '@/src/utils/errors';
import { buildEvent } from '@/test/fixtures/records';
import { buildBarLoop, createBuiltInSource } from '@/test/fixtures/trackFixtures';

import { buildDropTrack } from './buildDropTrack';
import type { Role } from './soundRoles';

const BAR_FRAMES = 75_600;
const source = createBuiltInSource();

const buildHit = (sampleId: string, tMs = 0, releaseMs: number | null = null) =>
  buildEvent({ sampleId, tMs, releaseMs, velocity: 0.3 });
const buildLoop = (events: PadEvent[], bars = 1) =>
  buildBarLoop({ bars, layers: [{ grid: '1/16', events }] });
const buildTrack = (loop: Sequence, { pads = DEFAULT_PACK.pads, seed = 0 } = {}) =>
  buildDropTrack(loop, { pads, source, seed });

const KICK_LOOP = buildLoop([buildHit('tight-kick')]);
const FULL_LOOP = buildLoop([
  buildHit('tight-kick'),
  buildHit('whip-snare', 857),
  buildHit('tin-hat', 429),
  buildHit('big-wub', 0, 1714),
]);
const fullTrack = buildTrack(FULL_LOOP);

function listVoices(track: Sequence, role: Role) {
  return planLayers(
    track.layers.filter(({ name }) => name === role),
    track,
    source.samples,
  ).voices;
}
const listStartBars = (track: Sequence, role: Role) =>
  listVoices(track, role).map(({ startFrame }) => startFrame / BAR_FRAMES);
const listSampleIds = (track: Sequence, role: Role) =>
  uniq(listVoices(track, role).map(({ sampleId }) => sampleId));

test('the intro, the build and the drop last 8, 8 and 16 bars', async () => {
  assert.deepEqual((await fullTrack).sections, [
    { name: 'Intro', startMs: 0, endMs: 13_714 },
    { name: 'Build', startMs: 13_714, endMs: 27_429 },
    { name: 'Drop', startMs: 27_429, endMs: 54_857 },
  ]);
});

test('the bass first sounds on the first frame of the drop', async () => {
  assert.equal(listStartBars(await fullTrack, 'Bass')[0], 16);
});

test('the drop opens with an impact', async () => {
  const voices = listVoices(await fullTrack, 'Impact').filter(
    ({ startFrame }) => startFrame === 16 * BAR_FRAMES,
  );

  assert.ok(voices.some(({ sampleId }) => sampleId === 'forge-impact'));
});

test('the snare roll quickens through the build', async () => {
  const startBars = listStartBars(await fullTrack, 'Snare roll');
  const hitCounts = range(8, 16).map(
    (barIndex) => startBars.filter((bar) => Math.floor(bar) === barIndex).length,
  );

  assert.deepEqual(hitCounts, [4, 4, 8, 8, 16, 16, 16, 24]);
});

test('the drop has a fill in every fourth bar and in no other', async () => {
  assert.deepEqual(uniq(listStartBars(await fullTrack, 'Fills').map(Math.floor)), [19, 23, 27, 31]);
});

test('the same seed gives the same track', async () => {
  assert.deepEqual(await buildTrack(FULL_LOOP), await fullTrack);
});

test('the next seed gives another track', async () => {
  assert.notDeepEqual((await buildTrack(FULL_LOOP, { seed: 1 })).layers, (await fullTrack).layers);
});

test('the roll uses the snare of the loop', async () => {
  assert.deepEqual(listSampleIds(await fullTrack, 'Snare roll'), ['whip-snare']);
});

test('a snare that the loop lacks comes from the pads', async () => {
  assert.deepEqual(listSampleIds(await buildTrack(KICK_LOOP), 'Snare roll'), ['hammer-snare']);
});

test('a snare that the loop and the pads lack comes from the built-in library', async () => {
  const [sampleId] = listSampleIds(await buildTrack(KICK_LOOP, { pads: [] }), 'Snare roll');

  assert.equal(source.samples.get(sampleId)?.family, 'snares');
});

test('an added bass is in the key of the loop, not of the pads', async () => {
  const track = await buildTrack(buildLoop([buildHit('echo-chord')]));

  assert.deepEqual(uniq(listSampleIds(track, 'Bass').map((id) => source.samples.get(id)?.key)), [
    'D',
  ]);
});

test('a three-bar loop restarts every four bars', async () => {
  const track = await buildTrack(buildLoop([buildHit('sledge-stab')], 3));

  assert.deepEqual(listStartBars(track, 'Bass'), [16, 19, 20, 23, 24, 27, 28, 31]);
});

test('the drop keeps the swing of the loop', async () => {
  const loop = buildBarLoop({
    layers: [{ name: 'Bass', grid: '1/16', swing: 1, events: [buildHit('sledge-stab', 107)] }],
  });
  const [voice] = listVoices(await buildTrack(loop), 'Bass');

  assert.equal(voice.startFrame, 16 * BAR_FRAMES + listVoices(loop, 'Bass')[0].startFrame);
});

test('a muted layer is left out', async () => {
  const loop = buildBarLoop({
    layers: [...KICK_LOOP.layers, { isMuted: true, events: [buildHit('air-horn')] }],
  });

  assert.deepEqual(listSampleIds(await buildTrack(loop), 'FX'), []);
});

test('an aborted signal cancels the build', async () => {
  const build = buildDropTrack(
    FULL_LOOP,
    { pads: [], source, seed: 0 },
    { signal: AbortSignal.abort() },
  );

  await assert.rejects(build, CancelledError);
});

const REFUSALS: [description: string, loop: Sequence, expectedMessage: RegExp][] = [
  ['an empty loop', buildLoop([]), /nothing to build on/],
  ['a loop at zero volume', { ...KICK_LOOP, volume: 0 }, /nothing to build on/],
  ['a free-length loop', { ...KICK_LOOP, bars: undefined }, /whole bars/],
  ['a loop of 17 bars', buildLoop([buildHit('tight-kick')], 17), /too long/],
  ['257 hits in a bar', buildLoop(range(257).map((tMs) => buildHit('tin-hat', tMs))), /too busy/],
  ['a loop with a missing sample', buildLoop([buildHit('deleted')]), /missing 1 sound/],
];

for (const [description, loop, expectedMessage] of REFUSALS) {
  test(`refuses ${description}`, () => assert.rejects(buildTrack(loop), expectedMessage));
}
