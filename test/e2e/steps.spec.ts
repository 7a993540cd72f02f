import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';

import { CUT_FADE_FRAMES } from '@/src/audio/plan/cutPlan';
import { BUILT_IN_SAMPLES, DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { SEQUENCES_DIRECTORY } from '@/src/storage/paths';
import type { Layer } from '@/src/storage/records/sequence';
import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';
import { BAR_FRAMES, SIXTEENTH_FRAMES } from '@/test/fixtures/editorSequences';
import { getMaxDifference } from '@/test/fixtures/plainMixer';
import { decodeWav } from '@/test/fixtures/storedLibrary';
import { measureLevelDb } from '@/test/fixtures/testSignals';

import type { AppDriver } from './support/appDriver';
import { exportFromEditor, getStep, openEditor, toggleSteps } from './support/editorSteps';
import { locatePoint } from './support/fingers';
import { expect, saveJourneyAudio, test } from './support/journey';

const SIXTEENTH_MS = (1000 * SIXTEENTH_FRAMES) / SAMPLE_RATE_HZ;
const COUNT_IN_STEP_COUNT = 16;
const TIMING_ERRORS_MS = [22, -30, 14, 30, -18, 9, -25, 27];

/** Covers the rounding of gains and of the 16-bit output; a hit one frame off far exceeds it. */
const MAX_SAMPLE_ERROR = 0.001;

/** Pad indexes in the default pack, and the keys that play them. */
const PADS = { kick: 12, snare: 13, hat: 14, openHat: 15 };
const KEY_CODES = { [PADS.kick]: 'KeyZ', [PADS.snare]: 'KeyX', [PADS.hat]: 'KeyC' };

type GridHit = { padIndex: number; stepIndex: number; gain?: number };

function buildGridHits(padIndex: number, stepIndexes: number[]): GridHit[] {
  return stepIndexes.map((stepIndex) => ({ padIndex, stepIndex }));
}

function readPadAudio(padIndex: number) {
  const sample = BUILT_IN_SAMPLES.find(({ id }) => id === DEFAULT_PACK.pads[padIndex].sampleId)!;
  return decodeWav(readFileSync(`assets/sounds/${sample.filePath}`)).left;
}

/** Asserts that `actual` is the sum of the pads' samples, each on a multiple of 4,725 frames. */
function expectHitsOnGrid(actual: Float32Array, hits: GridHit[], loopFrames: number) {
  const expected = new Float32Array(actual.length - CUT_FADE_FRAMES);
  for (const { padIndex, stepIndex, gain = DEFAULT_PACK.pads[padIndex].gain } of hits) {
    const audio = readPadAudio(padIndex);
    for (const startFrame of range(stepIndex * SIXTEENTH_FRAMES, expected.length, loopFrames)) {
      audio.subarray(0, expected.length - startFrame).forEach((value, frame) => {
        expected[startFrame + frame] += gain * value;
      });
    }
  }
  expect(getMaxDifference(actual.subarray(0, expected.length), expected)).toBeLessThan(
    MAX_SAMPLE_ERROR,
  );
}

/** Runs in the page. Each `timeMs` counts on the audio clock from the next sound that starts. */
function startKeyPlayer(keystrokes: { code: string; timeMs: number }[]) {
  const { context } = window.speakerTap;
  const { prototype } = AudioBufferSourceNode;
  const { start } = prototype;
  const firstStart = new Promise<number>((resolve) => {
    prototype.start = function (startSeconds = 0, ...playRange) {
      prototype.start = start;
      this.start(startSeconds, ...playRange);
      resolve(startSeconds);
    };
  });

  const completion = firstStart.then(async (originSeconds) => {
    for (const { code, timeMs } of keystrokes) {
      const dueSeconds = originSeconds + timeMs / 1000;
      while (context.currentTime < dueSeconds - 0.08) {
        await new Promise((resolve) => setTimeout(resolve, 5));
      }
      while (context.currentTime < dueSeconds) {
        // A busy wait keeps a render from delaying the keystroke.
      }
      dispatchEvent(new KeyboardEvent('keydown', { code }));
      dispatchEvent(new KeyboardEvent('keyup', { code }));
    }
  });
  return { completion };
}

/** Presses `buttonName`, and plays `hits` up to 30 ms off their steps after the count-in. */
async function recordLooseHits(app: AppDriver, buttonName: string, hits: GridHit[]) {
  const keystrokes = hits
    .map(({ padIndex, stepIndex }, index) => ({
      code: KEY_CODES[padIndex],
      timeMs:
        (COUNT_IN_STEP_COUNT + stepIndex) * SIXTEENTH_MS +
        TIMING_ERRORS_MS[index % TIMING_ERRORS_MS.length],
    }))
    .sort((first, second) => first.timeMs - second.timeMs);

  const player = await app.page.evaluateHandle(startKeyPlayer, keystrokes);
  await app.pressButton(buttonName);
  await player.evaluate(({ completion }) => completion);
}

async function waitForSavedLayers(app: AppDriver, layerCount: number) {
  let layers: Layer[] = [];
  await expect(async () => {
    [{ layers }] = await app.readStoredRecords(SEQUENCES_DIRECTORY);
    expect(layers).toHaveLength(layerCount);
  }).toPass();
  return layers;
}

test('groove: a loose take is quantised, overdubbed, undone, edited and exported', async ({
  app,
  speakers,
}) => {
  const drumHits = [
    ...buildGridHits(PADS.kick, [0, 6, 16, 19]),
    ...buildGridHits(PADS.snare, [8, 24]),
  ];
  const hatHits = buildGridHits(PADS.hat, range(2, 30, 4));
  await app.launchApp();
  await app.pressButton('Length, free');
  await app.getControl('radio', '2 bars').click();
  await app.answerSheet('Done');
  await app.getControl('switch', 'Count-in').click();
  await speakers.waitForOutput(100);

  await recordLooseHits(app, 'Record', drumHits);
  await waitForSavedLayers(app, 1);
  await app.pressButton('Stop');
  await app.pressButton('Quantise, off');
  await app.getControl('radio', '1/16').click();
  await app.answerSheet('Done');

  await recordLooseHits(app, 'Overdub', hatHits);
  await app.pressButton('Stop');
  await recordLooseHits(app, 'Overdub', buildGridHits(PADS.snare, [9, 11]));
  await app.pressButton('Stop');
  await waitForSavedLayers(app, 3);
  await app.pressButton('Undo');
  const events = (await waitForSavedLayers(app, 2)).flatMap((layer) => layer.events);

  await openEditor(app);
  await toggleSteps(app, 'Open Hat', [13]);
  const { bytes } = await exportFromEditor(app, { loopCount: 4 });
  await saveJourneyAudio('groove', bytes);

  // A stalled page can delay a hit by a whole step, so the steps come from the stored raw times.
  const recordedHits = events.map(({ padIndex, tMs }) => ({
    padIndex,
    stepIndex: Math.round(tMs / SIXTEENTH_MS) % 32,
  }));
  const rawErrorsMs = events.map(({ tMs }) =>
    Math.abs(tMs - Math.round(tMs / SIXTEENTH_MS) * SIXTEENTH_MS),
  );
  const { left } = decodeWav(bytes);
  expect(Math.max(...rawErrorsMs)).toBeGreaterThan(10);
  expect(left.length).toBe(604_800);
  expectHitsOnGrid(left, [...recordedHits, ...buildGridHits(PADS.openHat, [12])], 2 * BAR_FRAMES);
});

test('a two-bar beat is made in the step editor alone', async ({ app }) => {
  await app.launchApp();
  await openEditor(app);

  await toggleSteps(app, 'Kick', [1, 4, 7, 4]);
  await toggleSteps(app, 'Hat', [3, 11]);
  await app.pressButton('Add a bar');
  await toggleSteps(app, 'Snare', [9]);
  await app.setSlider('Level', 0.5);

  const { left } = decodeWav((await exportFromEditor(app)).bytes);
  const snareHit = { padIndex: PADS.snare, stepIndex: 24, gain: 0.5 };
  expect(left.length).toBe(2 * BAR_FRAMES);
  expectHitsOnGrid(
    left,
    [...buildGridHits(PADS.kick, [0, 6]), ...buildGridHits(PADS.hat, [2, 10]), snareHit],
    left.length,
  );
});

test('a long-press selects a hit, whose length can then be set', async ({ app }) => {
  await app.launchApp();
  await openEditor(app);
  await toggleSteps(app, 'Sub', [1, 9, 9]);

  await getStep(app, 'Sub', 1).hover();
  await app.fingers.pressPoints([await locatePoint(getStep(app, 'Sub', 1))]);
  await expect(app.getControl('slider', 'Length')).toBeVisible();
  await app.fingers.liftFingers();
  await app.setSlider('Length', 0);

  const { left } = decodeWav((await exportFromEditor(app)).bytes);
  expect(left.findLastIndex((value) => value !== 0) / SIXTEENTH_FRAMES).toBeCloseTo(1, 0);
});

test('a step that is added while the loop plays is heard', async ({ app, speakers }) => {
  await app.launchApp();
  await openEditor(app);
  await toggleSteps(app, 'Hat', [1]);
  const hatOnly = await speakers.captureOutput(2000, () => app.pressButton('Preview'));

  const withSub = await speakers.captureOutput(4000, () => toggleSteps(app, 'Sub', [1]));

  expect(measureLevelDb(withSub.left)).toBeGreaterThan(measureLevelDb(hatOnly.left) + 15);
  await expect(app.getButton('Stop')).toBeVisible();
});
