import { range } from 'es-toolkit';

import { CUT_FADE_FRAMES } from '@/src/audio/plan/cutPlan';
import { probeAudio } from '@/src/audio/probeAudio';
import { SLIDE_STEP_PT } from '@/src/components/pads/padTouchTracker';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { SEQUENCES_DIRECTORY } from '@/src/storage/paths';
import type { Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';
import { ENCODED_TONE_HZ, readEncodedTone } from '@/test/fixtures/audioFiles';
import { findOnsetFrames, measureMaxStep } from '@/test/fixtures/engineFixture';
import {
  buildEvent,
  buildLayer,
  buildPad,
  buildSample,
  buildSequence,
} from '@/test/fixtures/records';
import { buildStoredSample, decodeWav } from '@/test/fixtures/storedLibrary';
import { buildSine, measureFrequencyHz, measureLevelDb } from '@/test/fixtures/testSignals';

import type { AppDriver } from './support/appDriver';
import { exportFromEditor, openEditor } from './support/editorSteps';
import { locatePoint } from './support/fingers';
import { expect, test } from './support/journey';
import type { installSpeakers } from './support/speakers';

type Speakers = Awaited<ReturnType<typeof installSpeakers>>;

const MAX_RESIDUAL_DB = -60;
const ONSET_LEVEL = 0.01;

/** Pad indexes in the default pack. */
const PADS = { impact: 3, wobble: 4, growl: 5, sub: 11, kick: 12, snare: 13, hat: 14, openHat: 15 };

function buildHit(padIndex: number, tMs: number, overrides: Partial<PadEvent> = {}) {
  const { sampleId, gain } = DEFAULT_PACK.pads[padIndex];
  return buildEvent({ padIndex, sampleId: sampleId!, tMs, velocity: gain, ...overrides });
}

function buildBar(layers: Partial<Layer>[], overrides: Partial<Sequence> = {}) {
  const builtLayers = layers.map((layer, index) => buildLayer({ index, ...layer }));
  return buildSequence({ bpm: 140, bars: 1, lengthMs: 1714, layers: builtLayers, ...overrides });
}

function launchWithSequence(app: AppDriver, sequence: Sequence) {
  return app.launchApp({ sequences: [sequence], settings: { currentSequenceId: sequence.id } });
}

async function exportTwoPasses(app: AppDriver) {
  await openEditor(app);
  const { bytes } = await exportFromEditor(app, { loopCount: 2 });
  return decodeWav(bytes);
}

/** The level of `played` minus `exported`, relative to `exported`, in the worse channel. */
function measureResidualDb(played: StereoAudio, exported: StereoAudio) {
  const [playedOnset] = findOnsetFrames(played.left, ONSET_LEVEL);
  const [exportedOnset] = findOnsetFrames(exported.left, ONSET_LEVEL);
  const levelsDb = (['left', 'right'] as const).map((channel) => {
    const expected = exported[channel].subarray(0, -CUT_FADE_FRAMES);
    const actual = played[channel].subarray(playedOnset - exportedOnset);
    const residual = expected.map((value, frame) => actual[frame] - value);
    return measureLevelDb(residual) - measureLevelDb(expected);
  });
  return Math.max(...levelsDb);
}

function measureOutputHz(values: Float32Array, speakers: Speakers) {
  return (measureFrequencyHz(values) * speakers.outputRateHz) / SAMPLE_RATE_HZ;
}

/** Waits until the capture in progress holds some sound. */
function waitForSound(app: AppDriver) {
  return app.page.waitForFunction(
    (level) => window.speakerTap.blocks!.some(({ left }) => left.some((value) => value > level)),
    ONSET_LEVEL,
  );
}

async function readSavedSequence(app: AppDriver): Promise<Sequence> {
  const readSequence = async () => (await app.readStoredRecords(SEQUENCES_DIRECTORY))[0];
  await expect.poll(async () => (await readSequence())?.layers.length ?? 0).toBeGreaterThan(0);
  return readSequence();
}

/** Plays and exports two passes of the current sequence. Returns the export. */
async function expectPlayToMatchExport(app: AppDriver, speakers: Speakers) {
  const { lengthMs } = await readSavedSequence(app);
  const played = await speakers.captureOutput(2 * lengthMs + 200, async () => {
    await app.pressButton('Play');
    await waitForSound(app);
  });
  await app.pressButton('Stop');
  const exported = await exportTwoPasses(app);

  expect(measureResidualDb(played, exported)).toBeLessThan(MAX_RESIDUAL_DB);
  return exported;
}

/** Returns the left channel of pad 1 from its onset. */
async function capturePad(app: AppDriver, speakers: Speakers, durationMs: number) {
  const { left } = await speakers.captureOutput(durationMs, async () => {
    await app.pressPads(1);
    await waitForSound(app);
  });
  const [onsetFrame] = findOnsetFrames(left, ONSET_LEVEL);
  return left.subarray(onsetFrame, onsetFrame + (durationMs * speakers.outputRateHz) / 1000);
}

test('Play nulls against the export with holds, tails and clipping', async ({ app, speakers }) => {
  const events = [
    buildHit(PADS.kick, 0),
    buildHit(PADS.sub, 13, { releaseMs: 1950 }),
    buildHit(PADS.snare, 861),
    buildHit(PADS.impact, 1503),
    buildHit(PADS.wobble, 1900, { releaseMs: 2300 }),
  ].map((event) => ({ ...event, velocity: 1 }));
  await launchWithSequence(app, buildBar([{ events }], { bars: undefined, lengthMs: 2011 }));

  const { left } = await expectPlayToMatchExport(app, speakers);

  expect(left.includes(-1)).toBe(true);
});

test('Play nulls against the export with choke, swing, mute and rolls', async ({
  app,
  speakers,
}) => {
  const hats = range(16).map((step) =>
    buildHit(step % 3 === 0 ? PADS.openHat : PADS.hat, step * 107 + 9, { choke: 'A' }),
  );
  const basses = [
    buildHit(PADS.wobble, 0, { releaseMs: 1500, choke: 'B' }),
    buildHit(PADS.growl, 640, { releaseMs: 2000, choke: 'B' }),
  ];
  const roll = range(8).map((step) =>
    buildHit(PADS.snare, 1286 + step * 53, { grid: '1/32', choke: 'self' }),
  );
  const layers: Partial<Layer>[] = [
    { events: hats, grid: '1/16', swing: 0.6 },
    { events: basses, volume: 0.7 },
    { events: roll },
    { events: [buildHit(PADS.kick, 200, { choke: 'B' })], isMuted: true },
  ];
  await launchWithSequence(app, buildBar(layers));

  await expectPlayToMatchExport(app, speakers);
});

test('Play nulls against the export with ducking', async ({ app, speakers }) => {
  const kicks = range(0, 1700, 150).map((tMs) => buildHit(PADS.kick, tMs));
  const events = [...kicks, buildHit(PADS.sub, 100, { releaseMs: 3000 })];
  await launchWithSequence(app, buildBar([{ events }], { duckAmount: 0.7 }));

  await expectPlayToMatchExport(app, speakers);
});

test('a recorded slide nulls against its export', async ({ app, speakers }) => {
  const slideSampleIds = DEFAULT_PACK.pads.slice(4, 8).map(({ sampleId }) => sampleId!);
  await app.launchApp({ pads: [{ ...DEFAULT_PACK.pads[PADS.wobble], slideSampleIds }] });
  await app.pressButton('Record');
  const { x, y } = await locatePoint(app.getPad(PADS.wobble + 1));
  const [fingerId] = await app.fingers.pressPoints([{ x, y }]);
  for (const stepCount of [0, 1.5, 3.5]) {
    await app.fingers.moveFinger(fingerId, { x: x + stepCount * SLIDE_STEP_PT, y });
    await speakers.waitForOutput(600);
  }
  await app.fingers.liftFingers();
  await app.pressButton('Stop');

  const { events } = (await readSavedSequence(app)).layers[0];
  expect(events.map(({ sampleId }) => slideSampleIds.indexOf(sampleId))).toEqual([0, 1, 3]);
  await expectPlayToMatchExport(app, speakers);
});

for (const [kind, fields] of Object.entries({
  recordable: {},
  'play-only': { recordable: false, dataOffset: null },
})) {
  test(`a long ${kind} sample plays in tune and without seams @both-rates`, async ({
    app,
    speakers,
  }) => {
    const frequencyHz = 100.1;
    const audio = buildSine(frequencyHz, { frameCount: 16 * SAMPLE_RATE_HZ });
    await app.launchApp({
      samples: [buildStoredSample(audio, fields)],
      pads: [buildPad({ mode: 'hold' })],
    });

    const left = await capturePad(app, speakers, 6500);

    const sineStep = (Math.PI * frequencyHz) / speakers.outputRateHz;
    expect(measureMaxStep(left)).toBeLessThan(1.05 * sineStep);
    expect(measureOutputHz(left, speakers)).toBeCloseTo(frequencyHz, 2);
  });
}

for (const format of ['mp3', 'ogg'] as const) {
  test(`an ${format} sample keeps its pitch @both-rates`, async ({ app, speakers }) => {
    const bytes = readEncodedTone(format);
    await app.launchApp({
      samples: [{ sample: buildSample(probeAudio(bytes)), bytes }],
      pads: [buildPad({ mode: 'hold' })],
    });

    const left = await capturePad(app, speakers, 300);

    expect(measureOutputHz(left.subarray(2000), speakers)).toBeCloseTo(ENCODED_TONE_HZ, 0);
  });
}

test('backgrounding stops and saves the take, and the next tap sounds', async ({
  app,
  speakers,
}) => {
  await app.launchApp();
  await app.pressButton('Record');
  await speakers.captureOutput(600, async () => {
    await app.pressPads(PADS.sub + 1);
    await waitForSound(app);
  });

  await app.setAppState('background');
  await app.page.waitForFunction(() => window.speakerTap.context.state === 'suspended');
  const [{ tMs, releaseMs }] = (await readSavedSequence(app)).layers[0].events;
  expect(releaseMs! - tMs).toBeGreaterThan(500);

  await app.fingers.cancelFingers();
  await app.setAppState('active');
  const { left } = await speakers.captureOutput(1000, () => app.tapPad(PADS.kick + 1));
  expect(measureLevelDb(left)).toBeGreaterThan(-40);
  expect(measureLevelDb(left.subarray(-4410))).toBeLessThan(-100);
});
