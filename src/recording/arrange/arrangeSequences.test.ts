import { range } from 'es-toolkit';
import { array, assert as assertProperty, integer, option, property, tuple } from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planSequence } from '@/src/audio/plan/planSequence';
import { getSequenceLengthFrames } from '@/src/audio/plan/timing';
import { shiftVoice, VOICE_FADE_FRAMES } from '@/src/audio/plan/voice';
import { BUILT_IN_PACKS, BUILT_IN_SAMPLES } from '@/src/storage/builtInLibrary';
import { sequenceSchema, type Sequence } from '@/src/storage/records/sequence';
import { convertBarsToFrames, convertMsToFrames } from '@/src/synth/musicalTime';
import { runJobSync } from '@/src/utils/job';
import { buildEvent, buildSample, buildSampleMap, buildSequence } from '@/test/fixtures/records';
import { createSequenceArbitrary } from '@/test/fixtures/sequenceArbitrary';
import { buildArrangement, buildBarLoop } from '@/test/fixtures/trackFixtures';

import type { Arrangement } from './arrangement';
import { arrangeSequences } from './arrangeSequences';
import { createDemoSequence } from '../createDemoSequence';

const BAR_FRAMES = 75_600;
const MILLISECOND_FRAMES = convertMsToFrames(1);
const SAMPLES = buildSampleMap([buildSample(), buildSample({ id: 'long', frameCount: 400_000 })]);
const SILENT_BARS = buildBarLoop({ bars: 8, layers: [] });

const arrangeTrack = (arrangement: Arrangement) =>
  runJobSync(arrangeSequences(arrangement, SAMPLES)).track;
const joinSources = (...items: [Sequence, number][]) => arrangeTrack(buildArrangement(...items));
const listVoices = (sequence: Sequence) => planSequence(sequence, SAMPLES).voices;
const listStartFrames = (sequence: Sequence) =>
  listVoices(sequence).map((voice) => voice.startFrame);

function assertWithinMillisecond(actualFrame: number, expectedFrame: number) {
  assert.ok(
    Math.abs(actualFrame - expectedFrame) <= MILLISECOND_FRAMES,
    `Expected frame ${expectedFrame}, got ${actualFrame}`,
  );
}

test('names a section after each entry, spanning its repeats', () => {
  const track = joinSources(
    [buildBarLoop({ name: 'Verse' }), 3],
    [buildBarLoop({ name: 'Hook', bars: 2 }), 2],
  );

  assert.deepEqual(track.sections, [
    { name: 'Verse', startMs: 0, endMs: 5143 },
    { name: 'Hook', startMs: 5143, endMs: 12_000 },
  ]);
});

test('keeps the sections of a source that has its own', () => {
  const sections = [
    { name: 'Build', startMs: 0, endMs: 1000 },
    { name: 'Drop', startMs: 1000, endMs: 2000 },
  ];
  const track = joinSources([buildSequence(), 1], [buildSequence({ sections }), 1]);

  assert.deepEqual(track.sections?.slice(1), [
    { name: 'Build', startMs: 2000, endMs: 3000 },
    { name: 'Drop', startMs: 3000, endMs: 4000 },
  ]);
});

test('keeps every downbeat exact at a tempo whose bar is not whole frames', () => {
  const loop = buildBarLoop({ bpm: 143, layers: [{ grid: '1/16' }] });

  assert.deepEqual(
    listStartFrames(joinSources([loop, 32], [loop, 32])),
    range(64).map((barIndex) => convertBarsToFrames(barIndex, 143)),
  );
});

test('keeps the grid and swing of each section', () => {
  const events = [buildEvent({ tMs: 120 })];
  const swung = buildBarLoop({ layers: [{ events, grid: '1/16', swing: 0.6 }] });
  const triplets = buildBarLoop({ layers: [{ events, grid: '1/8T' }] });

  assert.deepEqual(listStartFrames(joinSources([triplets, 1], [swung, 1])), [
    listStartFrames(triplets)[0],
    BAR_FRAMES + listStartFrames(swung)[0],
  ]);
});

test('plays an early downbeat at the start of its section', () => {
  const loop = buildBarLoop({ layers: [{ grid: '1/16', events: [buildEvent({ tMs: 1700 })] }] });

  assert.deepEqual(listStartFrames(joinSources([loop, 2], [SILENT_BARS, 1])), [0, BAR_FRAMES]);
});

test('keeps a quantised section in time after a free-length one', () => {
  const freeLength = buildSequence({ lengthMs: 1000, bpm: 140, layers: [] });
  const loop = buildBarLoop({ layers: [{ grid: '1/4', events: [buildEvent({ tMs: 400 })] }] });
  const [startFrame] = listStartFrames(joinSources([freeLength, 1], [loop, 1]));

  assertWithinMillisecond(startFrame, 44_100 + BAR_FRAMES / 4);
});

test('applies mute and solo within their own section only', () => {
  const soloed = buildBarLoop({ layers: [{ name: 'Solo', isSolo: true }, { name: 'Silenced' }] });
  const muted = buildBarLoop({ layers: [{ name: 'Muted', isMuted: true }, { name: 'Audible' }] });

  assert.equal(listVoices(joinSources([soloed, 1], [muted, 3])).length, 4);
});

test('keeps the layer and sequence volume of each section', () => {
  const quiet = buildBarLoop({ volume: 0.5, layers: [{ volume: 0.5 }] });
  const voices = listVoices(joinSources([quiet, 1], [buildBarLoop(), 1]));

  assert.deepEqual(
    voices.map(({ envelope }) => envelope[0].gain),
    [0.25, 1],
  );
});

test('carries a hold into the next repeat, but not into the next section', () => {
  const loop = buildBarLoop({ layers: [{ events: [buildEvent({ tMs: 1000, releaseMs: 2000 })] }] });
  const [first, second] = listVoices(joinSources([loop, 2], [SILENT_BARS, 1]));

  assert.equal(first.endFrame, 88_200 + VOICE_FADE_FRAMES);
  assertWithinMillisecond(second.endFrame, 2 * BAR_FRAMES);
});

test('lets a short tail ring into the next section', () => {
  const loop = buildBarLoop({ layers: [{ events: [buildEvent({ tMs: 1000 })] }] });

  assert.equal(listVoices(joinSources([loop, 1], [SILENT_BARS, 1]))[0].endFrame, 88_200);
});

test('releases a long one-shot at the end of its section', () => {
  const loop = buildBarLoop({ layers: [{ events: [buildEvent({ sampleId: 'long' })] }] });
  const [voice] = listVoices(joinSources([loop, 1], [SILENT_BARS, 1]));

  assertWithinMillisecond(voice.endFrame, BAR_FRAMES);
});

test('merges layers that have the same name', () => {
  const verse = buildBarLoop({ layers: [{ name: 'Drums' }, { name: 'Voice' }] });
  const hook = buildBarLoop({ layers: [{ name: 'Drums' }, { name: 'Bass' }, { name: 'Voice' }] });
  const { layers } = joinSources([verse, 2], [hook, 2], [verse, 1]);

  assert.deepEqual(
    layers.map(({ name }) => name),
    ['Drums', 'Bass', 'Voice'],
  );
});

test('plays every section at the chosen tempo', () => {
  const slow = buildBarLoop({
    bpm: 60,
    layers: [{ grid: '1/4', events: [buildEvent({ tMs: 1000 })] }],
  });
  const track = arrangeTrack({
    ...buildArrangement([slow, 1], [SILENT_BARS, 1]),
    tempoChoice: 140,
  });

  assert.deepEqual([track.bpm, track.bars, listStartFrames(track)], [140, 9, [BAR_FRAMES / 4]]);
});

test('plays each section at its own tempo on request', () => {
  const slow = buildBarLoop({
    bpm: 60,
    layers: [{ grid: '1/4', events: [buildEvent({ tMs: 1000 })] }],
  });
  const track = arrangeTrack({
    ...buildArrangement([SILENT_BARS, 1], [slow, 1]),
    tempoChoice: 'original',
  });

  assertWithinMillisecond(listStartFrames(track)[0], 8 * BAR_FRAMES + 44_100);
});

test('refuses a track of over an hour before its first step', () => {
  const job = arrangeSequences(
    buildArrangement([buildSequence({ lengthMs: 600_000 }), 7]),
    SAMPLES,
  );

  assert.throws(() => job.next(), /too big/);
});

test('refuses a track of over 100,000 hits before its first step', () => {
  const loop = buildBarLoop({ layers: [{ events: range(4000).map(() => buildEvent()) }] });

  assert.throws(() => arrangeSequences(buildArrangement([loop, 26]), SAMPLES).next(), /too big/);
});

const entryArbitrary = tuple(
  tuple(createSequenceArbitrary(['long']), option(integer({ min: 1, max: 3 }), { freq: 3 })).map(
    ([sequence, bars]) =>
      bars ? buildBarLoop({ bars, bpm: 143, layers: sequence.layers }) : sequence,
  ),
  integer({ min: 1, max: 3 }),
);
const arrangementArbitrary = array(entryArbitrary, { minLength: 1, maxLength: 4 }).map(
  (items): Arrangement => ({ ...buildArrangement(...items), tempoChoice: 'original' }),
);

test('any arrangement makes a valid record', () => {
  assertProperty(
    property(arrangementArbitrary, (arrangement) => {
      assert.equal(sequenceSchema.safeParse(arrangeTrack(arrangement)).error, undefined);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('any arrangement starts each voice within 1 ms of where its source does', () => {
  assertProperty(
    property(arrangementArbitrary, (arrangement) => {
      const passes = arrangement.entries.flatMap(({ source, repeatCount }) =>
        range(repeatCount).map(() => source),
      );
      const expectedFrames: number[] = [];
      let passStartFrame = 0;
      for (const source of passes) {
        expectedFrames.push(...listStartFrames(source).map((frame) => passStartFrame + frame));
        passStartFrame += getSequenceLengthFrames(source);
      }

      const actualFrames = listStartFrames(arrangeTrack(arrangement));
      assert.equal(actualFrames.length, expectedFrames.length);
      actualFrames.forEach((frame, index) => assertWithinMillisecond(frame, expectedFrames[index]));
    }),
    { seed: 1, numRuns: 200 },
  );
});

for (const pack of BUILT_IN_PACKS) {
  test(`the demo of ${pack.name} plans the same voices when it is the second section`, () => {
    const samples = buildSampleMap(BUILT_IN_SAMPLES);
    const demo = createDemoSequence(pack, pack.demo!);
    const leadIn = buildBarLoop({ bpm: demo.bpm, layers: [] });
    const { track } = runJobSync(
      arrangeSequences(buildArrangement([leadIn, 1], [demo, 2]), samples),
    );
    const actualVoices = planSequence(track, samples).voices;

    planSequence(demo, samples).voices.forEach((sourceVoice, index) => {
      const expected = shiftVoice(sourceVoice, getSequenceLengthFrames(leadIn));
      const { sampleId, startFrame, endFrame, envelope } = actualVoices[index];
      assert.deepEqual(
        [sampleId, startFrame, envelope[0]],
        [expected.sampleId, expected.startFrame, expected.envelope[0]],
      );
      assert.ok(Math.abs(endFrame - expected.endFrame) <= 1);
    });
  });
}
